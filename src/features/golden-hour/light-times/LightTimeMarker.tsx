import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { LightTimeSubject } from '@/domain/light-times/lightTimeRows';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII } from '@/theme';

/** An icon for an instant; for a period, a bar in its colour on the charts. */
export function LightTimeMarker({ subject }: { subject: LightTimeSubject }): ReactElement {
  const styles = useStyles();
  switch (subject) {
    case 'sunrise':
    case 'sunset':
      return <Icon name="sunny" size={18} color="primary" />;
    case 'ridge':
      return <Icon name="triangle" size={15} color="textSecondary" />;
    case 'civil':
      return (
        <LinearGradient colors={[LIGHT_PHASE_COLORS.golden, LIGHT_PHASE_COLORS.blue]} style={styles.bar} />
      );
    case 'astronomical':
    case 'night':
      return <View style={[styles.bar, styles.darkBar, { backgroundColor: LIGHT_PHASE_COLORS[subject] }]} />;
    default:
      return <View style={[styles.bar, { backgroundColor: LIGHT_PHASE_COLORS[subject] }]} />;
  }
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  bar: { width: 6, height: 34, borderRadius: RADII.pill },
  darkBar: { borderWidth: colorScheme === 'dark' ? 1 : 0, borderColor: colors.controlOutline },
}));
