import type { SunDay } from '../solar';
import type { IsoDate } from '../time/isoDate';

export type HorizonEventKind = 'sunrise' | 'sunset';

export interface HorizonEvent {
  kind: HorizonEventKind;
  timestampMs: number;
  bearingDeg: number;
  /** Of the `SunDay` that has the event. A sunset after midnight has the date before. */
  isoDate: IsoDate;
  source: SunDay['source'];
}

export const HORIZON_EVENT_KINDS: readonly HorizonEventKind[] = ['sunrise', 'sunset'];
export const HORIZON_EVENT_LABELS: Record<HorizonEventKind, string> = {
  sunrise: 'Sunrise',
  sunset: 'Sunset',
};

/** The map and the compass draw each event as a cone of this angle to either side of its bearing. */
export const CONE_HALF_ANGLE_DEG = 5;

export function findHorizonEvent(sunDay: SunDay, kind: HorizonEventKind): HorizonEvent | null {
  const timestampMs = kind === 'sunrise' ? sunDay.sunriseMs : sunDay.sunsetMs;
  const bearingDeg = kind === 'sunrise' ? sunDay.sunriseAzimuthDeg : sunDay.sunsetAzimuthDeg;
  if (timestampMs === null || bearingDeg === null) return null;
  return { kind, timestampMs, bearingDeg, isoDate: sunDay.isoDate, source: sunDay.source };
}

/** Returns the sunrise and the sunset of `sunDay`, without those that do not occur. */
export function listHorizonEvents(sunDay: SunDay): HorizonEvent[] {
  return HORIZON_EVENT_KINDS.flatMap((kind) => findHorizonEvent(sunDay, kind) ?? []);
}
