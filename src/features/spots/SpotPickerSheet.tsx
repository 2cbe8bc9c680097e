import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import type { Spot } from '@/domain/spots/spot';

import { SpotPicker, type SpotPickerProps } from './SpotPicker';

interface SpotPickerSheetProps extends SpotPickerProps {
  title: string;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function SpotPickerSheet({
  title,
  onSelect,
  onClose,
  ...pickerProps
}: SpotPickerSheetProps): ReactElement {
  function handleSelect(spot: Spot | null): void {
    onSelect(spot);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SpotPicker {...pickerProps} onSelect={handleSelect} />
    </Sheet>
  );
}
