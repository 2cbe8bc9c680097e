import { liveSessionSchema } from '@/domain/live-session/liveSession';
import { widgetTimelineSchema } from '@/domain/widgets/widgetTimeline';

import { defineStoredValue } from './storedValue';

export const storedLiveSession = defineStoredValue('live-session/v1', liveSessionSchema);
/** Read by the Android widget's headless task, which runs without the app's stores. */
export const storedWidgetTimeline = defineStoredValue('widget-timeline/v1', widgetTimelineSchema);
