import type { ClockFormat } from '@/domain/time/formatClockTime';
import { useAppStore } from '@/state/AppContext';
import { useClockFormat } from '@/state/hooks/usePreferences';

export function usePhoneClock(): ClockFormat {
  return useClockFormat(useAppStore('device', (state) => state.timeZone));
}
