import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { storedWidgetTimeline } from '@/data/storage/backgroundValues';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';
import { renderSunWidget } from '@/widgets/android/renderSunWidget';

import type { Clock } from '../clock/Clock';

/** Registers the headless task that draws a widget when it is added or resized, and every 30 minutes. */
export function registerWidgetTask(keyValueStore: KeyValueStore, clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const timeline = await storedWidgetTimeline.readValue(keyValueStore);
    const nowMs = clock.getNowMs();
    renderWidget(renderSunWidget(timeline ?? buildWidgetTimeline(null, nowMs), nowMs, widgetInfo));
  });
}
