import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { getIsoDateAtOffset, type IsoDate } from '@/domain/time/isoDate';
import { SCREEN_MARGIN, useTheme } from '@/theme';

import type { DatePickerProps } from './DatePickerProps';

/** The picker reads calendar dates in the phone's zone. Noon exists on every date, whatever the DST rules. */
function toPickerDate(isoDate: IsoDate): Date {
  return DateTime.fromISO(`${isoDate}T12:00`).toJSDate();
}

export function NativeDatePicker({
  isoDate,
  minIsoDate,
  maxIsoDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="inline"
      value={toPickerDate(isoDate)}
      minimumDate={toPickerDate(minIsoDate)}
      maximumDate={toPickerDate(maxIsoDate)}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      // The calendars have their own padding, and need 320 pt on iOS and 360 dp on Android.
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      onValueChange={(_event, date) =>
        onChange(getIsoDateAtOffset(date.getTime(), -date.getTimezoneOffset()))
      }
    />
  );
}
