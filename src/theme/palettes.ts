/** Colours of content that is drawn over the sky or a photo, which are the same in both themes. */
const SKY_CONTENT_COLORS = {
  onSky: '#FFFFFF',
  onSkySecondary: '#D9D6E8',
  /** Pills and buttons over the sky. */
  skyOverlay: 'rgba(18, 14, 44, 0.5)',
  /** Ring tracks and icon discs over the ground. */
  skyTrack: 'rgba(255, 255, 255, 0.16)',
  skyAccent: '#FFD27D',
  ground: '#191436',
};

export const LIGHT_PALETTE = {
  background: '#F8F4EE',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EBE2',
  outline: '#E7DFD3',
  controlOutline: '#B5ADA6',
  text: '#1D1A2B',
  textSecondary: '#635D72',
  primary: '#A8430A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FDEBD6',
  blue: '#2B53C0',
  blueContainer: '#E4EBFD',
  success: '#1C7048',
  successContainer: '#E0F3E8',
  error: '#B3261E',
  errorContainer: '#FBE7E4',
  ...SKY_CONTENT_COLORS,
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0D1020',
  surface: '#181C31',
  surfaceVariant: '#242944',
  outline: '#2E3454',
  controlOutline: '#596089',
  text: '#F5F2EC',
  textSecondary: '#A6ABC6',
  primary: '#FFB454',
  onPrimary: '#261500',
  primaryContainer: '#3A2E22',
  blue: '#8FB2FF',
  blueContainer: '#1E2A52',
  success: '#6FD6A0',
  successContainer: '#17332E',
  error: '#FF9A8F',
  errorContainer: '#3D2029',
  ...SKY_CONTENT_COLORS,
};
