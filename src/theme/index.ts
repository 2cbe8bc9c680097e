export { createThemedStyles } from './createThemedStyles';
export { LIGHT_PHASE_COLORS, SUN_COLORS } from './lightColors';
export { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from './metrics';
export type { ColorName, Palette } from './palettes';
export { type ColorScheme, type Theme, ThemeProvider, useTheme } from './ThemeProvider';
export { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from './typography';
