import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getRidgeColor, type SkyColors } from '@/theme/skyColors';

/** Farthest first, in a 400 × 50 box. `groundShare` is how far the colour has darkened towards the ground. */
const RIDGES = [
  { crest: 'M0 4C50 5 90 19 160 20S300 8 400 9', groundShare: 0.2 },
  { crest: 'M0 27C60 27 110 17 180 21S300 13 400 22', groundShare: 0.62 },
  { crest: 'M0 37C70 32 130 29 200 35S330 43 400 36', groundShare: 1 },
];

interface RidgesProps {
  skyColors: SkyColors;
  height: number;
}

export function Ridges({ skyColors, height }: RidgesProps): ReactElement {
  return (
    <Svg width="100%" height={height} viewBox="0 0 400 50" preserveAspectRatio="none">
      {RIDGES.map(({ crest, groundShare }) => (
        <Path
          key={crest}
          d={`${crest}V${groundShare === 1 ? 50 : 46}H0Z`}
          fill={getRidgeColor(skyColors, groundShare)}
        />
      ))}
    </Svg>
  );
}
