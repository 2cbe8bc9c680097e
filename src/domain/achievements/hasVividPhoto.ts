import { getDistance } from 'geolib';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { Photo } from '../photos/photo';
import { getScoreLabel } from '../scoring/skyScore';
import type { SunsetScoreRecord } from '../scoring/sunsetScoreRecord';
import { getIsoDateAtOffset } from '../time/isoDate';

export type PhotoCapture = Pick<Photo, 'takenAtMs' | 'utcOffsetMinutes' | 'latitude' | 'longitude'>;

const MAX_SCORE_DISTANCE_METERS = 50_000;

function isVivid({ score }: SunsetScoreRecord): boolean {
  return getScoreLabel(score) === 'Vivid';
}

/** Returns the nearest of `dayScores` within range, or the highest for a photo without a location. */
function findApplicableScore(
  { latitude, longitude }: PhotoCapture,
  dayScores: readonly SunsetScoreRecord[],
): SunsetScoreRecord | undefined {
  if (latitude === null || longitude === null) return maxBy(dayScores, 'score');

  const getDistanceMeters = (record: SunsetScoreRecord): number =>
    getDistance({ latitude, longitude }, record);
  const nearbyScores = dayScores.filter((record) => getDistanceMeters(record) <= MAX_SCORE_DISTANCE_METERS);
  return minBy(nearbyScores, getDistanceMeters);
}

/** Returns whether the sunset score that applies to any of `photos`, on its local capture date, is Vivid. */
export function hasVividPhoto(
  photos: readonly PhotoCapture[],
  sunsetScores: readonly SunsetScoreRecord[],
): boolean {
  // Only a date with a Vivid score can qualify, so most photos need no distance calculation.
  const vividDates = new Set(sunsetScores.filter(isVivid).map(({ isoDate }) => isoDate));
  if (vividDates.size === 0) return false;
  const scoresByDate = groupBy(
    sunsetScores.filter(({ isoDate }) => vividDates.has(isoDate)),
    'isoDate',
  );

  return photos.some((photo) => {
    const dayScores = scoresByDate[getIsoDateAtOffset(photo.takenAtMs, photo.utcOffsetMinutes)];
    const applicableScore = dayScores && findApplicableScore(photo, dayScores);
    return applicableScore !== undefined && isVivid(applicableScore);
  });
}
