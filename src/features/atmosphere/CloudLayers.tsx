import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { WeatherSample } from '@/domain/weather/forecast';

interface CloudLayersProps {
  weather: WeatherSample;
  color: string;
}

const HEIGHT = 56;

/** Highest first. A cloud's `centerX` and `fullWidth` are percentages of the sky's width, the latter at 100% cover. */
const LAYERS = [
  {
    field: 'cloudHighPercent',
    thickness: 3,
    clouds: [
      { centerX: 14, y: 8, fullWidth: 34 },
      { centerX: 62, y: 6, fullWidth: 44 },
      { centerX: 80, y: 0, fullWidth: 50 },
    ],
  },
  {
    field: 'cloudMidPercent',
    thickness: 7,
    clouds: [
      { centerX: 23, y: 17, fullWidth: 46 },
      { centerX: 84, y: 16, fullWidth: 50 },
    ],
  },
  {
    field: 'cloudLowPercent',
    thickness: 11,
    clouds: [
      { centerX: 8, y: 31, fullWidth: 44 },
      { centerX: 56, y: 39, fullWidth: 58 },
      { centerX: 93, y: 30, fullWidth: 42 },
    ],
  },
] as const;

/** Draws the three cloud layers of the forecast, each wider with its cover. */
export function CloudLayers({ weather, color }: CloudLayersProps): ReactElement {
  return (
    <Svg width="100%" height={HEIGHT}>
      {LAYERS.flatMap(({ field, thickness, clouds }) =>
        clouds.map(({ centerX, y, fullWidth }) => {
          // The square root keeps a light cover visible.
          const width = fullWidth * Math.sqrt((weather[field] ?? 0) / 100);
          return (
            <Rect
              key={`${field}${centerX}`}
              x={`${centerX - width / 2}%`}
              y={y}
              width={`${width}%`}
              height={thickness}
              rx={thickness / 2}
              fill={color}
              opacity={0.42}
            />
          );
        }),
      )}
    </Svg>
  );
}
