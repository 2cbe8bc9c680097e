import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export const LIGHTHOUSE_WIDTH = 120;
const HEIGHT = 96;

const HEADLAND = 'M0 96C18 92 26 78 42 75H80C94 78 102 92 120 96Z';
const TOWER = 'M52 76L55.5 31H64.5L68 76Z';
const GALLERY = 'M52 28H68V31.5H52Z';
const LANTERN = 'M55 19H56.5V28H55ZM59.3 19H60.7V28H59.3ZM63.5 19H65V28H63.5Z';
const ROOF = 'M53.5 19.5L59.4 13V9H60.6V13L66.5 19.5Z';
const COTTAGE = 'M66 76V67L73 62.5L80 67V76Z';

export function Lighthouse(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={LIGHTHOUSE_WIDTH} height={HEIGHT}>
      {[HEADLAND, TOWER, GALLERY, LANTERN, ROOF, COTTAGE].map((outline) => (
        <Path key={outline} d={outline} fill={colors.ground} />
      ))}
    </Svg>
  );
}
