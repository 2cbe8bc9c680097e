import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/units';

import { NEW_YORK } from '../../dev/sample-data/locations';
import { getLightTimeLabel } from '../support/goldenHourQueries';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';

const route = '/golden-hour';
const BEFORE_LISBON_MIDNIGHT = '2027-10-12T23:59:58+01:00';

describe('date bar', () => {
  it.each([
    ['Previous day', 'Mon 11 Oct 2027', '18:29–19:21'],
    ['Next day', 'Wed 13 Oct 2027', '18:26–19:18'],
  ])('"%s" shows the times of %s', async (buttonName, expectedDate, expectedRange) => {
    await renderApp({ route });

    await pressControl(buttonName);

    expect(screen.getByText(expectedDate)).toBeVisible();
    expect(getLightTimeLabel('Golden hour')).toContain(expectedRange);
  });

  it('selects the date that is confirmed in the picker', async () => {
    await renderApp({ route });
    await pressControl(/Choose a date/);

    await pressControl('Wednesday 20 October 2027');
    await pressControl('Done');

    expect(getLightTimeLabel('Golden hour')).toContain('18:15–19:08');
  });

  it('returns to the countdown with "Today"', async () => {
    await renderApp({ route });
    await pressControl('Next day');

    await pressControl('Back to today');

    expect(screen.getByText('Golden hour starts in')).toBeVisible();
  });

  it.each([
    ['Previous day', '1950-01-01T12:00:00Z'],
    ['Next day', '2100-12-31T12:00:00Z'],
  ])('disables "%s" on %s', async (buttonName, now) => {
    await renderApp({ route, scenario: 'slow-services', now });

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('starts on today at each launch', async () => {
    const { standIns } = await renderApp({ route });
    await pressControl('Next day');

    await restartApp(standIns, route);

    expect(screen.getByText('Today, Tue 12 Oct')).toBeVisible();
  });
});

describe('today', () => {
  it('rolls over at the midnight of the location, not of the phone', async () => {
    await renderApp({
      route,
      now: BEFORE_LISBON_MIDNIGHT,
      prepareStandIns({ device }) {
        device.locale.timeZone = NEW_YORK.timeZone;
      },
    });

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByText('Today, Wed 13 Oct')).toBeVisible();
    expect(screen.getByText('at 07:17 · lasts 10 min')).toBeVisible();
  });

  it('rolls over after a long suspension', async () => {
    const { standIns } = await renderApp({ route });

    await suspendAndResume(standIns, '2027-10-20T15:00:00+01:00');

    expect(screen.getByText('Today, Wed 20 Oct')).toBeVisible();
    expect(screen.getByText('at 18:15 · lasts 53 min')).toBeVisible();
  });

  it('leaves another selected date unchanged at midnight', async () => {
    await renderApp({ route, now: BEFORE_LISBON_MIDNIGHT });
    await pressControl('Previous day');

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByText('Mon 11 Oct 2027')).toBeVisible();
  });

  it('continues to roll over after a selected date has become today', async () => {
    const { standIns } = await renderApp({ route });
    await pressControl('Next day');
    await suspendAndResume(standIns, '2027-10-13T15:00:00+01:00');

    await suspendAndResume(standIns, '2027-10-14T15:00:00+01:00');

    expect(screen.getByText('Today, Thu 14 Oct')).toBeVisible();
  });
});
