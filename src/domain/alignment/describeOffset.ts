import round from 'lodash/round';

/** Returns the size of `offsetDeg` at the displayed precision of 0.1°. */
export function roundOffsetSizeDeg(offsetDeg: number): number {
  return round(Math.abs(offsetDeg), 1);
}

/** Returns where the sun is beside the target, "0.3° left" or "0.1° right", or "exactly in line". */
export function describeOffset(offsetDeg: number): string {
  const sizeDeg = roundOffsetSizeDeg(offsetDeg);
  if (sizeDeg === 0) return 'exactly in line';
  return `${sizeDeg}° ${offsetDeg > 0 ? 'right' : 'left'}`;
}
