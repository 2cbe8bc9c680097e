import { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { IsInSheetContext } from './IsInSheetContext';
import { SheetBackground } from './SheetBackground';
import { SheetLayer } from './SheetLayer';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps extends PropsWithChildren {
  title: string;
  /**
   * Called for the close button, the backdrop, a downward drag, Android back and navigation to another screen.
   * The parent then unmounts the sheet.
   */
  onClose(): void;
  /** Disables the downward drag, so that `onClose` can ask for confirmation while the sheet stays open. */
  hasUnsavedChanges?: boolean;
  /** Must be false around a native view that scrolls vertically, whose touches the drag gesture would cancel. */
  isDraggable?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders at the root of the app: it has the
 * theme and the stores, but no context from the screen that opens it. New `children` arrive there one render
 * late, so a text field loses keystrokes unless a component inside the sheet holds its value.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  isDraggable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // The library reports a dismissal after the closing animation too, when the sheet is already unmounted.
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      // Without this, the library retains a sheet that has not opened yet, or whose closing the keyboard interrupts.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused, requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Snaps to `disappearsOnIndex`, which is no snap point, so only `onClose` decides whether the sheet closes.
        pressBehavior="collapse"
        onPress={requestClose}
        accessibilityLabel="Dismiss"
        accessibilityHint="Closes this sheet"
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={isDraggable}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      onDismiss={requestClose}
    >
      <SheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {isDraggable && <View testID="drag-indicator" style={styles.dragIndicator} />}
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="plain" onPress={requestClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  dragIndicator: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
