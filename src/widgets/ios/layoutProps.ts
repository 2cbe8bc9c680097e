import type { LiveActivityContent } from '@/domain/live-session/describeLiveSession';
import type { WidgetContent } from '@/domain/widgets/widgetTimeline';
import { DARK_PALETTE } from '@/theme/palettes';

import { getTodayUrl } from '../getTodayUrl';
import { getWidgetScene, type WidgetScene } from '../widgetScene';

/** A layout cannot import values, so its colours are props. */
const LAYOUT_COLORS = {
  background: DARK_PALETTE.ground,
  text: DARK_PALETTE.onSky,
  secondaryText: DARK_PALETTE.onSkySecondary,
  accent: DARK_PALETTE.primary,
};

export interface WidgetProps {
  content: WidgetContent;
  scene: WidgetScene;
  colors: typeof LAYOUT_COLORS;
  url: string;
}

export interface ActivityProps {
  content: LiveActivityContent;
  colors: typeof LAYOUT_COLORS;
}

export function toWidgetProps(content: WidgetContent, spotId: string | null): WidgetProps {
  return {
    content,
    scene: getWidgetScene(content.sunAltitudeDeg),
    colors: LAYOUT_COLORS,
    url: getTodayUrl(spotId),
  };
}

export function toActivityProps(content: LiveActivityContent): ActivityProps {
  return { content, colors: LAYOUT_COLORS };
}
