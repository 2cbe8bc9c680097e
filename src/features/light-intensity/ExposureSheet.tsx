import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { APERTURE_STOPS, type Exposure, ISO_STOPS } from '@/domain/exposure/exposure';
import { useSetting } from '@/state/hooks/usePreferences';

import { ShutterSpeedPanel } from './ShutterSpeedPanel';
import { StopPicker } from './StopPicker';

interface ExposureSheetProps {
  timeText: string;
  /** Null at night. */
  exposure: Exposure | null;
  onClose(): void;
}

const APERTURE_OPTIONS = APERTURE_STOPS.map((aperture) => ({ value: aperture, label: `f/${aperture}` }));
const ISO_OPTIONS = [
  { value: null, label: 'Auto' },
  ...ISO_STOPS.map((iso) => ({ value: iso, label: String(iso) })),
];

/** Each choice is stored at once, so there is nothing to save or discard. */
export function ExposureSheet({ timeText, exposure, onClose }: ExposureSheetProps): ReactElement {
  const [aperture, setAperture] = useSetting('exposureAperture');
  const [iso, setIso] = useSetting('exposureIso');

  return (
    <Sheet title="Starting exposure" onClose={onClose}>
      <ShutterSpeedPanel timeText={timeText} exposure={exposure} />
      <StopPicker title="Aperture" options={APERTURE_OPTIONS} value={aperture} onChange={setAperture} />
      <StopPicker title="ISO" options={ISO_OPTIONS} value={iso} onChange={setIso} />
      <Text variant="caption" color="textSecondary">
        Auto stays at ISO 100 up to 30 s, then rises to 6400. This exposes for the ground: for the sky, start
        two or three stops faster.
      </Text>
    </Sheet>
  );
}
