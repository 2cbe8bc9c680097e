import type { ReactElement } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import type { Point } from '@/domain/charts/geometry';
import { TEXT_VARIANTS } from '@/theme';

interface ChartLabelProps extends Point {
  text: string;
  color: string;
  textAnchor?: TextAnchor;
}

/** Half the height of a capital letter. The platforms disagree on `alignmentBaseline`, so it is not used. */
const BASELINE_OFFSET = 4;

/** SVG text that is centred vertically on `y`. */
export function ChartLabel({ x, y, text, color, textAnchor = 'middle' }: ChartLabelProps): ReactElement {
  const { fontFamily, fontSize } = TEXT_VARIANTS.micro;
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      fill={color}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor={textAnchor}
    >
      {text}
    </SvgText>
  );
}
