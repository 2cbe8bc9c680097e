import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { HORIZON_EVENT_KINDS, type HorizonEventKind } from '@/domain/horizon/horizonEvents';

/**
 * Like `useState` for the event that the tab scores. It follows the route's `event` parameter, so that a link can
 * choose it, and keeps its value when the tab bar opens the route without parameters.
 */
export function useOutlookEvent(): [HorizonEventKind, (event: HorizonEventKind) => void] {
  const params = useLocalSearchParams();
  const [event, setEvent] = useState<HorizonEventKind>('sunset');
  const requestedEvent = HORIZON_EVENT_KINDS.find((kind) => kind === params.event);

  if (requestedEvent && requestedEvent !== event) setEvent(requestedEvent);
  return [event, (nextEvent) => router.setParams({ event: nextEvent })];
}
