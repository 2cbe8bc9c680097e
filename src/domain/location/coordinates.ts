export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface ZonedCoordinates extends Coordinates {
  /** IANA zone name. */
  timeZone: string;
}

/** Rounds to 2 decimals (about 1 km), the only precision that is sent to a web service. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}

/** Returns the key under which caches and request state of `coordinates` are stored. */
export function getLocationKey(coordinates: Coordinates): string {
  const { latitude, longitude } = roundCoordinates(coordinates);
  return `${latitude.toFixed(2)},${longitude.toFixed(2)}`;
}

/** Returns "38.7160° N, 9.1310° W". */
export function formatCoordinates({ latitude, longitude }: Coordinates, decimalCount: number = 4): string {
  const latitudeText = `${Math.abs(latitude).toFixed(decimalCount)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(decimalCount)}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}
