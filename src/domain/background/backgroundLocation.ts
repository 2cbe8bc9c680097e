import type { ActiveLocation } from '../location/location';
import type { RidgeAngles } from '../ridge/directSun';
import type { Spot } from '../spots/spot';

/** The location that reminders or widgets follow while the app is closed. */
export type BackgroundLocation = ActiveLocation & RidgeAngles;

/** Returns the spot `chosenSpotId`, or `activeLocation` if no spot is chosen or the chosen one was deleted. */
export function resolveBackgroundLocation(
  chosenSpotId: string | null,
  activeLocation: ActiveLocation | null,
  spots: readonly Spot[],
): BackgroundLocation | null {
  const spot =
    spots.find(({ id }) => id === chosenSpotId) ?? spots.find(({ id }) => id === activeLocation?.spotId);
  if (!spot) return activeLocation && { ...activeLocation, eastRidgeDeg: null, westRidgeDeg: null };

  const { id, name, latitude, longitude, timeZone, eastRidgeDeg, westRidgeDeg } = spot;
  return { source: 'spot', spotId: id, name, latitude, longitude, timeZone, eastRidgeDeg, westRidgeDeg };
}

/** The position is not read while the app is closed, so text outside the app must not call it current. */
export function getBackgroundLocationName({ source, name }: ActiveLocation): string {
  return source === 'position' ? 'Your last location' : name;
}
