import type { Coordinates, ZonedCoordinates } from '../location/coordinates';
import { addTimeZone } from '../location/location';
import type { Spot } from '../spots/spot';
import type { PhotoDetails } from './photo';

export interface PhotoLocation extends ZonedCoordinates {
  spotId: string | null;
}

type LocationFields = Pick<PhotoDetails, 'latitude' | 'longitude' | 'spotId'>;

export function createPointLocation(coordinates: Coordinates): PhotoLocation {
  return { ...addTimeZone(coordinates), spotId: null };
}

export function createSpotLocation({ id, latitude, longitude, timeZone }: Spot): PhotoLocation {
  return { latitude, longitude, timeZone, spotId: id };
}

/** Returns the photo's own coordinates, with the id and zone of its spot if that is among `spots`. */
export function getPhotoLocation(
  { latitude, longitude, spotId }: LocationFields,
  spots: readonly Spot[],
): PhotoLocation | null {
  if (latitude === null || longitude === null) return null;
  const spot = spots.find(({ id }) => id === spotId);
  return spot
    ? { ...createSpotLocation(spot), latitude, longitude }
    : createPointLocation({ latitude, longitude });
}

export function toLocationFields(location: PhotoLocation | null): LocationFields {
  const { latitude = null, longitude = null, spotId = null } = location ?? {};
  return { latitude, longitude, spotId };
}
