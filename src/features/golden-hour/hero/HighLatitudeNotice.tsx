import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { HighLatitudeState } from '@/domain/light-times/highLatitudeState';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { createThemedStyles, SPACING } from '@/theme';

const ICONS: Record<HighLatitudeState['kind'], IconName> = {
  'polar-day': 'sunny',
  'polar-night': 'moon',
  'all-day-golden': 'sparkles',
  'white-night': 'contrast',
};

export function HighLatitudeNotice({ state }: { state: HighLatitudeState }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.notice}>
      <IconDisc name={ICONS[state.kind]} size={36} color="skyAccent" backgroundColor="skyTrack" />
      <View style={styles.texts}>
        <Text variant="label" color="onSky">
          {state.title}
        </Text>
        <Text variant="caption" color="onSkySecondary">
          {attachUnits(attachLastWord(state.message))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 18,
    borderTopWidth: 1,
    borderTopColor: colors.skyTrack,
  },
  texts: { flex: 1, gap: 2 },
}));
