import type { ColorName } from './palettes';

export const TONE_COLORS = {
  neutral: { container: 'surfaceVariant', content: 'textSecondary' },
  primary: { container: 'primaryContainer', content: 'primary' },
  blue: { container: 'blueContainer', content: 'blue' },
  success: { container: 'successContainer', content: 'success' },
  error: { container: 'errorContainer', content: 'error' },
  sky: { container: 'skyOverlay', content: 'onSky' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

/** A pair of container and content colours. */
export type Tone = keyof typeof TONE_COLORS;
