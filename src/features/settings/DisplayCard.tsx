import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useSetting, useUnitSystem } from '@/state/hooks/usePreferences';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const UNIT_SYMBOLS = { metric: 'km, km/h and °C', imperial: 'mi, mph and °F' };

export function DisplayCard(): ReactElement {
  const [appearance, setAppearance] = useSetting('appearance');
  const [, setUnits] = useSetting('units');
  const unitSystem = useUnitSystem();

  return (
    <Card title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
      <SectionHeader title="Units" />
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={unitSystem} onChange={setUnits} />
      <Text variant="caption" color="textSecondary">
        Shows {UNIT_SYMBOLS[unitSystem]}. Bearings are in degrees, and times use your phone’s 12- or 24-hour
        format.
      </Text>
    </Card>
  );
}
