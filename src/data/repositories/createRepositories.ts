import { createDatabaseProvider } from '../database/createDatabaseProvider';
import type { Database } from '../database/database';
import { createPhotoRepository, type PhotoRepository } from './photoRepository';
import { createProgressRepository, type ProgressRepository } from './progressRepository';
import { createSpotRepository, type SpotRepository } from './spotRepository';
import { createSunsetScoreRepository, type SunsetScoreRepository } from './sunsetScoreRepository';

export interface Repositories {
  spots: SpotRepository;
  photos: PhotoRepository;
  sunsetScores: SunsetScoreRepository;
  progress: ProgressRepository;
}

export function createRepositories(openDatabase: () => Promise<Database>): Repositories {
  const getDatabase = createDatabaseProvider(openDatabase);
  return {
    spots: createSpotRepository(getDatabase),
    photos: createPhotoRepository(getDatabase),
    sunsetScores: createSunsetScoreRepository(getDatabase),
    progress: createProgressRepository(getDatabase),
  };
}
