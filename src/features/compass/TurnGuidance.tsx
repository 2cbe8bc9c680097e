import { type ReactElement, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import {
  chooseGuidanceGoal,
  describeTurn,
  getGoalProximity,
  type GuidanceGoal,
} from '@/domain/compass/turnGuidance';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition, type SunDay } from '@/domain/solar';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useDisplayedInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

import { type CompassStore, selectRoundedHeadingDeg } from './compassStore';

interface TurnGuidanceProps {
  store: CompassStore;
  location: ZonedCoordinates;
  sunDay: SunDay;
  targetBearingDeg?: number;
}

/** Says which way to turn, and plays a haptic on arrival. */
export function TurnGuidance({
  store,
  location,
  sunDay,
  targetBearingDeg,
}: TurnGuidanceProps): ReactElement | null {
  const headingDeg = useStore(store, selectRoundedHeadingDeg);
  const instantMs = useDisplayedInstantMs(location);
  const isScreenActive = useIsScreenActive();
  const isHapticArmedRef = useRef(true);
  const goal: GuidanceGoal =
    targetBearingDeg === undefined
      ? chooseGuidanceGoal(sunDay, instantMs, computeSunPosition(location, instantMs).azimuthDeg)
      : { kind: 'target', bearingDeg: targetBearingDeg };
  const proximity = headingDeg === null ? 'far' : getGoalProximity(headingDeg, goal);

  useEffect(() => {
    if (proximity === 'far') isHapticArmedRef.current = true;
    // Another tab can move the goal onto the last heading, through the shared date and cursor.
    if (proximity !== 'aligned' || !isHapticArmedRef.current || !isScreenActive) return;
    isHapticArmedRef.current = false;
    playSuccessHaptic();
  }, [isScreenActive, proximity]);

  if (headingDeg === null) return null;
  return (
    <Text
      testID="turn-readout"
      variant="captionBold"
      color={proximity === 'aligned' ? 'success' : 'textSecondary'}
      align="center"
    >
      {describeTurn(headingDeg, goal)}
    </Text>
  );
}
