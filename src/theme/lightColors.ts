import type { LightPhase } from '@/domain/solar';

export const LIGHT_PHASE_COLORS: Record<LightPhase, string> = {
  day: '#9CCDF2',
  golden: '#FFB454',
  blue: '#5C88FA',
  nautical: '#3A49A6',
  astronomical: '#283075',
  night: '#161A3D',
};

export const SUN_COLORS = {
  sunrise: '#F2B632',
  sunset: '#F4603E',
  disc: '#FFF3D6',
  glow: '#FFD9A0',
};
