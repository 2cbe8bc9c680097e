import type { FlexWidgetStyle, HexColor, TextWidgetStyle } from 'react-native-android-widget';

import { RADII, SPACING } from '@/theme/metrics';
import { DARK_PALETTE } from '@/theme/palettes';
import { FONT_FAMILIES } from '@/theme/typography';

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
const GROUND_COLOR = DARK_PALETTE.ground as HexColor;
const TEXT_COLOR = DARK_PALETTE.onSky as HexColor;
const SECONDARY_TEXT_COLOR = DARK_PALETTE.onSkySecondary as HexColor;

/** A `fontFamily` is the name of a font file that the config plugin copies into the Android assets. */
export const WIDGET_STYLES = {
  frame: { ...FILL_PARENT, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: GROUND_COLOR },
  scene: FILL_PARENT,
  texts: {
    ...FILL_PARENT,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  header: { width: 'match_parent' },
  titleRow: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  locationCell: { flex: 1, width: 0, alignItems: 'flex-end', paddingLeft: SPACING.md },
  columns: { width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' },
  title: { color: TEXT_COLOR, fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
  location: { color: TEXT_COLOR, fontFamily: FONT_FAMILIES.medium, fontSize: 12 },
  headline: { color: TEXT_COLOR, fontFamily: FONT_FAMILIES.extraBold, fontSize: 24 },
  columnLabel: { color: SECONDARY_TEXT_COLOR, fontFamily: FONT_FAMILIES.medium, fontSize: 11 },
  columnValue: { color: TEXT_COLOR, fontFamily: FONT_FAMILIES.bold, fontSize: 13 },
} as const satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
