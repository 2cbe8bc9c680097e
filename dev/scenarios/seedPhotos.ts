import range from 'lodash/range';

import { createDatabaseProvider } from '@/data/database/createDatabaseProvider';
import { createPhotoTable } from '@/data/repositories/photoRepository';
import { createSpotRepository } from '@/data/repositories/spotRepository';
import type { Photo, PhotoDetails } from '@/domain/photos/photo';
import { getPhotoPaths } from '@/domain/photos/photoPaths';
import { computeSunDay } from '@/domain/solar';
import type { Spot } from '@/domain/spots/spot';
import { addDays, getLocalIsoDate } from '@/domain/time/isoDate';
import { getUtcOffsetMinutes } from '@/domain/time/timeZone';
import { DAY_MS, MINUTE_MS, roundToMinute } from '@/domain/time/units';

import { LISBON } from '../sample-data/locations';
import { DEMO_PHOTOS, type DemoPhoto, getSamplePhotoId } from '../sample-data/photos/demoPhotos';
import { SAMPLE_EXIF } from '../sample-data/photos/libraryFiles';
import { drawSampleScene } from '../sample-data/photos/sampleScenes';
import type { StandIns } from '../stand-ins/createStandIns';

function createDetails(demoPhoto: DemoPhoto, spots: readonly Spot[], nowMs: number): PhotoDetails {
  const { ageDays, eventOffsetMinutes, coordinates, details } = demoPhoto;
  const { latitude, longitude } = coordinates;
  const { timeZone } = LISBON;
  const sunDay = computeSunDay(
    { latitude, longitude, timeZone },
    addDays(getLocalIsoDate(nowMs, timeZone), -ageDays),
  );
  const eventMs = (details.kind === 'sunrise' ? sunDay.sunriseMs : sunDay.sunsetMs) ?? sunDay.solarNoonMs;
  return {
    ...details,
    takenAtMs: roundToMinute(eventMs) + eventOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes: getUtcOffsetMinutes(eventMs, timeZone),
    latitude,
    longitude,
    spotId: spots.find((spot) => spot.latitude === latitude && spot.longitude === longitude)?.id ?? null,
    camera: `${SAMPLE_EXIF.make} ${SAMPLE_EXIF.model}`,
    lens: SAMPLE_EXIF.lens,
  };
}

/** Stores `photoCount` photos: the demo photos, repeated one day earlier each time. Repetitions share their bytes. */
export async function seedSamplePhotos(
  { clock, files, storage }: StandIns,
  photoCount: number,
): Promise<void> {
  const getDatabase = createDatabaseProvider(storage.openDatabase);
  const spots = await createSpotRepository(getDatabase).listSpots();
  const photos: Photo[] = [];

  for (const [demoIndex, demoPhoto] of DEMO_PHOTOS.entries()) {
    const details = createDetails(demoPhoto, spots, clock.getNowMs());
    const imageBytes = await files.imageCodec.renderJpeg(drawSampleScene(demoPhoto.scene));
    const thumbnailBytes = await files.imageCodec.renderThumbnail(imageBytes);

    for (const [repetitionIndex, photoIndex] of range(demoIndex, photoCount, DEMO_PHOTOS.length).entries()) {
      const id = getSamplePhotoId(photoIndex);
      const paths = getPhotoPaths(id, 'jpg');
      const takenAtMs = details.takenAtMs - repetitionIndex * DAY_MS;
      const title = repetitionIndex === 0 ? details.title : `${details.title} ${repetitionIndex + 1}`;
      files.writeFile(files.getFileUri(paths.filePath), imageBytes);
      files.writeFile(files.getFileUri(paths.thumbnailPath), thumbnailBytes);
      photos.push({ ...details, ...paths, id, title, takenAtMs, createdAtMs: takenAtMs });
    }
  }
  await createPhotoTable(getDatabase).insertRows(photos, 'skip');
}

export function seedDemoPhotos(standIns: StandIns): Promise<void> {
  return seedSamplePhotos(standIns, DEMO_PHOTOS.length);
}
