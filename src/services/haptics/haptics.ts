import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

// Feedback is optional, so a phone that cannot give it causes no error.

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
