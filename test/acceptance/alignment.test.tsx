import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { LISBON } from '../../dev/sample-data/locations';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const MANHATTAN_IN_JANUARY = {
  position: { latitude: 40.75, longitude: -73.98 },
  now: '2027-01-08T17:00:00Z',
};
const POINT_TO_THE_WEST = { latitude: LISBON.latitude, longitude: -9.141 };

async function openFinder(launchOptions = {}) {
  const app = await renderApp(launchOptions);
  await pressControl(/^Alignment finder/);
  return app;
}

async function searchBearing(bearing, sunHeight = '') {
  await enterText('Bearing (°)', bearing);
  await enterText('Sun height (°)', sunHeight);
  await pressControl('Find dates');
}

async function tapPickerMap(coordinates) {
  await pressControl('Choose the target on the map');
  fireEvent(screen.getByTestId('map'), 'press', coordinates);
}

describe('the alignment finder', () => {
  it('lists the runs at 299° from Manhattan and marks the closest date of each', async () => {
    await openFinder(MANHATTAN_IN_JANUARY);

    await searchBearing('299');

    expect(screen.getByText('23–26 May 2027')).toBeVisible();
    expect(screen.getByText('16–19 Jul 2027')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Monday 24 May 2027, closest/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Sunday 18 July 2027, closest/ })).toBeVisible();
  });

  it('opens Horizon at the date and minute of a match, with the target line', async () => {
    const { getPathname } = await openFinder(MANHATTAN_IN_JANUARY);
    await searchBearing('299');

    await pressControl(/^Sunday 18 July 2027/);

    expect(getPathname()).toBe('/horizon');
    expect(screen.getByText('Sun 18 Jul 2027')).toBeVisible();
    expect(screen.getByText('Sun at 20:24')).toBeVisible();
    expect(screen.getByTestId('map-target-line')).toBeOnTheScreen();
  });

  it('shows the sunrise on Horizon for a morning match', async () => {
    await openFinder({ now: '2027-10-01T12:00:00Z' });
    await searchBearing('99');

    await pressControl(/^Tuesday 12 October 2027/);

    expect(screen.getByRole('heading', { name: 'Sunrise' })).toBeVisible();
    expect(screen.getByText('Sun at 07:42')).toBeVisible();
  });

  it('removes the target line when the target is cleared', async () => {
    await openFinder();
    await searchBearing('261');
    await pressControl('Back');

    await pressControl('Clear the target');

    expect(screen.queryByTestId('map-target-line')).toBeNull();
  });

  it('scores only the dates that the forecast covers', async () => {
    await openFinder({ scenario: 'overcast' });

    await searchBearing('261');

    expect(screen.getByRole('button', { name: /12 October 2027.*19:03.*Poor/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /2028.*Poor/ })).toBeNull();
  });

  it('works offline', async () => {
    await openFinder({
      ...MANHATTAN_IN_JANUARY,
      prepareStandIns: ({ network }) => (network.isOnline = false),
    });

    await searchBearing('299');

    expect(screen.getByText('23–26 May 2027')).toBeVisible();
  });

  it('gives the range of bearings when the sun never gets to the target', async () => {
    await openFinder(MANHATTAN_IN_JANUARY);

    await searchBearing('330');

    expect(screen.getByText('The sun never gets there')).toBeVisible();
    expect(screen.getByText(/^239\.\d° WSW to 302\.\d° WNW$/)).toBeVisible();
  });

  it('says when the sun never climbs to the given height', async () => {
    await openFinder(MANHATTAN_IN_JANUARY);

    await searchBearing('180', '80');

    expect(screen.getByText('The sun never climbs to 80°')).toBeVisible();
    expect(screen.getByText(/about 72°/)).toBeVisible();
  });

  it('shows an invalid bearing beside its field', async () => {
    await openFinder();

    await searchBearing('400');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a bearing from 0 to 360, such as 299');
  });

  it('takes the bearing from the compass', async () => {
    const { standIns } = await openFinder();
    await pressControl('Take the compass heading');
    act(() => standIns.heading.emitHeading(255));

    await pressControl('Use this heading');

    expect(screen.getByText('Next at 255° WSW')).toBeVisible();
  });

  it('cannot take a heading without true north', async () => {
    await openFinder({ scenario: 'no-true-heading' });

    await pressControl('Take the compass heading');

    expect(screen.getByRole('button', { name: 'Use this heading' })).toBeDisabled();
  });

  it('names the other ways to choose a target on a phone without a magnetometer', async () => {
    await openFinder({ scenario: 'no-magnetometer' });

    await pressControl('Take the compass heading');

    expect(screen.getByText(/Choose the target on the map, or type its bearing/)).toBeVisible();
  });
});

describe('the point picker', () => {
  it('gives the bearing of a point on the map', async () => {
    await openFinder();
    await tapPickerMap(POINT_TO_THE_WEST);

    await pressControl('Use this point');

    expect(screen.getByLabelText('Bearing (°)')).toHaveDisplayValue('270');
    expect(screen.getByText('Next at 270° W')).toBeVisible();
  });

  it('gives the distance of a point 40 m from the viewpoint in metres', async () => {
    await openFinder();

    await tapPickerMap({ latitude: LISBON.latitude, longitude: -9.1315 });

    expect(screen.getByText('270° W · 40 m away')).toBeVisible();
  });

  it('rejects the viewpoint itself as the target', async () => {
    await openFinder();

    await tapPickerMap(LISBON);

    expect(screen.getByText(/That’s your viewpoint/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this point' })).toBeDisabled();
  });

  it('takes typed coordinates in a build without a map', async () => {
    await openFinder({ scenario: 'no-map-key' });
    await pressControl('Choose the target on the map');

    await enterText('Coordinates', '38.716, -9.141');
    await pressControl('Use this point');

    expect(screen.getByText('Next at 270° W')).toBeVisible();
  });

  it('names the cause when typed coordinates are out of range', async () => {
    await openFinder({ scenario: 'no-map-key' });
    await pressControl('Choose the target on the map');

    await enterText('Coordinates', '91, 200');
    await pressControl('Use this point');

    expect(screen.getByRole('alert')).toHaveTextContent(/Latitude must be between −90 and 90/);
  });

  it('shows typed coordinates on the map', async () => {
    await openFinder();
    await pressControl('Choose the target on the map');
    await pressControl('Type coordinates');

    await enterText('Coordinates', '38.716, -9.141');
    await pressControl('Show on the map');

    expect(screen.getByText('270° W · 870 m away')).toBeVisible();
  });

  it('closes on Android back and leaves its screen open', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openFinder();
    await pressControl('Choose the target on the map');
    const [, handleBackPress] = addListenerSpy.mock.lastCall;

    act(() => expect(handleBackPress()).toBe(true));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Find dates' })).toBeVisible();
  });
});
