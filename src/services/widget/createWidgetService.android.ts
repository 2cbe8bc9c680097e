import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { storedWidgetTimeline } from '@/data/storage/backgroundValues';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import { renderSunWidget } from '@/widgets/android/renderSunWidget';
import { SUN_WIDGET_NAME } from '@/widgets/nativeNames';

import type { Clock } from '../clock/Clock';
import type { WidgetService } from './WidgetService';

export function createWidgetService(keyValueStore: KeyValueStore, clock: Clock): WidgetService {
  return {
    platform: 'android',
    async updateTimeline(timeline) {
      await storedWidgetTimeline.writeValue(keyValueStore, timeline);
      await requestWidgetUpdate({
        widgetName: SUN_WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSunWidget(timeline, clock.getNowMs(), widgetInfo),
      });
    },
    requestPinning: () => requestPinWidget({ widgetName: SUN_WIDGET_NAME }),
  };
}
