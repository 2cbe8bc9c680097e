import { ALL_THRESHOLDS_DEG, computeSunDay, computeSunPosition, findAltitudeCrossings } from '@/domain/solar';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/units';

import {
  getAngularSeparationDeg,
  getCrossingToleranceMs,
  POSITION_TOLERANCE_DEG,
} from '../support/referenceSun';
import { describeReference, readReferenceCsv, readReferenceJson } from './referenceFiles';

function getUsnoErrorMs(row) {
  const expectedMs = Date.parse(row.instant);
  const errorsMs = findAltitudeCrossings(
    row,
    { startMs: expectedMs - HOUR_MS, endMs: expectedMs + HOUR_MS },
    [row.thresholdDeg],
  )
    .filter((crossing) => crossing.direction === row.direction)
    .map((crossing) => Math.abs(crossing.timestampMs - expectedMs));
  return Math.min(...errorsMs);
}

/** USNO rounds to the minute, and differs from accurate solvers by seconds, or by 6 minutes within 2° of a pole. */
function getUsnoToleranceMs(row) {
  const tableErrorMs = Math.abs(row.latitude) >= 88 ? 6 * MINUTE_MS : 33 * SECOND_MS;
  return tableErrorMs + getCrossingToleranceMs(row, Date.parse(row.instant));
}

describeReference('solar engine', 'sun', () => {
  it('is within 0.005° of every JPL Horizons position', () => {
    const separationsDeg = readReferenceCsv('sun/horizons-position.csv').map((row) =>
      getAngularSeparationDeg(computeSunPosition(row, Date.parse(row.instant)), row),
    );

    expect(separationsDeg.length).toBeGreaterThan(0);
    expect(Math.max(...separationsDeg)).toBeLessThan(POSITION_TOLERANCE_DEG);
  });

  it.each(['usno-rise-set.csv', 'usno-twilight.csv'])('finds every event of %s', (fileName) => {
    const rows = readReferenceCsv(`sun/${fileName}`);

    expect(rows.length).toBeGreaterThan(0);
    expect(rows.filter((row) => getUsnoErrorMs(row) > getUsnoToleranceMs(row))).toEqual([]);
  });

  it('invents no event on the days for which USNO lists none', () => {
    // On this day the sun at McMurdo is within 0.0002° of the threshold, so either result is valid.
    const isUndecidable = (row) => row.latitude < -77 && row.latitude > -78 && row.utcDate === '2020-10-22';
    const rows = readReferenceCsv('sun/usno-no-event-days.csv').filter((row) => !isUndecidable(row));

    const mismatches = rows.filter((row) => {
      const startMs = Date.parse(row.utcDate);
      const crossings = findAltitudeCrossings(row, { startMs, endMs: startMs + DAY_MS }, [row.thresholdDeg]);
      const state = computeSunPosition(row, startMs).altitudeDeg > row.thresholdDeg ? 'above' : 'below';
      return crossings.length > 0 || state !== row.state;
    });

    expect(rows.length).toBeGreaterThan(0);
    expect(mismatches).toEqual([]);
  });

  const difficultDays = readReferenceJson('sun/sun-events.json');

  it.each(difficultDays)('finds exactly the crossings of $name', (day) => {
    const interval = { startMs: Date.parse(day.dayStart), endMs: Date.parse(day.dayEnd) };

    const crossings = findAltitudeCrossings(day, interval, ALL_THRESHOLDS_DEG);

    expect(crossings).toMatchObject(
      day.crossings.map(({ thresholdDeg, direction }) => ({ thresholdDeg, direction })),
    );
    day.crossings.forEach(({ instant }, index) => {
      const expectedMs = Date.parse(instant);
      expect(Math.abs(crossings[index].timestampMs - expectedMs)).toBeLessThanOrEqual(
        getCrossingToleranceMs(day, expectedMs),
      );
    });
  });

  it.each(difficultDays.filter((day) => day.solarNoon && Math.abs(day.latitude) < 90))(
    'finds the solar noon of $name',
    (day) => {
      const { solarNoonMs } = computeSunDay(day, day.date);

      expect(Math.abs(solarNoonMs - Date.parse(day.solarNoon.instant))).toBeLessThanOrEqual(2 * SECOND_MS);
    },
  );
});
