import type { ReactElement } from 'react';
import { OverlapWidget, SvgWidget, type WidgetInfo } from 'react-native-android-widget';

import { findWidgetContent, type WidgetContent, type WidgetTimeline } from '@/domain/widgets/widgetTimeline';

import { buildSceneSvg } from '../buildSceneSvg';
import { getTodayUrl } from '../getTodayUrl';
import { getWidgetScene } from '../widgetScene';
import { SunWidgetTexts } from './SunWidgetTexts';
import { WIDGET_STYLES } from './widgetStyles';

/** Used when the launcher has not reported a size. */
const DEFAULT_ASPECT_RATIO = 2;

/** The widget is drawn as one bitmap, so a screen reader needs all of its text in one label. */
function getAccessibilityLabel(content: WidgetContent): string {
  if (content.status !== 'ready') return `${content.title}. ${content.message}`;
  const { locationName, lightHeadline, dayColumns } = content;
  const columnTexts = dayColumns.map(({ label, value }) => `${label} ${value}`);
  return [locationName, `${lightHeadline.title} ${lightHeadline.clockText}`, ...columnTexts].join('. ');
}

/** Returns the Android widget for `nowMs`. It cannot tick and is up to 30 minutes old, so it has no countdown. */
export function renderSunWidget(
  timeline: WidgetTimeline,
  nowMs: number,
  { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): ReactElement {
  const content = findWidgetContent(timeline, nowMs);
  const aspectRatio = width > 0 && height > 0 ? width / height : DEFAULT_ASPECT_RATIO;
  return (
    <OverlapWidget
      accessibilityLabel={getAccessibilityLabel(content)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: getTodayUrl(timeline.spotId) }}
      style={WIDGET_STYLES.frame}
    >
      <SvgWidget
        svg={buildSceneSvg(getWidgetScene(content.sunAltitudeDeg), { size: 'medium', aspectRatio })}
        style={WIDGET_STYLES.scene}
      />
      <SunWidgetTexts content={content} />
    </OverlapWidget>
  );
}
