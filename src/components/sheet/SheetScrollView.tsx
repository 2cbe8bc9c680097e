import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, TextInput, View } from 'react-native';

/** Leaves space for the hint or error message of the focused field. */
const FIELD_CLEARANCE = 40;

/** The keyboard reduces the height of a tall sheet. This view then scrolls to keep the focused field visible. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const overflowHeight = y + height + FIELD_CLEARANCE - layout.height;
      if (overflowHeight > 0) scrollViewRef.current?.scrollTo({ y: overflowHeight, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
