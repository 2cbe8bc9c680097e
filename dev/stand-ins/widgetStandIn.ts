import type { WidgetTimeline } from '@/domain/widgets/widgetTimeline';
import type { WidgetService } from '@/services/widget/WidgetService';

export interface WidgetStandIn extends WidgetService {
  /** The last timeline received. */
  timeline: WidgetTimeline | null;
  updateCount: number;
  /** False simulates an Android launcher without a dialog for adding widgets. */
  supportsPinning: boolean;
  pinRequestCount: number;
}

export function createWidgetStandIn(): WidgetStandIn {
  const standIn: WidgetStandIn = {
    platform: 'ios',
    timeline: null,
    updateCount: 0,
    supportsPinning: true,
    pinRequestCount: 0,

    async updateTimeline(timeline) {
      standIn.updateCount++;
      standIn.timeline = timeline;
    },
    async requestPinning() {
      standIn.pinRequestCount++;
      return standIn.supportsPinning;
    },
  };
  return standIn;
}
