import { screen } from '@testing-library/react-native';

import { sunTimesCache } from '@/data/storage/serviceCaches';
import { findEventMs, SUN_EVENTS } from '@/domain/solar';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';

import { LONDON, REYKJAVIK, SVALBARD } from '../../dev/sample-data/locations';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';

async function readStoredSunTimes(standIns) {
  await advanceTime(SECOND_MS);
  return sunTimesCache.readEntries(standIns.storage.keyValueStore);
}

describe('Horizon without a location', () => {
  it('asks for a place and shows no second permission dialog after a refusal (acceptance check 1)', async () => {
    const { standIns } = await renderApp({
      scenario: null,
      prepareStandIns: ({ location }) => (location.permission.dialogResult = 'denied'),
    });
    await pressControl('Continue');

    await restartApp(standIns, '/horizon');
    await suspendAndResume(standIns);

    expect(screen.getByText('Choose a place')).toBeVisible();
    expect(standIns.location.permission.dialogCount).toBe(1);
  });
});

describe('the countdown card', () => {
  it('shows a sunset bearing of 310° ± 2° in London on 21 June (acceptance check 2)', async () => {
    await renderApp({ position: LONDON, now: '2027-06-21T12:00:00Z' });

    expect(screen.getByText(/^(308|309|310|311|312)° NW$/)).toBeVisible();
  });

  it('counts down to the stored sunset in London on 21 June (acceptance check 2)', async () => {
    const { standIns } = await renderApp({ position: LONDON, now: '2027-06-21T12:00:00Z' });
    const { events } = (await readStoredSunTimes(standIns))['51.50,-0.12,2027-06-21'];
    const storedSunsetMs = findEventMs(events, SUN_EVENTS.sunset);

    await suspendAndResume(standIns, new Date(storedSunsetMs - 10 * MINUTE_MS).toISOString());

    expect(screen.getByRole('timer')).toHaveTextContent('10m 00s');
  });

  describe('in Chicago time after the UTC date has advanced', () => {
    const launchOptions = { position: { latitude: 39, longitude: -94 }, now: '2019-05-03T19:20:00-05:00' };

    it('counts 51 minutes to the 20:11 sunset', async () => {
      await renderApp(launchOptions);

      expect(screen.getByRole('timer')).toHaveTextContent(/^(50m [3-5]|51m [0-2])\ds$/);
      expect(screen.getByText(/^20:11/)).toBeVisible();
    });

    it('caches the sun times under the local date', async () => {
      const { standIns } = await renderApp(launchOptions);

      expect(Object.keys(await readStoredSunTimes(standIns))).toEqual(['39.00,-94.00,2019-05-03']);
    });
  });

  it('still targets the 00:04 sunset at 00:01 in Reykjavík', async () => {
    await renderApp({ position: REYKJAVIK, now: '2014-06-22T00:01:00Z' });

    expect(screen.getByText('Sunset in')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent(/^[23]m \d\ds$/);
  });

  it('marks a sunset after midnight with "+1 day"', async () => {
    await renderApp({ position: REYKJAVIK, now: '2014-06-21T12:00:00Z' });

    expect(screen.getByText('Sunrise 02:55')).toBeVisible();
    expect(screen.getByText('Sunset 00:04')).toBeVisible();
    expect(screen.getByText('+1 day')).toBeVisible();
  });

  it('switches to the sunrise when the sunset passes', async () => {
    const { standIns } = await renderApp({ now: '2027-10-12T19:02:00+01:00' });

    standIns.clock.setNow('2027-10-12T19:04:00+01:00');
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Sunrise in')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent(/^12h 3\dm$/);
  });

  it('gives the weekday of a sunrise that is not today', async () => {
    await renderApp({ now: '2027-10-12T22:00:00Z' });

    expect(screen.getByText(/^Wed 07:43/)).toBeVisible();
  });

  it('gives the date of the next sunset in a midnight sun south of the Arctic Circle', async () => {
    await renderApp({ position: { latitude: 65.96, longitude: 29.19 }, now: '2015-06-16T12:00:00Z' });

    expect(screen.getByText('No sunset today (polar day)')).toBeVisible();
    expect(screen.getByText(/^Next sunset (29 Jun|30 Jun|1 Jul)/)).toBeVisible();
  });

  it('gives the date of the next sunrise in polar night', async () => {
    await renderApp({ position: SVALBARD, now: '2027-12-21T12:00:00Z' });

    expect(screen.getByText('No sunrise (polar night)')).toBeVisible();
    expect(screen.getByText(/^Next sunrise 1[56] Feb/)).toBeVisible();
  });

  it('shows a clock time instead of a countdown on another date', async () => {
    await renderApp({ now: '2027-10-11T12:00:00Z' });

    await pressControl('Next day');

    expect(screen.getByText('19:03')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('shows the sunrise of another date whose morning is selected on Golden Hour', async () => {
    await renderApp({ route: '/golden-hour', now: '2027-10-11T12:00:00Z' });
    await pressControl('Next day');
    await pressControl('Morning', 'radio');

    await pressControl('Horizon', 'tab');

    expect(screen.getByRole('heading', { name: 'Sunrise' })).toBeVisible();
  });

  it('marks the time as computed while the sun-times service fails', async () => {
    await renderApp({ scenario: 'sun-times-error' });
    await advanceTime(SECOND_MS);

    expect(screen.getByText('computed')).toBeVisible();
  });

  it('removes the computed mark when the remote times arrive', async () => {
    await renderApp();
    await advanceTime(SECOND_MS);

    expect(screen.queryByText('computed')).toBeNull();
  });

  it('shows the sunset score with the estimates notice', async () => {
    await renderApp({ scenario: 'overcast' });

    expect(screen.getByText(/^19:03 · Poor \d+$/)).toBeVisible();
    expect(screen.getByText('Estimate — use your own judgment outdoors')).toBeVisible();
  });

  it('opens Atmosphere from the score', async () => {
    const { getPathname } = await renderApp();

    await pressControl(/See the forecast/);

    expect(getPathname()).toBe('/atmosphere');
  });

  it('opens the sunrise forecast from the score of a sunrise', async () => {
    await renderApp({ now: '2027-10-12T22:00:00Z' });

    await pressControl(/See the forecast/);

    expect(screen.getByText(/^Tomorrow’s sunrise/)).toBeVisible();
  });

  it('opens the sunrise forecast again after the user has switched to sunset', async () => {
    await renderApp({ now: '2027-10-12T22:00:00Z' });
    await pressControl(/See the forecast/);
    await pressControl('Sunset', 'radio');
    await pressControl('Horizon', 'tab');

    await pressControl(/See the forecast/);

    expect(screen.getByText(/^Tomorrow’s sunrise/)).toBeVisible();
  });

  it('shows the time without a score when there is no forecast', async () => {
    await renderApp({ scenario: 'offline-expired-cache' });

    expect(screen.getByText('19:03')).toBeVisible();
  });
});

describe('direct sun on Horizon', () => {
  it('gives 17:36 as the last direct sun behind a 10° western ridge', async () => {
    await renderApp({ scenario: 'ridge', now: '2027-10-15T10:00:00Z' });

    expect(screen.getByText('Last direct sun')).toBeVisible();
    expect(screen.getByText('17:36')).toBeVisible();
  });

  it('marks a last direct sun after midnight with "+1 day"', async () => {
    await renderApp({ scenario: 'arctic-ridge', now: '2027-07-05T10:00:00Z' });

    expect(screen.getByText('+1 day')).toBeVisible();
  });

  it('says when the sun does not clear a ridge', async () => {
    await renderApp({ scenario: 'ridge', now: '2027-12-21T10:00:00Z' });

    expect(screen.getByText('The sun does not clear the 24° eastern ridge')).toBeVisible();
  });
});

describe('the spot actions', () => {
  it.each([
    ['empty', 'Save spot'],
    ['nearby-spots', 'Edit spot'],
  ])('open the spot form in scenario %s through "%s"', async (scenario, buttonName) => {
    await renderApp({ scenario });

    await pressControl(buttonName);

    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  it('open the list of spots', async () => {
    const { getPathname } = await renderApp();

    await pressControl('My spots');

    expect(getPathname()).toBe('/spots');
  });
});
