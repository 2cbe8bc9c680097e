import type { WidgetTimeline } from '@/domain/widgets/widgetTimeline';

export interface WidgetService {
  platform: 'ios' | 'android';
  /** Hands `timeline` to the system, which then shows it without the app. */
  updateTimeline(timeline: WidgetTimeline): Promise<void>;
  /** Opens the launcher's dialog for adding the widget. Resolves to false where there is no such dialog. */
  requestPinning(): Promise<boolean>;
}
