import { screen, within } from '@testing-library/react-native';
import { Duration } from 'luxon';

import { SECOND_MS } from '@/domain/time/units';

import { getHeroQueries, getLightTimeLabel } from '../support/goldenHourQueries';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const route = '/golden-hour';
const PROVIDER_CREDIT = 'Sun times from sunrise-sunset.org';

describe('Light times', () => {
  it.each([
    ['Morning', '05:00'],
    ['Morning', '08:15'],
    ['Evening', '08:20'],
    ['Evening', '23:00'],
  ])('opens on %s at %s', async (expectedHalf, isoTime) => {
    await renderApp({ route, now: `2027-10-12T${isoTime}:00+01:00` });

    expect(screen.getByRole('radio', { name: expectedHalf })).toBeChecked();
  });

  it('keeps the chosen half when the date changes', async () => {
    await renderApp({ route });
    await pressControl('Morning', 'radio');

    await pressControl('Next day');

    expect(getLightTimeLabel('Golden hour')).toBe('Golden hour, 07:27–08:19, 52 min');
  });

  it('marks each period in progress with the word "Now"', async () => {
    await renderApp({ route, now: '2027-10-12T19:25:00+01:00' });

    const markedRows = screen.getAllByRole('listitem').filter((row) => within(row).queryByText('Now'));

    expect(markedRows.map((row) => row.props['aria-label'])).toEqual([
      'Civil twilight, 19:03–19:30, 27 min, ends in 5 min, now',
      'Blue hour, 19:19–19:30, 11 min, ends in 5 min, now',
    ]);
  });

  it('gives solar noon, the day length and its change since yesterday', async () => {
    await renderApp({ route });

    expect(screen.getByText('13:23')).toBeVisible();
    expect(screen.getByText('11 h 21 min')).toBeVisible();
    expect(screen.getByText('−2 min 27 s')).toBeVisible();
  });

  it('gives the last direct sun behind a western ridge beside sunset', async () => {
    await renderApp({ route, scenario: 'ridge', now: '2027-10-15T12:00:00Z' });

    expect(getLightTimeLabel('Last direct sun')).toBe(
      'Last direct sun, 17:36, 1 h 6 min before sunset · 10° ridge',
    );
    expect(getLightTimeLabel('Sunset')).toContain('18:42');
  });

  it('says that the winter sun does not clear the eastern ridge', async () => {
    await renderApp({ route, scenario: 'ridge', now: '2027-12-21T06:00:00Z' });

    expect(getLightTimeLabel('First direct sun')).toContain('The sun does not clear the 24° eastern ridge');
  });

  it('shares the times of the selected date', async () => {
    const { standIns } = await renderApp({ route });
    await pressControl('Next day');

    await pressControl('Share this day’s times');

    expect(standIns.systemUi.sharedTexts).toEqual([
      expect.stringMatching(/13 October 2027.*Europe\/Lisbon.*Golden hour: 18:26–19:18/s),
    ]);
  });

  it('reports a share sheet that does not open', async () => {
    const { standIns } = await renderApp({ route });
    standIns.systemUi.shareText = () => Promise.reject(new Error('share sheet unavailable'));

    await pressControl('Share this day’s times');

    expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeOnTheScreen();
  });
});

describe('the source of the times', () => {
  const DENVER_LAUNCH = {
    route,
    position: { latitude: 39.74, longitude: -104.99 },
    now: '2026-08-15T12:00:00-06:00',
  };

  // The remote values are the example that sunrise-sunset.org publishes for Denver on this date.
  it.each([
    ['Morning', 'Sunrise', ['06:12:13']],
    ['Morning', 'Golden hour', ['05:54:37', '06:49:15']],
    ['Evening', 'Golden hour', ['19:19:00', '20:13:28']],
    ['Evening', 'Civil twilight', ['19:55:56', '20:24:43']],
  ])(
    'shows computed %s "%s" within 2 minutes of the remote value after an error (acceptance check 3)',
    async (half, title, remoteTimes) => {
      const parseMinutes = (isoTime) => Duration.fromISOTime(isoTime).as('minutes');
      await renderApp({ ...DENVER_LAUNCH, scenario: 'sun-times-error' });
      await advanceTime(SECOND_MS);
      await pressControl(half, 'radio');

      const displayedTimes = getLightTimeLabel(title).match(/\d\d:\d\d/g);
      const deviationsMinutes = remoteTimes.map((remoteTime, index) =>
        Math.abs(parseMinutes(displayedTimes[index]) - parseMinutes(remoteTime)),
      );

      expect(screen.getByText('computed')).toBeVisible();
      expect(Math.max(...deviationsMinutes)).toBeLessThanOrEqual(2);
    },
  );

  it('replaces computed times with remote ones and credits the provider', async () => {
    const body = {
      tzid: 'America/Denver',
      sunrise: '2026-08-15T06:12:13-06:00',
      sunset: '2026-08-15T19:57:10-06:00',
    };
    await renderApp({
      ...DENVER_LAUNCH,
      prepareStandIns({ network }) {
        network.behaviors.sunTimes = { status: 200, body: JSON.stringify(body) };
      },
    });

    await advanceTime(SECOND_MS);

    expect(getLightTimeLabel('Sunset')).toContain('19:57');
    expect(getHeroQueries().getByText('Sunset 19:57')).toBeVisible();
    expect(screen.getByRole('link', { name: PROVIDER_CREDIT })).toBeVisible();
    expect(screen.queryByText('computed')).toBeNull();
  });

  it('completes the first screen while no service has responded', async () => {
    await renderApp({ route, scenario: 'slow-services' });

    expect(screen.getByText('Golden hour starts in')).toBeVisible();
    expect(screen.getByTestId('altitude-chart')).toBeVisible();
    expect(getLightTimeLabel('Golden hour')).toBe('Golden hour, 18:27–19:19, 52 min');
    expect(screen.getByText('computed')).toBeVisible();
  });
});
