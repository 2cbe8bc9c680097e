import { LISBON, NORTH_POLE, SVALBARD } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { createForecast } from '../../../../test/support/weatherFixtures';
import { HOUR_MS, roundToMinute } from '../../time/units';
import {
  describePhaseTiming,
  findBestShootWindow,
  getPlannedWindowsStartMs,
  listShootWindows,
} from '../shootWindows';

// Golden hour is 18:27–19:19, blue hour 19:19–19:30, and night begins at 20:31.
const day = createLightDay(LISBON, '2027-10-12');
const parseLisbonTime = (isoTime) => Date.parse(`2027-10-12T${isoTime}:00+01:00`);

function listWindowsFrom(isoTime, getOverrides) {
  return listShootWindows(
    parseLisbonTime(isoTime),
    day.timeline,
    createForecast('2027-10-12T00:00:00+01:00', 24, getOverrides),
  );
}

describe('listShootWindows', () => {
  it('averages the golden and blue share of each hour with its sky score', () => {
    // The shares are 48, 15 and 0 minutes, and the sky scores 76.
    expect(listWindowsFrom('18:15').map(({ score }) => score)).toEqual([78, 51, 38]);
  });

  it('takes the sky score at the midpoint', () => {
    const [firstWindow] = listWindowsFrom('11:30', (hour) => ({ cloudLowPercent: hour === 12 ? 0 : 80 }));

    expect(firstWindow.score).toBe(40);
  });

  it('names golden or blue hour wherever a window overlaps it, else the longest phase', () => {
    expect(listWindowsFrom('18:15')).toMatchObject([
      {
        phase: 'golden',
        phasePeriod: { startMs: parseLisbonTime('18:27'), endMs: parseLisbonTime('19:19') },
      },
      { phase: 'blue', phasePeriod: { startMs: parseLisbonTime('19:19'), endMs: parseLisbonTime('19:30') } },
      { phase: 'night' },
    ]);
  });

  it('gives a window without cloud data no score', () => {
    const windows = listWindowsFrom('18:15', (hour) => (hour === 21 ? { cloudLowPercent: null } : {}));

    expect(windows.map(({ score }) => score)).toEqual([78, 51, null]);
  });
});

describe('describePhaseTiming', () => {
  it.each([
    ['18:15', 'from 18:27'],
    ['18:40', 'until 19:19'],
    ['12:00', null],
  ])('describes the window at %s as %s', (isoTime, expectedText) => {
    expect(describePhaseTiming(listWindowsFrom(isoTime)[0], day.clockFormat)).toBe(expectedText);
  });
});

describe('findBestShootWindow', () => {
  it('returns null when no window overlaps golden or blue hour', () => {
    expect(findBestShootWindow(listWindowsFrom('12:00'))).toBeNull();
  });

  it('prefers a window with golden hour to a higher score without it', () => {
    const windows = listWindowsFrom('15:30', (hour) => ({ cloudLowPercent: hour >= 18 ? 100 : 0 }));

    expect(findBestShootWindow(windows)).toBe(windows[2]);
  });

  it('returns null when the window with golden hour has no score', () => {
    const windows = listWindowsFrom('15:30', (hour) => (hour >= 18 ? { cloudLowPercent: null } : {}));

    expect(findBestShootWindow(windows)).toBeNull();
  });
});

describe('getPlannedWindowsStartMs', () => {
  it('starts one hour before the evening golden hour', () => {
    expect(getPlannedWindowsStartMs(day, 'evening')).toBe(parseLisbonTime('17:27'));
  });

  it('stays at the selected date when the golden hour started weeks earlier', () => {
    const polarDay = createLightDay(NORTH_POLE, '2027-03-25');

    expect(getPlannedWindowsStartMs(polarDay, 'evening')).toBe(
      roundToMinute(polarDay.sunDay.startMs) - HOUR_MS,
    );
  });

  it('returns null on a date without a golden hour', () => {
    expect(getPlannedWindowsStartMs(createLightDay(SVALBARD, '2027-06-21'), 'evening')).toBeNull();
  });
});
