import minBy from 'lodash/minBy';

import type { ZonedCoordinates } from '../location/coordinates';
import { getSignedAngleDifference } from '../math/angles';
import {
  type AltitudeCrossing,
  computeSunPosition,
  type CrossingDirection,
  findAltitudeCrossings,
  THRESHOLDS_DEG,
} from '../solar';
import { getLocalIsoDate, type IsoDate } from '../time/isoDate';
import { toZonedDateTime } from '../time/timeZone';
import { DAY_MS } from '../time/units';
import type { AlignmentQuery } from './alignmentQuery';
import { roundOffsetSizeDeg } from './describeOffset';

/** One crossing of the requested altitude. */
interface SunPassage extends AltitudeCrossing {
  azimuthDeg: number;
  /** From the target to the sun. Positive is to the right. */
  offsetDeg: number;
}

export interface AlignmentMatch extends SunPassage {
  /** Of the `SunDay` that has the passage. A sunset after midnight has the date before. */
  isoDate: IsoDate;
}

/** Matches on consecutive days. */
export interface AlignmentRun {
  matches: AlignmentMatch[];
  /** The earliest of the matches with the smallest displayed offset. */
  closest: AlignmentMatch;
}

export interface BearingRange {
  direction: CrossingDirection;
  minimumDeg: number;
  maximumDeg: number;
}

export type AlignmentResult =
  | { status: 'aligned'; runs: [AlignmentRun, ...AlignmentRun[]] }
  | { status: 'no-match'; nearest: AlignmentMatch; ranges: BearingRange[] }
  | { status: 'altitude-not-reached' };

type SearchCriteria = Pick<AlignmentQuery, 'bearingDeg' | 'sunAltitudeDeg'>;

/** About the sun's diameter. */
export const MATCH_TOLERANCE_DEG = 0.5;
const MAX_CONSECUTIVE_GAP_MS = 1.5 * DAY_MS;
const DIRECTIONS: readonly CrossingDirection[] = ['rising', 'setting'];

function listPassages(location: ZonedCoordinates, criteria: SearchCriteria, startMs: number): SunPassage[] {
  const endMs = toZonedDateTime(startMs, location.timeZone).plus({ months: 12 }).toMillis();
  const thresholdDeg = criteria.sunAltitudeDeg ?? THRESHOLDS_DEG.horizon;
  return findAltitudeCrossings(location, { startMs, endMs }, [thresholdDeg]).map((crossing) => {
    const { azimuthDeg } = computeSunPosition(location, crossing.timestampMs);
    return { ...crossing, azimuthDeg, offsetDeg: getSignedAngleDifference(criteria.bearingDeg, azimuthDeg) };
  });
}

function addIsoDate(passage: SunPassage, timeZone: string): AlignmentMatch {
  // A passage is within half a day of its solar noon, so a quarter of a day towards noon is on the same date.
  const towardsNoonMs = passage.direction === 'rising' ? DAY_MS / 4 : -DAY_MS / 4;
  return { ...passage, isoDate: getLocalIsoDate(passage.timestampMs + towardsNoonMs, timeZone) };
}

function getOffsetSizeDeg({ offsetDeg }: SunPassage): number {
  return Math.abs(offsetDeg);
}

function groupIntoRuns(matches: readonly AlignmentMatch[]): AlignmentRun[] {
  const runs: AlignmentRun[] = [];
  let previousMs = -Infinity;
  for (const match of matches) {
    const run = runs.at(-1);
    if (run && match.timestampMs - previousMs < MAX_CONSECUTIVE_GAP_MS) {
      run.matches.push(match);
      if (roundOffsetSizeDeg(match.offsetDeg) < roundOffsetSizeDeg(run.closest.offsetDeg))
        run.closest = match;
    } else {
      runs.push({ matches: [match], closest: match });
    }
    previousMs = match.timestampMs;
  }
  return runs;
}

function listBearingRanges(passages: readonly SunPassage[]): BearingRange[] {
  return DIRECTIONS.flatMap((direction) => {
    const azimuthsDeg = passages
      .filter((passage) => passage.direction === direction)
      .map((passage) => passage.azimuthDeg);
    if (azimuthsDeg.length === 0) return [];
    return { direction, minimumDeg: Math.min(...azimuthsDeg), maximumDeg: Math.max(...azimuthsDeg) };
  });
}

/** Searches the 12 months from `startMs` for the days on which the sun passes the target. */
export function findAlignments(
  location: ZonedCoordinates,
  criteria: SearchCriteria,
  startMs: number,
): AlignmentResult {
  const passages = listPassages(location, criteria, startMs);
  const nearest = minBy(passages, getOffsetSizeDeg);
  if (!nearest) return { status: 'altitude-not-reached' };

  const matches = passages
    .filter((passage) => getOffsetSizeDeg(passage) <= MATCH_TOLERANCE_DEG)
    .map((passage) => addIsoDate(passage, location.timeZone));
  const [firstRun, ...laterRuns] = groupIntoRuns(matches);
  if (firstRun) return { status: 'aligned', runs: [firstRun, ...laterRuns] };
  return {
    status: 'no-match',
    nearest: addIsoDate(nearest, location.timeZone),
    ranges: listBearingRanges(passages),
  };
}
