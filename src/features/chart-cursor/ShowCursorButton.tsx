import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface ShowCursorButtonProps {
  timeText: string;
  /** The side of the plot beyond which the cursor is. */
  side: 'left' | 'right';
  /** The corner that the curve leaves free on that side. */
  corner: 'top' | 'bottom';
  onPress(): void;
}

/** Replaces a cursor that is outside a chart's interval, and offers to move the chart to it. */
export function ShowCursorButton({ timeText, side, corner, onPress }: ShowCursorButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Show ${timeText} on the chart`}
      onPress={onPress}
      style={[styles.target, styles[side], styles[corner]]}
    >
      <View style={styles.pill}>
        {side === 'left' && <Icon name="arrow-back" size={14} color="primary" />}
        <Text variant="captionBold" isTabular>
          {timeText}
        </Text>
        {side === 'right' && <Icon name="arrow-forward" size={14} color="primary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { position: 'absolute', justifyContent: 'center', paddingHorizontal: SPACING.sm },
  left: { left: 0 },
  right: { right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
    boxShadow: shadows.card,
  },
}));
