import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from './LocaleService';

export const expoLocaleService: LocaleService = {
  getDeviceLocale() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ measurementSystem }] = getLocales();
    return {
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
      unitSystem: measurementSystem === 'us' ? 'imperial' : 'metric',
    };
  },
};
