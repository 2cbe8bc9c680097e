import uniqBy from 'lodash/uniqBy';
import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getArtworkColors } from '@/theme/artworkColors';

import { CANVAS_HEIGHT, CANVAS_WIDTH, type Gradient, type Scene } from './scene';

const DASH_PATTERN = [1.6, 2];

/** Draws the terrain of a scene over its sky. It fills its parent. */
export function SceneLayers({ sky, layers }: Pick<Scene, 'sky' | 'layers'>): ReactElement {
  const id = useId();
  const colors = getArtworkColors(sky);
  const paths = layers.flat();
  const getGradientId = (gradient: Gradient): string => `${id}${gradient.join('-')}`;
  const gradients = uniqBy(
    paths.map(({ paint }) => paint).filter((paint) => typeof paint !== 'string'),
    getGradientId,
  );

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
      <Defs>
        {gradients.map((gradient) => {
          // A clear stop takes the colour of the other stop, so that the fade does not pass through grey.
          const opaqueColor = gradient[0] === 'clear' ? gradient[1] : gradient[0];
          return (
            <LinearGradient
              key={getGradientId(gradient)}
              id={getGradientId(gradient)}
              x1={0}
              y1={0}
              x2={0}
              y2={1}
            >
              {gradient.map((color, index) => (
                <Stop
                  key={index}
                  offset={index}
                  stopColor={colors[color === 'clear' ? opaqueColor : color]}
                  stopOpacity={color === 'clear' ? 0 : 1}
                />
              ))}
            </LinearGradient>
          );
        })}
      </Defs>
      {paths.map(({ pathData, paint, opacity, strokeWidth, isDashed, transform }, index) => {
        const svgPaint = typeof paint === 'string' ? colors[paint] : `url(#${getGradientId(paint)})`;
        return (
          <Path
            key={index}
            d={pathData}
            transform={transform}
            fill={strokeWidth ? 'none' : svgPaint}
            fillOpacity={opacity}
            stroke={strokeWidth ? svgPaint : 'none'}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
