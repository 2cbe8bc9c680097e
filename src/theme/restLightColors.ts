import type { RestLightStage } from '@/domain/rest-light/restLightState';

/** The screen tint that illustrates each stage, in both themes. */
export const REST_LIGHT_COLORS: Record<RestLightStage, string> = {
  'before-sunset': '#CFE6F7',
  'night-shift': '#FFD27D',
  warmer: '#E9772E',
};
