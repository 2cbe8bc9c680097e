export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;

/** Returns "3.2 km", "1,240 km" or "15 mi": one decimal below 10, none above. */
export function formatDistance(distanceMeters: number, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metric';
  const distance = distanceMeters / (isMetric ? 1000 : METERS_PER_MILE);
  const digits = distance < 9.95 ? distance.toFixed(1) : formatInteger(distance);
  return `${digits} ${isMetric ? 'km' : 'mi'}`;
}

export function formatSpeed(speedKmh: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${formatInteger(speedKmh)} km/h`;
  return `${formatInteger((speedKmh * 1000) / METERS_PER_MILE)} mph`;
}

export function formatTemperature(temperatureCelsius: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${formatInteger(temperatureCelsius)}°C`;
  return `${formatInteger(temperatureCelsius * 1.8 + 32)}°F`;
}

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** Rounds `value` and returns "17,000" or "−4". */
export function formatInteger(value: number): string {
  const integer = Math.round(value);
  return `${integer < 0 ? '−' : ''}${INTEGER_FORMAT.format(Math.abs(integer))}`;
}

/** Returns "1 spot" or "5,000 photos". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
