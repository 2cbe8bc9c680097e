import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { LIGHT_SOURCE_LABELS, type LightSource } from '../light-intensity/lightEstimate';
import { interpolateNumber } from '../math/interpolation';
import type { TimeInterval } from '../solar';
import {
  type Box,
  getFreeCorner,
  getTimeFraction,
  listPointRuns,
  type Plot,
  type Point,
  type Size,
} from './geometry';
import type { LightSample } from './intensityView';
import { type LabelRequest, type PlacedLabel, placeLabels } from './labelPlacement';
import { LABEL_HEIGHT } from './labelSize';
import type { ValueAxis } from './valueAxis';

export interface LightPoint extends Point {
  source: LightSource;
}

interface IntensityPlot extends Plot {
  curve: LightPoint[];
  axis: ValueAxis;
  labels: PlacedLabel<LightSource>[];
}

const TOP_PADDING = 12;
const BOTTOM_PADDING = 10;
/** With a smaller span, steady light would look like a large change. */
const MIN_DECADE_COUNT = 1;
/** The axis reaches at least 0.1 lux, so that night is drawn near its bottom. */
const MIN_TOP_EXPONENT = -1;
const MIN_TICK_SPACING = 24;
/** An axis of fewer decades also has ticks at 2 and 5 times each power of 10. */
const MINOR_TICK_DECADE_LIMIT = 2;
/** 0.001 lux to 100,000 lux. */
const TICK_EXPONENTS = range(-3, 6);

const LIGHT_SOURCES: readonly LightSource[] = ['sunlight', 'twilight', 'night'];
const LABEL_MARGIN = 2;
const LABEL_HEIGHT_FRACTION = 0.4;
const CORNER_BUTTON_SIZE = { width: 150, height: 38 };

function formatLuxTick(mantissa: number, exponent: number): string {
  if (exponent >= 3) return `${mantissa * 10 ** (exponent - 3)}k`;
  return (mantissa * 10 ** exponent).toFixed(Math.max(0, -exponent));
}

/** Returns a logarithmic axis that spans `luxValues`, with as many round ticks as its height allows. */
function createLuxAxis(luxValues: readonly number[], height: number): ValueAxis {
  const topExponent = Math.max(MIN_TOP_EXPONENT, Math.log10(Math.max(...luxValues)));
  const bottomExponent = Math.min(topExponent - MIN_DECADE_COUNT, Math.log10(Math.min(...luxValues)));
  const getY = (lux: number): number => {
    const fraction = (topExponent - Math.log10(lux)) / (topExponent - bottomExponent);
    return interpolateNumber(TOP_PADDING, height - BOTTOM_PADDING, fraction);
  };

  const decadeHeight = getY(1) - getY(10);
  const mantissas = topExponent - bottomExponent < MINOR_TICK_DECADE_LIMIT ? [1, 2, 5] : [1];
  const ticks = TICK_EXPONENTS.filter((exponent) => decadeHeight >= MIN_TICK_SPACING || exponent % 2 === 0)
    .flatMap((exponent) =>
      mantissas.map((mantissa) => ({
        text: formatLuxTick(mantissa, exponent),
        y: getY(mantissa * 10 ** exponent),
      })),
    )
    .filter(({ y }) => y >= LABEL_HEIGHT / 2 && y <= height - LABEL_HEIGHT / 2);
  return { getY, ticks };
}

/** Requests one label for each source, in the widest part of the plot that has that source. */
function listLabelRequests(curve: readonly LightPoint[], height: number): LabelRequest<LightSource>[] {
  return LIGHT_SOURCES.flatMap((source) => {
    const runs = listPointRuns(curve, (point) => point.source === source);
    const run = maxBy(runs, ({ left, right }) => right - left);
    if (!run) return [];
    return {
      kind: source,
      text: LIGHT_SOURCE_LABELS[source],
      region: { left: run.left + LABEL_MARGIN, right: run.right - LABEL_MARGIN, top: 0, bottom: height },
      anchorXs: [(run.left + run.right) / 2],
      anchorY: height * LABEL_HEIGHT_FRACTION,
    };
  });
}

/** Returns the area that a button covers while the cursor is later than the chart's interval. */
function getCornerButtonBox(plot: Plot): Box {
  const top = getFreeCorner(plot, 'right') === 'top' ? 0 : plot.height - CORNER_BUTTON_SIZE.height;
  return {
    left: plot.width - CORNER_BUTTON_SIZE.width,
    right: plot.width,
    top,
    bottom: top + CORNER_BUTTON_SIZE.height,
  };
}

/** Returns the geometry of everything that the intensity chart draws inside its axes. */
export function layOutIntensityPlot(
  samples: readonly LightSample[],
  interval: TimeInterval,
  size: Size,
): IntensityPlot {
  const axis = createLuxAxis(
    samples.map((sample) => sample.lux),
    size.height,
  );
  const curve = samples.map(({ timestampMs, lux, source }) => ({
    x: getTimeFraction(interval, timestampMs) * size.width,
    y: axis.getY(lux),
    source,
  }));
  const gridLines = axis.ticks.map(({ y }) => ({
    left: 0,
    right: size.width,
    top: y - LABEL_MARGIN,
    bottom: y + LABEL_MARGIN,
  }));
  const plot = { ...size, curve };
  const obstacles = [...gridLines, getCornerButtonBox(plot)];
  return { ...plot, axis, labels: placeLabels(listLabelRequests(curve, size.height), curve, obstacles) };
}
