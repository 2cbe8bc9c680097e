import type { RingAccent } from '@/domain/light-times/heroRings';

/** The arcs of the Golden Hour rings, which lie on the dark ground in both themes. */
export const RING_COLORS: Record<RingAccent, string> = {
  gold: '#FFD27D',
  orange: '#FF9A4D',
  blue: '#8FB2FF',
};
