import { screen } from '@testing-library/react-native';

import { Sky } from '@/components/sky/Sky';
import { SECOND_MS } from '@/domain/time/units';

import { REINE, REYKJAVIK, SVALBARD } from '../../dev/sample-data/locations';
import { getHeroQueries } from '../support/goldenHourQueries';
import { listRerenderedRegions } from '../support/listRerenderedRegions';
import { advanceTime, pressControl, renderApp, suspendAndResume } from '../support/renderApp';
import { dragScrubArea } from '../support/scrubGestures';

const route = '/golden-hour';

function listRingLabels() {
  return getHeroQueries()
    .getAllByRole('img')
    .map((ring) => ring.props['aria-label']);
}

function getDrawnAltitudeDeg() {
  return getHeroQueries().UNSAFE_getByType(Sky).props.sunAltitudeDeg;
}

describe('Golden Hour hero', () => {
  it('counts down to the next event and gives its clock time', async () => {
    await renderApp({ route });

    expect(screen.getByText('Golden hour starts in')).toBeVisible();
    expect(getHeroQueries().getByRole('timer')).toHaveTextContent(/^12m 1[67]s$/);
    expect(screen.getByText('at 18:27 · lasts 52 min')).toBeVisible();
  });

  it('has rings to golden-hour start, golden-hour end and blue hour', async () => {
    await renderApp({ route });

    expect(listRingLabels()).toEqual([
      'Golden starts, in 12 minutes, 18:27',
      'Golden ends, in 64 minutes, 19:19',
      'Blue hour, in 64 minutes, 19:19–19:30',
    ]);
  });

  it('moves to the next event within seconds of the start of golden hour', async () => {
    await renderApp({ route, now: '2027-10-12T18:27:13+01:00' });

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Sunset in')).toBeVisible();
    expect(listRingLabels()[0]).toBe('Golden hour, now, since 18:27');
  });

  it('catches up with the light after a suspension', async () => {
    const { standIns } = await renderApp({ route });

    await suspendAndResume(standIns, '2027-10-12T19:25:00+01:00');

    expect(screen.getByText('Blue hour ends in')).toBeVisible();
  });

  it('gives times and durations instead of countdowns on another date', async () => {
    await renderApp({ route });

    await pressControl('Next day');

    expect(getHeroQueries().queryByRole('timer')).toBeNull();
    expect(listRingLabels()).toEqual([
      'Morning golden, lasts 52 minutes, 07:27–08:19',
      'Evening golden, lasts 52 minutes, 18:26–19:18',
      'Evening blue, lasts 10 minutes, 19:18–19:28',
    ]);
  });

  it('draws the sky at the altitude of the real sun', async () => {
    await renderApp({ route, now: '2027-10-12T19:03:00+01:00' });

    expect(getDrawnAltitudeDeg()).toBeCloseTo(-0.833, 1);
  });

  it('draws and labels the sky at the chart cursor', async () => {
    await renderApp({ route });

    await dragScrubArea('altitude-chart', 0.25);

    expect(getDrawnAltitudeDeg()).toBeLessThan(-18);
    expect(screen.getByText(/^Sky at 00:\d\d$/)).toBeVisible();
  });
});

describe('Golden Hour hero at high latitudes', () => {
  it('shows the polar day message in Svalbard on 21 June (acceptance check 4)', async () => {
    await renderApp({ route, position: SVALBARD, now: '2027-06-21T12:00:00Z' });

    expect(screen.getByText('No sunset today (polar day)')).toBeVisible();
  });

  it.each([
    ['No sunset today (polar day)', 'Golden hour starts in', REINE, '2027-06-21T12:00:00Z'],
    ['No sunrise (polar night)', 'Golden hour ends in', REINE, '2027-12-21T12:00:00Z'],
    ['White night', 'Golden hour starts in', REYKJAVIK, '2027-06-21T12:00:00Z'],
    ['Golden hour all day', 'Golden hour now', REYKJAVIK, '2027-12-21T12:00:00Z'],
  ])('shows "%s" together with "%s"', async (stateTitle, goldenHourText, position, now) => {
    await renderApp({ route, position, now });

    expect(getHeroQueries().getByText(stateTitle)).toBeVisible();
    expect(getHeroQueries().getByText(goldenHourText)).toBeVisible();
  });
});

describe('Golden Hour rendering', () => {
  /** The first second includes the sun-times response. */
  async function renderSettledScreen(now?: string) {
    await renderApp({ route, now });
    await advanceTime(SECOND_MS);
  }

  it.each([
    ['the countdown', '2027-10-12T18:15:05+01:00', ['timer']],
    ['the countdown and a ring in the last minute', '2027-10-12T18:26:40+01:00', ['hero-ring', 'timer']],
  ])('re-renders only %s on a one-second tick', async (_description, now, expectedRegions) => {
    await renderSettledScreen(now);

    const regions = await listRerenderedRegions(['hero-ring', 'timer'], () => advanceTime(SECOND_MS));

    expect(regions).toEqual(expectedRegions);
  });

  it('re-renders only the sky outside the chart cards on a scrub', async () => {
    await renderSettledScreen();
    const expectedRegions = ['hero-sky', 'light-intensity-card', 'sun-altitude-card'];

    const regions = await listRerenderedRegions(expectedRegions, () =>
      dragScrubArea('altitude-chart', 0.02, 0.04),
    );

    expect(regions).toEqual(expectedRegions);
  });
});
