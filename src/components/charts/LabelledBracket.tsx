import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Box } from '@/domain/charts/geometry';

import { ChartLabel } from './ChartLabel';

interface LabelledBracketProps {
  box: Box;
  /** The edge of `box` that the bracket spans. It opens towards the text. */
  side: 'left' | 'right';
  text: string;
  textY: number;
  color: string;
}

const ARM_LENGTH = 4;
const TEXT_OFFSET = 7;
const STROKE_WIDTH = 1.25;

export function LabelledBracket({ box, side, text, textY, color }: LabelledBracketProps): ReactElement {
  const x = box[side];
  const direction = side === 'left' ? 1 : -1;
  const armX = x + direction * ARM_LENGTH;
  return (
    <G>
      <Path
        d={`M ${armX} ${box.top} H ${x} V ${box.bottom - STROKE_WIDTH} H ${armX}`}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
      />
      <ChartLabel
        x={x + direction * TEXT_OFFSET}
        y={textY}
        text={text}
        color={color}
        textAnchor={side === 'left' ? 'start' : 'end'}
      />
    </G>
  );
}
