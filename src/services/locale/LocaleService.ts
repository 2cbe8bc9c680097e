import type { UnitSystem } from '@/domain/units/formatMeasurement';

export interface DeviceLocale {
  timeZone: string;
  uses24HourClock: boolean;
  unitSystem: UnitSystem;
}

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}
