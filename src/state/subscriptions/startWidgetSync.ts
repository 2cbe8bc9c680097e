import { HOUR_MS } from '@/domain/time/units';
import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';

import type { AppRuntime } from '../createAppRuntime';
import { readPlanningState } from '../planningState';
import { startDebouncedSync } from './startDebouncedSync';
import type { Unsubscribe } from './unsubscribe';

/** Sends a new timeline at launch, when the widget location changes, and on a later open at most once an hour. */
export function startWidgetSync(runtime: AppRuntime): Unsubscribe {
  const { clock, widgetService } = runtime.dependencies;
  return startDebouncedSync(runtime.stores, {
    readInput() {
      const planning = readPlanningState(runtime, 'widgetSpotId');
      if (planning.status === 'unresolved') return null;
      return {
        planningInput: planning.status === 'ready' ? planning.input : null,
        hourIndex: Math.floor(clock.getNowMs() / HOUR_MS),
      };
    },
    applyInput: ({ planningInput }) =>
      widgetService.updateTimeline(buildWidgetTimeline(planningInput, clock.getNowMs())),
  });
}
