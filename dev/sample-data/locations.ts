import type { NamedLocation } from '@/domain/location/location';

function defineLocation(name: string, latitude: number, longitude: number, timeZone: string): NamedLocation {
  return { name, latitude, longitude, timeZone };
}

/** The default position: a mid-latitude location where every light period occurs on every day. */
export const LISBON = defineLocation('Miradouro da Graça', 38.716, -9.131, 'Europe/Lisbon');
/** 18:15 in Lisbon: golden hour is 18:27–19:19 and sunset is at 19:03. */
export const LISBON_EVENING = '2027-10-12T17:15:00Z';

/** No astronomical night in June. */
export const LONDON = defineLocation('London', 51.5, -0.12, 'Europe/London');
/** On the equator: the shortest twilight and the highest sun. */
export const QUITO = defineLocation('Quito', -0.22, -78.51, 'America/Guayaquil');
/** Behind UTC, so the UTC date advances during its evening. */
export const NEW_YORK = defineLocation('New York', 40.71, -74.01, 'America/New_York');
/** Seven hours ahead of New York, for planning across zones. */
export const OIA = defineLocation('Oia', 36.46, 25.38, 'Europe/Athens');
/** White nights and a sunset after midnight in June. */
export const REYKJAVIK = defineLocation('Reykjavík', 64.15, -21.94, 'Atlantic/Reykjavik');
/** Golden hour spans midnight in June and noon in December. */
export const REINE = defineLocation('Reine', 67.93, 13.09, 'Europe/Oslo');
/** Polar day and polar night, both with a golden hour. */
export const TROMSO = defineLocation('Tromsø', 69.65, 18.96, 'Europe/Oslo');
/** Polar day and polar night, both without a golden hour. */
export const SVALBARD = defineLocation('Svalbard', 78.2, 15.6, 'Arctic/Longyearbyen');
/** The altitude has no daily cycle. */
export const NORTH_POLE = defineLocation('North Pole', 90, 0, 'Etc/GMT');
