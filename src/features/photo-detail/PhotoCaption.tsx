import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatCaptureTime, formatUtcOffset, getCaptureIsoDate } from '@/domain/photos/captureTime';
import type { Photo } from '@/domain/photos/photo';
import { attachWords } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { getUtcOffsetMinutes } from '@/domain/time/timeZone';
import { SPACING } from '@/theme';

import { usePhoneClock } from '../photo-editor/usePhoneClock';

export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { timeZone, uses24HourClock } = usePhoneClock();
  const isPhoneOffset = getUtcOffsetMinutes(photo.takenAtMs, timeZone) === photo.utcOffsetMinutes;
  const offsetText = isPhoneOffset ? '' : ` (${formatUtcOffset(photo.utcOffsetMinutes)})`;
  const timeText = attachWords(`at ${formatCaptureTime(photo, uses24HourClock)}${offsetText}`);

  return (
    <View style={styles.caption}>
      <Text role="heading" variant="title">
        {photo.title}
      </Text>
      <Text color="textSecondary">
        {formatDate(getCaptureIsoDate(photo), 'full')} {timeText}
      </Text>
      {photo.note !== null && (
        <Text selectable style={styles.note}>
          {photo.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, padding: SPACING.xs },
  note: { marginTop: SPACING.sm },
});
