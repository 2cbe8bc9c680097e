import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatUtcOffset } from '@/domain/photos/captureTime';
import type { PhotoDraft } from '@/domain/photos/photoDraft';
import { parseTimeFields } from '@/domain/photos/photoForm';
import { formatDate } from '@/domain/time/formatDate';
import { useTodayIsoDate } from '@/state/hooks/useClock';

import { DatePickerSheet } from '../date-selection/DatePickerSheet';
import { FieldPair } from './FieldPair';
import { LocationField } from './LocationField';
import { NOTATION_INPUT_PROPS } from './notationInputProps';
import { PickerField } from './PickerField';
import type { PhotoFormControl } from './usePhotoForm';

interface CaptureFieldsProps {
  control: PhotoFormControl;
  draft: PhotoDraft;
  onChooseLocation(): void;
}

export function CaptureFields({ control, draft, onChooseLocation }: CaptureFieldsProps): ReactElement {
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { field: dateField } = useController({ control, name: 'isoDate' });
  const [isoDate, time, location] = useWatch({ control, name: ['isoDate', 'time', 'location'] });
  const todayIsoDate = useTodayIsoDate((location ?? draft.timeContext.phoneClock).timeZone);
  const captureTime = parseTimeFields({ isoDate, time, location }, draft.timeContext);

  const offsetCaption = captureTime && (
    <Text variant="caption" color="textSecondary">
      {formatUtcOffset(captureTime.utcOffsetMinutes)}
    </Text>
  );

  return (
    <Card title="When and where" accessory={offsetCaption}>
      {draft.isUndated && (
        <Notice
          icon="time-outline"
          tone="primary"
          message="This file doesn’t say when it was taken. Check the date and time."
        />
      )}
      <FieldPair minFieldWidth={142}>
        <PickerField
          label="Date"
          text={formatDate(isoDate, 'dayMonthYear')}
          icon="calendar-outline"
          onPress={() => setIsPickingDate(true)}
        />
        <FormTextField control={control} name="time" label="Time" {...NOTATION_INPUT_PROPS} />
      </FieldPair>
      <LocationField location={location} onPress={onChooseLocation} />
      {isPickingDate && (
        <DatePickerSheet
          initialIsoDate={isoDate}
          todayIsoDate={todayIsoDate}
          onSelect={dateField.onChange}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Card>
  );
}
