import range from 'lodash/range';
import { memo, type ReactElement, useId, useState } from 'react';
import { Defs, Ellipse, G, Path, Pattern, Rect } from 'react-native-svg';

import type { Size } from '@/domain/charts/geometry';
import { DEFAULT_ZOOM, type MapCamera, projectToScreen } from '@/domain/map/mapCamera';
import type { BaseMapColors } from '@/theme/mapColors';

interface StandInTilesProps extends Size {
  camera: MapCamera;
  colors: BaseMapColors;
}

const BLOCK_SIZE = 32;
const DISTRICT_SIZE = 4 * BLOCK_SIZE;
const STREETS = range(BLOCK_SIZE / 2, DISTRICT_SIZE, BLOCK_SIZE)
  .map((offset) => `M${offset} 0V${DISTRICT_SIZE}M0 ${offset}H${DISTRICT_SIZE}`)
  .join('');
const AVENUES = `M48 0V${DISTRICT_SIZE}M0 80H${DISTRICT_SIZE}`;
const LANDSCAPE_SIZE = 900;
const RIVER =
  'M0 560C110 560 150 592 270 586S470 586 540 556S660 490 750 500S830 560 900 560V700C800 700 760 650 660 670S480 740 330 730S120 700 0 700Z';
/** The drawing returns to its original scale after this many zoom levels. */
const ZOOM_PERIOD = 2;

/** A fictional, endlessly repeating town around the first camera position. The origin is the centre of the view. */
export const StandInTiles = memo(function StandInTiles({
  camera,
  colors,
  width,
  height,
}: StandInTilesProps): ReactElement {
  const id = useId();
  const [anchor] = useState(camera.center);
  const { x, y } = projectToScreen(camera, anchor);
  const zoomOffset = camera.zoom - DEFAULT_ZOOM;
  const scale = 2 ** (zoomOffset - ZOOM_PERIOD * Math.round(zoomOffset / ZOOM_PERIOD));
  const transform = `translate(${x} ${y}) scale(${scale})`;
  const bounds = { x: -width / 2, y: -height / 2, width, height };

  return (
    <G>
      <Defs>
        <Pattern
          id={`${id}streets`}
          width={DISTRICT_SIZE}
          height={DISTRICT_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`${transform} rotate(-17)`}
        >
          <Path d={STREETS} stroke={colors.road} strokeWidth={1.3} />
          <Path d={AVENUES} stroke={colors.road} strokeWidth={3.5} />
        </Pattern>
        <Pattern
          id={`${id}landscape`}
          width={LANDSCAPE_SIZE}
          height={LANDSCAPE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`${transform} translate(${-LANDSCAPE_SIZE / 2} ${-LANDSCAPE_SIZE / 2})`}
        >
          <Ellipse cx={345} cy={356} rx={52} ry={30} fill={colors.park} />
          <Ellipse cx={570} cy={190} rx={74} ry={46} fill={colors.park} />
          <Ellipse cx={130} cy={810} rx={90} ry={50} fill={colors.park} />
          <Path d={RIVER} fill={colors.water} />
        </Pattern>
      </Defs>
      <Rect {...bounds} fill={`url(#${id}streets)`} />
      <Rect {...bounds} fill={`url(#${id}landscape)`} />
    </G>
  );
});
