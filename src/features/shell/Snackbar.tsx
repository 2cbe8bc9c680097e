import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Also applies without a tab bar, where it clears the buttons at the bottom of a sheet. */
const TAB_BAR_CLEARANCE = 80;

export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useAppStore('snackbar', (state) => state.message);
  const dismissSnackbar = useAppStore('snackbar', (state) => state.dismissSnackbar);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(dismissSnackbar, message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, dismissSnackbar]);

  if (!message) return null;
  const { text, action } = message;

  function handleAction(): void {
    dismissSnackbar();
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInDown}
      style={[styles.bar, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}
    >
      <Text style={styles.text}>{text}</Text>
      {action && <TextButton label={action.label} onPress={handleAction} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.tile,
    backgroundColor: colors.outline,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: 14 },
}));
