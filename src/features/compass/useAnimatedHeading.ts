import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { unwrapHeading } from '@/domain/compass/headingSample';

import type { CompassState, CompassStore } from './compassStore';

/** Longer than the interval between samples, which smooths the unfiltered values of Android. */
const TURN_ANIMATION = { duration: 300, easing: Easing.out(Easing.quad) };

/** Follows the heading on the UI thread, by the shorter arc. It is north while the dial is static. */
export function useAnimatedHeading(store: CompassStore): SharedValue<number> {
  const animatedHeadingDeg = useSharedValue(0);

  useEffect(() => {
    let targetDeg = animatedHeadingDeg.get();
    function turnDial(state: CompassState): void {
      targetDeg = unwrapHeading(targetDeg, state.status === 'live' ? state.headingDeg : 0);
      animatedHeadingDeg.set(withTiming(targetDeg, TURN_ANIMATION));
    }
    turnDial(store.getState());
    return store.subscribe(turnDial);
  }, [animatedHeadingDeg, store]);

  return animatedHeadingDeg;
}
