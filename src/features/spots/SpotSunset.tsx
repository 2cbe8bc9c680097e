import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Spot } from '@/domain/spots/spot';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { useTodaySunset } from '@/state/hooks/useTodaySunset';
import { RADII, SPACING, SUN_COLORS } from '@/theme';

/** Today's sunset at `spot`, in the spot's own zone. */
export function SpotSunset({ spot }: { spot: Spot }): ReactElement {
  const { sunDay, sunsetText } = useTodaySunset(spot);
  const { title, detail } = sunsetText;
  const hasSunset = sunDay.sunsetMs !== null;

  return (
    <View accessible style={styles.row}>
      <View style={styles.dot} />
      <View style={styles.texts}>
        <Text variant={hasSunset ? 'label' : 'captionBold'} isTabular>
          {hasSunset ? attachUnits(title) : attachLastWord(title)}
        </Text>
        {detail !== '' && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: SUN_COLORS.sunset },
  texts: { flex: 1 },
});
