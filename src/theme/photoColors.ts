/** From the top of a tile's caption area to its bottom. The middle stop keeps white text legible on a white photo. */
export const CAPTION_SCRIM_COLORS = [
  'rgba(18, 14, 44, 0)',
  'rgba(18, 14, 44, 0.6)',
  'rgba(18, 14, 44, 0.72)',
] as const;
