import type { Clock } from '@/services/clock/Clock';

export interface ClockStandIn extends Clock {
  /** The clock runs on from `isoInstant`. */
  setNow(isoInstant: string): void;
}

export function createClockStandIn(): ClockStandIn {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNow(isoInstant) {
      const timestampMs = Date.parse(isoInstant);
      if (Number.isNaN(timestampMs))
        throw new RangeError(`isoInstant must be an ISO 8601 instant, received ${isoInstant}`);
      offsetMs = timestampMs - Date.now();
    },
  };
}
