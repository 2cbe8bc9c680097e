import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import type { RestLightStage } from '@/domain/rest-light/restLightState';
import { createThemedStyles, RADII } from '@/theme';
import { REST_LIGHT_COLORS } from '@/theme/restLightColors';

const MARKER_SIZE = 20;
const MARKER_POSITIONS: Record<RestLightStage, DimensionValue> = {
  'before-sunset': '16%',
  'night-shift': '50%',
  warmer: '84%',
};

/** A decorative scale from cool to warm, with a marker at `stage` if there is one. */
export function WarmthBar({ stage }: { stage?: RestLightStage }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <LinearGradient
        colors={[
          REST_LIGHT_COLORS['before-sunset'],
          REST_LIGHT_COLORS['night-shift'],
          REST_LIGHT_COLORS.warmer,
        ]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.track}
      />
      {stage && (
        <View
          style={[
            styles.marker,
            { left: MARKER_POSITIONS[stage], backgroundColor: REST_LIGHT_COLORS[stage] },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
}));
