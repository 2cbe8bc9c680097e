import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { WrapRow } from '@/components/WrapRow';
import { type IsoDate, MAX_SELECTABLE_DATE, MIN_SELECTABLE_DATE } from '@/domain/time/isoDate';
import { useDependencies } from '@/state/AppContext';

interface DatePickerSheetProps {
  initialIsoDate: IsoDate;
  todayIsoDate: IsoDate;
  onSelect(isoDate: IsoDate): void;
  onClose(): void;
}

export function DatePickerSheet({
  initialIsoDate,
  todayIsoDate,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { DatePicker } = useDependencies();
  const [draftIsoDate, setDraftIsoDate] = useState(initialIsoDate);

  function confirmDate(isoDate: IsoDate): void {
    onSelect(isoDate);
    onClose();
  }

  return (
    <Sheet title="Choose a date" isDraggable={false} onClose={onClose}>
      <DatePicker
        isoDate={draftIsoDate}
        minIsoDate={MIN_SELECTABLE_DATE}
        maxIsoDate={MAX_SELECTABLE_DATE}
        onChange={setDraftIsoDate}
      />
      <WrapRow>
        <Button label="Today" variant="tonal" onPress={() => confirmDate(todayIsoDate)} />
        <Button label="Done" onPress={() => confirmDate(draftIsoDate)} />
      </WrapRow>
    </Sheet>
  );
}
