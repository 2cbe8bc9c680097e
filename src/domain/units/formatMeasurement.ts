import round from 'lodash/round';

export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

/** Returns "40 m", "3.2 km" or "1,240 km". In imperial units, a distance below 0.1 mi is in feet. */
export function formatDistance(distanceMeters: number, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metric';
  const roundedMeters = round(distanceMeters, -1);
  if (isMetric && roundedMeters < 1000) return `${roundedMeters} m`;
  if (!isMetric && distanceMeters < METERS_PER_MILE / 10) {
    return `${round(distanceMeters / METERS_PER_FOOT, -1)} ft`;
  }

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
