import { getPickOfTheDay, type InspirationCard } from '@/content/inspiration';
import { useAppStore } from '@/state/AppContext';
import { useTodayIsoDate } from '@/state/hooks/useClock';

/** Follows the phone's date, so that the pick does not change with the active location. */
export function usePickOfTheDay(): InspirationCard {
  const phoneTimeZone = useAppStore('device', (state) => state.timeZone);
  return getPickOfTheDay(useTodayIsoDate(phoneTimeZone));
}
