import { useScrollToTop } from 'expo-router';
import { type ReactElement, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_MARGIN, SPACING } from '@/theme';

import { useScreenBottomPadding } from './useScreenBottomPadding';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  /** Scrolls the focused text field above the keyboard. */
  hasTextFields?: boolean;
  /** Applies only without `hasTextFields`. */
  ref?: RefObject<ScrollView | null>;
}

/** Leaves space for the error message of the focused field and for a button below it. */
const KEYBOARD_CLEARANCE = 112;

/** A scrolling column of cards with the screen margins. A tap on the active tab scrolls it to the top. */
export function ScreenScrollView({
  hasTextFields,
  ref,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  useScrollToTop(scrollViewRef);
  const paddingBottom = useScreenBottomPadding();
  const props: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom }],
    ...scrollViewProps,
  };
  return hasTextFields ? (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />
  ) : (
    <ScrollView ref={scrollViewRef} {...props} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
