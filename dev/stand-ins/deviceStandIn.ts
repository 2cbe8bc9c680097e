import type { LifecycleService } from '@/services/lifecycle/LifecycleService';
import type { DeviceLocale, LocaleService } from '@/services/locale/LocaleService';

import { LISBON } from '../sample-data/locations';

export interface DeviceStandIn extends LocaleService, LifecycleService {
  locale: DeviceLocale;
  setForeground(isForeground: boolean): void;
}

export function createDeviceStandIn(): DeviceStandIn {
  const listeners = new Set<(isForeground: boolean) => void>();
  const standIn: DeviceStandIn = {
    locale: { timeZone: LISBON.timeZone, uses24HourClock: true, unitSystem: 'metric' },
    getDeviceLocale: () => standIn.locale,
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return standIn;
}
