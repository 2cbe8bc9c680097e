import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** Drags through `fractions` of the width of the `ScrubArea` with `testID`, and releases at the last one. */
export async function dragScrubArea(testID: string, ...fractions: number[]) {
  const { width } = StyleSheet.flatten(screen.getByTestId(testID).props.style);
  const updates = fractions.map((fraction) => ({ state: State.ACTIVE, x: fraction * width }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      ...updates,
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Sends a screen reader's action to the `ScrubArea` with `testID`. */
export async function stepScrubArea(testID: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
