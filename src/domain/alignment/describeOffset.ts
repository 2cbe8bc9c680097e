/** Returns where the sun is beside the target, "0.3° left" or "0.1° right", or "exactly in line". */
export function describeOffset(offsetDeg: number): string {
  const magnitude = Math.abs(offsetDeg).toFixed(1);
  if (magnitude === '0.0') return 'exactly in line';
  return `${magnitude}° ${offsetDeg > 0 ? 'right' : 'left'}`;
}
