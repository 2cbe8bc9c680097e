import * as fc from 'fast-check';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { LISBON, LONDON, NORTH_POLE, QUITO, TROMSO } from '../../../../dev/sample-data/locations';
import {
  coordinatesArbitrary,
  PROPERTY_SEED,
  timestampArbitrary,
} from '../../../../test/support/arbitraries';
import { createChartTimeline } from '../../../../test/support/createChartTimeline';
import { addTimeZone } from '../../location/location';
import { interpolateNumber } from '../../math/interpolation';
import { DAY_MS, HOUR_MS, roundToMinute } from '../../time/units';
import { layOutAltitudePlot } from '../altitudePlot';
import { createAltitudeView } from '../altitudeView';
import { startsAtCurrentMinute } from '../chartTimeline';
import { type Box, createCenteredBox, getTimeFraction, type Point } from '../geometry';
import { layOutIntensityPlot } from '../intensityPlot';
import { sampleLight } from '../intensityView';
import { estimateLabelSize } from '../labelSize';
import { layOutTimeAxis } from '../timeAxis';

/** The widths of the plot on 320 pt and 430 pt screens. */
const MIN_PLOT_WIDTH = 216;
const MAX_PLOT_WIDTH = 326;
const PLOT_HEIGHT = 262;
const NARROW_PLOT_SIZE = { width: MIN_PLOT_WIDTH, height: PLOT_HEIGHT };
const CURVE_STROKE_SIZE = { width: 4.5, height: 4.5 };
const ROUNDING_TOLERANCE = 1e-6;

const ridgeDegArbitrary = fc.option(fc.integer({ min: 0, max: 45 }), { freq: 2 });
const chartArbitrary = fc.record({
  coordinates: coordinatesArbitrary,
  nowMs: timestampArbitrary.map(roundToMinute),
  altitudeRange: fc.constantFrom('full-day', 'dawn', 'dusk'),
  ridgeAngles: fc.record({ eastRidgeDeg: ridgeDegArbitrary, westRidgeDeg: ridgeDegArbitrary }),
  width: fc.integer({ min: MIN_PLOT_WIDTH, max: MAX_PLOT_WIDTH }),
  uses24HourClock: fc.boolean(),
});

function layOutCharts({ coordinates, nowMs, altitudeRange, ridgeAngles, width, uses24HourClock }) {
  const spot = { ...addTimeZone(coordinates), ...ridgeAngles };
  const timeline = createChartTimeline(spot, new Date(nowMs).toISOString());
  const { interval, eventTimesMs } = createAltitudeView(timeline, altitudeRange, spot, null);
  const clockFormat = { timeZone: spot.timeZone, uses24HourClock };
  const startsNow = startsAtCurrentMinute(timeline, interval);
  const timeLabels = layOutTimeAxis({ interval, clockFormat, startsNow, eventTimesMs }, width).map(
    ({ text, labelX }) => ({
      text,
      box: createCenteredBox({ x: labelX, y: 10 }, estimateLabelSize(text)),
    }),
  );
  return {
    'altitude plot': layOutAltitudePlot(spot, interval, { width, height: PLOT_HEIGHT }, spot),
    'intensity plot': layOutIntensityPlot(sampleLight(spot, null, interval), interval, {
      width,
      height: 142,
    }),
    'time axis': { width, height: 20, labels: timeLabels },
  };
}

/** Every property uses the same seed, so they can share the layouts. */
const getCachedCharts = memoize(layOutCharts, (chart) => JSON.stringify(chart));

function assertForAllCharts(checkCharts: (charts: ReturnType<typeof layOutCharts>) => void) {
  fc.assert(
    fc.property(chartArbitrary, (chart) => checkCharts(getCachedCharts(chart))),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
}

function intersects(first: Box, second: Box) {
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const overlapHeight = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlapWidth > ROUNDING_TOLERANCE && overlapHeight > ROUNDING_TOLERANCE;
}

/** Returns squares of the stroke's width at short distances along `curve`. */
function listStrokeBoxes(curve: Point[]) {
  return curve.slice(1).flatMap((end, index) =>
    [0, 0.5, 1].map((fraction) => {
      const x = interpolateNumber(curve[index].x, end.x, fraction);
      const y = interpolateNumber(curve[index].y, end.y, fraction);
      return createCenteredBox({ x, y }, CURVE_STROKE_SIZE);
    }),
  );
}

function getDayInterval(startMs: number) {
  return { startMs, endMs: startMs + DAY_MS };
}

describe('for any location, time, range, ridge, width and clock format', () => {
  it.each(['altitude plot', 'intensity plot'])('no label of the %s touches the curve', (partName) => {
    assertForAllCharts(({ [partName]: { curve, labels } }) => {
      const strokeBoxes = listStrokeBoxes(curve);

      expect(labels.filter(({ box }) => strokeBoxes.some((strokeBox) => intersects(box, strokeBox)))).toEqual(
        [],
      );
    });
  });

  it.each(['altitude plot', 'intensity plot', 'time axis'])('no labels of the %s overlap', (partName) => {
    assertForAllCharts(({ [partName]: { labels } }) => {
      expect(
        labels.filter((label) => labels.some((other) => other !== label && intersects(label.box, other.box))),
      ).toEqual([]);
    });
  });

  it.each(['altitude plot', 'intensity plot', 'time axis'])('every label is inside the %s', (partName) => {
    assertForAllCharts(({ [partName]: { labels, width, height } }) => {
      const margins = labels.flatMap(({ box }) => [
        box.left,
        box.top,
        width - box.right,
        height - box.bottom,
      ]);

      expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING_TOLERANCE);
    });
  });

  it('the time axis has at least two labels', () => {
    assertForAllCharts((charts) => {
      expect(charts['time axis'].labels.length).toBeGreaterThanOrEqual(2);
    });
  });

  it.each(['altitude plot', 'intensity plot'])(
    'the curve spans the width of the %s and stays inside it',
    (partName) => {
      assertForAllCharts(({ [partName]: { curve, width, height } }) => {
        expect([curve[0].x, curve.at(-1).x]).toEqual([0, width]);
        expect(curve.filter(({ y }) => !(y > 0 && y < height))).toEqual([]);
      });
    },
  );
});

