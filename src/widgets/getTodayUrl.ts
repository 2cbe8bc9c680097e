import { URL_SCHEME } from './nativeNames';

/** Returns the deep link that opens Golden Hour on today, at the spot `spotId` or else at the active location. */
export function getTodayUrl(spotId: string | null): string {
  const query = spotId === null ? '' : `?spotId=${encodeURIComponent(spotId)}`;
  return `${URL_SCHEME}://today${query}`;
}
