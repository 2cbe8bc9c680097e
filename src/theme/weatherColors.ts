import type { ScoreLabel } from '@/domain/scoring/skyScore';
import type { UvCategory } from '@/domain/weather/uvIndex';

import { SKIES, type SkyColors } from './skyColors';

interface ScoreAppearance {
  skyColors: SkyColors;
  sunOpacity: number;
  cloudColor: string;
  ringColor: string;
  /** From the start of a score bar to its end. */
  barColors: readonly [string, string, ...string[]];
}

/** From grey to glowing. */
export const SCORE_APPEARANCES: Record<ScoreLabel, ScoreAppearance> = {
  Poor: {
    skyColors: ['#2C3145', '#4A5066', '#6F7386', '#A19DA5'],
    sunOpacity: 0.14,
    cloudColor: '#B9BBC9',
    ringColor: '#C5C8D9',
    barColors: ['#8A8FA8', '#8A8FA8'],
  },
  Fair: {
    skyColors: ['#2A2F5C', '#58507F', '#A97683', '#E6B48C'],
    sunOpacity: 0.7,
    cloudColor: '#E9C9C2',
    ringColor: '#EBCF9F',
    barColors: ['#8A8FA8', '#E3C48D'],
  },
  Good: {
    skyColors: SKIES.sunset,
    sunOpacity: 1,
    cloudColor: '#FFC9A0',
    ringColor: '#FFD27D',
    barColors: ['#FFD27D', '#FF8F45'],
  },
  Vivid: {
    skyColors: ['#35157A', '#96207F', '#FA4357', '#FFC247'],
    sunOpacity: 1,
    cloudColor: '#FFDD8A',
    ringColor: '#FFD27D',
    barColors: ['#FFB454', '#F4603E', '#D6338C'],
  },
};

/** The order of hues is the WHO's. */
export const UV_CATEGORY_COLORS: Record<UvCategory, string> = {
  Low: '#4DB882',
  Moderate: '#F2B632',
  High: '#FA8536',
  'Very high': '#E5484D',
  Extreme: '#A66BE8',
};
