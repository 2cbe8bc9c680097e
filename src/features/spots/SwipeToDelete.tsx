import { type PropsWithChildren, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { playTapHaptic } from '@/services/haptics/haptics';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Identifies the item, since the list recycles this component for other items. */
  itemId: string;
  /** The row slides back when this settles, unless the item is gone by then. */
  onDelete(): Promise<void>;
}

const DELETE_DISTANCE = 120;
/** Longer than any drag, which leaves a rightward swipe to the system's back gesture. */
const DISABLED_DRAG_OFFSET = 10_000;

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function handleOpen(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeftEdge={DISABLED_DRAG_OFFSET}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableWillOpen={playTapHaptic}
      onSwipeableOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" color="error" />
          <Text variant="label" color="error">
            Delete
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { borderRadius: RADII.card, boxShadow: shadows.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.xl,
    backgroundColor: colors.errorContainer,
  },
}));
