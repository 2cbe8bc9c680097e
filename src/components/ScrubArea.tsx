import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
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
  /** Must be referentially stable, or each render sends a new gesture to the UI thread. */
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

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  // React state, not a shared value: it turns false only after the drag's last `onScrub` call has run, so a
  // delayed `fraction` cannot move the cursor backwards.
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) cursorX.set(fraction * width);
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
      .onStart(() => scheduleOnRN(setIsDragging, true))
      .onUpdate(moveCursor)
      .onEnd(() => scheduleOnRN(setIsDragging, false));
    return Gesture.Race(pan, Gesture.Tap().maxDistance(ACTIVATION_DISTANCE).onStart(moveCursor));
  }, [cursorX, onScrub, testID, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` does not set the trait that enables VoiceOver's increment and decrement.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        testID={testID}
        style={[style, { width }]}
      >
        {children(cursorX)}
      </View>
    </GestureDetector>
  );
}
