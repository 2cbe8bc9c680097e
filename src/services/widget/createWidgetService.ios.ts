import { createWidget } from 'expo-widgets';

import { toWidgetProps } from '@/widgets/ios/layoutProps';
import { SunWidgetLayout } from '@/widgets/ios/SunWidgetLayout';
import { SUN_WIDGET_NAME } from '@/widgets/nativeNames';

import type { WidgetService } from './WidgetService';

export function createWidgetService(): WidgetService {
  const widget = createWidget(SUN_WIDGET_NAME, SunWidgetLayout);
  return {
    platform: 'ios',
    async updateTimeline({ spotId, entries }) {
      widget.updateTimeline(
        entries.map(({ startMs, content }) => ({
          date: new Date(startMs),
          props: toWidgetProps(content, spotId),
        })),
      );
    },
    requestPinning: async () => false,
  };
}
