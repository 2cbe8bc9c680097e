import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ScrubAreaProps {
  /** The accessible name; for a chart, a summary of what it shows. */
  label: string;
  /** The spoken value at the cursor. */
  valueText: string;
  /** Identifies the view and its pan gesture in tests. */
  testID: string;
  width: number;
  /** The cursor's position, 0–1. During a drag the cursor follows the finger instead. */
  fraction: number;
  onScrub(fraction: number): void;
  /** A screen reader's increment (1) or decrement (−1). */
  onStep(direction: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
  /** Draws the cursor from its x position, which moves on the UI thread. */
  children(cursorX: SharedValue<number>): ReactNode;
}

/** The drag starts after this horizontal distance, and gives way to scrolling after this vertical distance. */
const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;

/** An area in which a tap or a horizontal drag moves a cursor. */
export function ScrubArea({
  label,
  valueText,
  testID,
  width,
  fraction,
  onScrub,
  onStep,
  style,
  children,
}: ScrubAreaProps): ReactElement {
  const cursorX = useSharedValue(fraction * width);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) cursorX.set(fraction * width);
  }, [cursorX, fraction, isDragging, width]);

  const gesture = useMemo(() => {
    const moveCursor = ({ x }: { x: number }): void => {
      'worklet';
      const clampedX = clamp(x, 0, width);
      cursorX.set(clampedX);
      scheduleOnRN(onScrub, clampedX / width);
    };
    const pan = Gesture.Pan()
      .withTestId(testID)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveCursor)
      .onFinalize(() => isDragging.set(false));
    return Gesture.Race(pan, Gesture.Tap().maxDistance(ACTIVATION_DISTANCE).onStart(moveCursor));
  }, [cursorX, isDragging, onScrub, testID, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        testID={testID}
        style={[style, { width }]}
      >
        {children(cursorX)}
      </View>
    </GestureDetector>
  );
}
