export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
