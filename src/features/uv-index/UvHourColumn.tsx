import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { interpolateNumber } from '@/domain/math/interpolation';
import { getUvCategory, type UvHour } from '@/domain/weather/uvIndex';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { UV_CATEGORY_COLORS } from '@/theme/weatherColors';

interface UvHourColumnProps {
  hour: UvHour;
  /** The index at which the bar is full. */
  maxUvIndex: number;
  isCurrent: boolean;
  hourText: string;
  /** "AM" or "PM", where it differs from the previous column's. */
  meridiem: string | null;
}

const BAR_WIDTH = 12;
const TRACK_HEIGHT = 64;

export function UvHourColumn({
  hour,
  maxUvIndex,
  isCurrent,
  hourText,
  meridiem,
}: UvHourColumnProps): ReactElement {
  const styles = useStyles();
  const { uvIndex, isSunUp } = hour;

  if (!isSunUp && !isCurrent) {
    return (
      <View style={[styles.column, styles.night]}>
        <Icon name="moon" size={14} color="textSecondary" />
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <Text variant="micro">{uvIndex === null ? '–' : Math.round(uvIndex)}</Text>
      <View style={styles.track}>
        {uvIndex !== null && (
          <View
            style={{
              height: interpolateNumber(BAR_WIDTH / 2, TRACK_HEIGHT, uvIndex / maxUvIndex),
              backgroundColor: UV_CATEGORY_COLORS[getUvCategory(uvIndex)],
            }}
          />
        )}
      </View>
      <Text
        variant="micro"
        color={isCurrent ? 'primary' : 'textSecondary'}
        align="center"
        style={styles.hour}
      >
        {isCurrent ? 'Now' : hourText}
      </Text>
      {meridiem !== null && (
        <Text variant="micro" color="textSecondary">
          {meridiem}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center' },
  night: { paddingTop: 44 },
  track: {
    justifyContent: 'flex-end',
    width: BAR_WIDTH,
    height: TRACK_HEIGHT,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  // "Now" can be wider than its column.
  hour: { width: 32 },
}));
