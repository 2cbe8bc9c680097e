import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/units';

import { LISBON } from '../../dev/sample-data/locations';
import { advanceTime, pressControl, renderApp, suspendAndResume } from '../support/renderApp';
import { waitForSync } from '../support/waitForSync';

const ROUTE = '/settings/widget';

async function listTimelineEntries({ widgets }) {
  await waitForSync();
  return widgets.timeline.entries;
}

describe('widget timeline', () => {
  it('is sent for the last-used location at launch', async () => {
    const { standIns } = await renderApp({ route: '/settings', scenario: 'reminders-on' });

    const [{ content }] = await listTimelineEntries(standIns);

    expect(content).toMatchObject({ locationName: LISBON.name, sunSummary: 'Sunset 19:03' });
  });

  it('is not built during start-up', async () => {
    const { standIns } = await renderApp({ route: '/settings' });

    expect(standIns.widgets.updateCount).toBe(0);
  });

  it('follows the spot that the user chooses', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'reminders-on' });

    await pressControl(/Last-used location/);
    await pressControl(/Reine/, 'radio');

    const [{ content }] = await listTimelineEntries(standIns);
    expect(content.locationName).toBe('Reine');
  });

  it('has no sun times without a location', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'location-denied' });

    expect(await listTimelineEntries(standIns)).toMatchObject([{ content: { status: 'no-location' } }]);
  });

  it('reaches 14 days ahead again after a later open', async () => {
    const { standIns } = await renderApp({ route: '/settings' });
    await waitForSync();

    await suspendAndResume(standIns, '2027-10-20T12:00Z');

    const entries = await listTimelineEntries(standIns);
    expect(entries.at(-1).startMs).toBeGreaterThanOrEqual(Date.parse('2027-11-03T12:00Z'));
  });

  it('follows a change of the phone’s clock format', async () => {
    const { standIns } = await renderApp({ route: '/settings' });
    await waitForSync();

    standIns.device.locale.uses24HourClock = false;
    await suspendAndResume(standIns);

    const [{ content }] = await listTimelineEntries(standIns);
    expect(content.sunSummary).toMatch(/^Sunset 7:03\sPM$/);
  });

  it('is not sent again when the app reopens with nothing changed', async () => {
    const { standIns } = await renderApp({ route: '/settings' });
    await waitForSync();

    await suspendAndResume(standIns);
    await waitForSync();

    expect(standIns.widgets.updateCount).toBe(1);
  });

  it('is not sent again when another date is selected', async () => {
    const { standIns } = await renderApp({ route: '/golden-hour', scenario: 'sun-times-error' });
    await waitForSync();

    await pressControl('Next day');
    await waitForSync();

    expect(standIns.widgets.updateCount).toBe(1);
  });
});

describe('widget screen', () => {
  it('moves the preview to the next entry when golden hour starts', async () => {
    await renderApp({ route: ROUTE, now: '2027-10-12T18:26:50+01:00' });
    expect(screen.getByTestId('medium-widget-preview')).toHaveTextContent(/Golden hour in/);

    await advanceTime(40 * SECOND_MS);

    expect(screen.getByTestId('medium-widget-preview')).toHaveTextContent(/Golden hour ends in/);
  });

  it('previews the Android widget with clock times only', async () => {
    await renderApp({ route: ROUTE, scenario: 'android-background' });

    expect(screen.getByText('18:27–19:19')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('asks the Android launcher to add the widget', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'android-background' });

    await pressControl('Add to Home Screen');

    expect(standIns.widgets.pinRequestCount).toBe(1);
  });

  it('points to the instructions when the launcher cannot add widgets', async () => {
    const { standIns } = await renderApp({ route: ROUTE, scenario: 'android-background' });
    standIns.widgets.supportsPinning = false;

    await pressControl('Add to Home Screen');

    expect(screen.getByText(/You can add it yourself/)).toBeVisible();
  });
});
