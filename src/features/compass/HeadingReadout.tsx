import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { formatBearing, getCompassPoint } from '@/domain/location/bearing';
import { createThemedStyles, RADII } from '@/theme';

import { type CompassStore, selectRoundedHeadingDeg } from './compassStore';

const HUB_DIAMETER = 72;
/** The hub has a fixed size. */
const MAX_HUB_FONT_SCALE = 1.2;

export function HeadingReadout({ store }: { store: CompassStore }): ReactElement {
  const styles = useStyles();
  const headingDeg = useStore(store, selectRoundedHeadingDeg);
  const isStatic = headingDeg === null;

  return (
    <View
      accessible
      role="img"
      testID="heading-readout"
      aria-label={isStatic ? 'Compass, fixed with north up' : `Compass, heading ${formatBearing(headingDeg)}`}
      style={styles.hub}
    >
      <Text variant={isStatic ? 'label' : 'title'} maxFontSizeMultiplier={MAX_HUB_FONT_SCALE} isTabular>
        {isStatic ? 'North' : `${headingDeg}°`}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HUB_FONT_SCALE}
        style={styles.caption}
      >
        {isStatic ? 'up' : getCompassPoint(headingDeg)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: HUB_DIAMETER,
    height: HUB_DIAMETER,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  caption: { marginTop: -4 },
}));
