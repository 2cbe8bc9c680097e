export type { Coordinates } from '../location/coordinates';
export type { TimeInterval } from '../time/interval';
export { type AltitudeSample, sampleSunAltitudes } from './altitudeSamples';
export { type AltitudeCrossing, type CrossingDirection, findAltitudeCrossings } from './crossings';
export { type LightPeriod, listLightPeriods, splitIntoLightPeriods } from './lightPeriods';
export {
  getLightPhase,
  LIGHT_PHASE_BANDS,
  LIGHT_PHASE_LABELS,
  LIGHT_PHASES,
  type LightPhase,
} from './lightPhases';
export { computeNearestCrossing } from './nearestCrossing';
export { computeSunPosition, type SunPosition } from './position';
export {
  agreesWithCalculation,
  findRemoteTimeZone,
  getSunTimesKey,
  mergeSunDay,
  pickRemoteRecords,
  type RemoteSunEvent,
  type RemoteSunTimes,
  type RemoteSunTimesByKey,
} from './remoteSunTimes';
export { computeSunDay, POLAR_MESSAGES, type PolarState, type SunDay } from './sunDay';
export { type DayHalf, getDayHalfInterval, resolveSunDay, resolveSunDays } from './sunDaySeries';
export { findEventMs, findNextEventMs, SUN_EVENTS, type SunEvent } from './sunEvents';
export { ALL_THRESHOLDS_DEG, THRESHOLDS_DEG } from './thresholds';