describe('layOutAltitudePlot', () => {
  const ALL_PHASES = ['day', 'golden', 'blue', 'nautical', 'astronomical', 'night'];

  it.each([
    ['the equator', QUITO, '2027-03-20', ALL_PHASES],
    ['London', LONDON, '2027-06-21', ['day', 'golden', 'blue', 'nautical', 'astronomical']],
    ['Tromsø in summer', TROMSO, '2027-06-21', ['day', 'golden']],
    ['Tromsø in winter', TROMSO, '2027-12-21', ['golden', 'blue', 'nautical', 'astronomical', 'night']],
    ['the pole in summer', NORTH_POLE, '2027-06-21', ['day']],
    ['the pole in winter', NORTH_POLE, '2027-12-21', ['night']],
  ])(
    'labels every band that the sun enters, at any hour on a 320 pt screen: %s',
    (_, location, isoDate, expectedPhases) => {
      for (const hour of range(0, 24, 0.5)) {
        const interval = getDayInterval(Date.parse(isoDate) + hour * HOUR_MS);

        const { labels } = layOutAltitudePlot(location, interval, NARROW_PLOT_SIZE, null);

        expect(labels.map((label) => label.kind)).toEqual(
          expect.arrayContaining([...expectedPhases, 'horizon', 'civil']),
        );
      }
    },
  );

  it('scales altitude by asinh((altitude + 4) / 7)', () => {
    const { axis } = layOutAltitudePlot(LISBON, getDayInterval(0), NARROW_PLOT_SIZE, null);

    const heightRatio = (axis.getY(-4) - axis.getY(30)) / (axis.getY(-6) - axis.getY(-4));

    expect(heightRatio).toBeCloseTo(Math.asinh(34 / 7) / Math.asinh(2 / 7));
  });

  it('leaves out the darkest bands under the midnight sun', () => {
    const { bands } = layOutAltitudePlot(
      TROMSO,
      getDayInterval(Date.parse('2027-06-21')),
      NARROW_PLOT_SIZE,
      null,
    );

    expect(bands.map((band) => band.phase)).not.toContain('astronomical');
  });

  it('puts the summit of a 10° western ridge where the sun meets it', () => {
    const spot = { latitude: 46.59, longitude: 7.91, eastRidgeDeg: null, westRidgeDeg: 10 };
    const interval = getDayInterval(Date.parse('2027-10-15'));
    const expectedX = getTimeFraction(interval, Date.parse('2027-10-15T17:36+02:00')) * MIN_PLOT_WIDTH;

    const { ridges, axis } = layOutAltitudePlot(spot, interval, NARROW_PLOT_SIZE, spot);

    expect(ridges).toHaveLength(1);
    expect(Math.hypot(ridges[0].summit.x - expectedX, ridges[0].summit.y - axis.getY(10))).toBeLessThan(1);
  });

  it('draws no ridge of 0°', () => {
    const ridgeAngles = { eastRidgeDeg: 0, westRidgeDeg: 0 };

    expect(layOutAltitudePlot(LISBON, getDayInterval(0), NARROW_PLOT_SIZE, ridgeAngles).ridges).toEqual([]);
  });
});

describe('layOutIntensityPlot', () => {
  const interval = getDayInterval(Date.parse('2027-10-12'));
  const size = { width: 286, height: 142 };
  const { axis } = layOutIntensityPlot(sampleLight(LISBON, null, interval), interval, size);

  it('gives equal ratios of illuminance equal heights', () => {
    expect(axis.getY(0.01) - axis.getY(1)).toBeCloseTo(axis.getY(100) - axis.getY(10_000));
  });

  it('has a tick at every power of 100 over a full day', () => {
    expect(axis.ticks.map((tick) => tick.text)).toEqual(['0.01', '1', '100', '10k']);
  });

  it('has ticks between the powers of 10 in steady light', () => {
    const startMs = Date.parse('2027-10-12T12:00+01:00');
    const midday = { startMs, endMs: startMs + 2 * HOUR_MS };

    const plot = layOutIntensityPlot(sampleLight(LISBON, null, midday), midday, size);

    expect(plot.axis.ticks.map((tick) => tick.text)).toEqual(['10k', '20k', '50k']);
  });
});
