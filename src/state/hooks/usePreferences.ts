import { useMemo } from 'react';

import type { Settings } from '@/domain/settings/settings';
import type { ClockFormat } from '@/domain/time/formatClockTime';
import type { UnitSystem } from '@/domain/units/formatMeasurement';

import { useAppStore } from '../AppContext';

/** Returns one setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useAppStore('settings', (state) => state.settings[key]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return [value, (nextValue) => updateSettings({ [key]: nextValue })];
}

export function useUnitSystem(): UnitSystem {
  const [units] = useSetting('units');
  const localeUnitSystem = useAppStore('device', (state) => state.unitSystem);
  return units ?? localeUnitSystem;
}

export function useClockFormat(timeZone: string): ClockFormat {
  const uses24HourClock = useAppStore('device', (state) => state.uses24HourClock);
  return useMemo(() => ({ timeZone, uses24HourClock }), [timeZone, uses24HourClock]);
}
