import { act, fireEvent, screen } from '@testing-library/react-native';
import { getGreatCircleBearing } from 'geolib';
import { ScrollView } from 'react-native';

import { createCamera } from '@/domain/map/mapCamera';
import { SECOND_MS } from '@/domain/time/units';

import { LISBON, LONDON, NORTH_POLE, SVALBARD } from '../../dev/sample-data/locations';
import { StandInMapView } from '../../dev/stand-ins/map/StandInMapView';
import { intensityCard } from '../support/chartCards';
import { listRerenderedRegions } from '../support/listRerenderedRegions';
import { computeReferencePosition } from '../support/referenceSun';
import { advanceTime, pressControl, renderApp, restartApp, suspendAndResume } from '../support/renderApp';
import { dragScrubArea, stepScrubArea } from '../support/scrubGestures';

const LISBON_COORDINATES = '38.7160° N, 9.1310° W';
const BELEM = { latitude: 38.6916, longitude: -9.216 };
const CURSOR_REGIONS = [
  'bearing-readout',
  'dial-sun',
  'horizon-sky',
  'sun-map',
  'time-slider-row',
  'turn-readout',
];

/** Returns the props of the map that was mounted last. */
function getMapProps() {
  return screen.UNSAFE_getAllByType(StandInMapView).at(-1).props;
}

async function emitMapEvent(eventName, value) {
  fireEvent(screen.getByTestId('map'), eventName, value);
  await advanceTime();
}

describe('the map', () => {
  it('draws both cones, the sun path and the line to the sun', async () => {
    await renderApp();

    const { cones, lines } = getMapProps().overlays;

    expect([...cones, ...lines].map(({ kind }) => kind)).toEqual([
      'sunrise',
      'sunset',
      'sun-path',
      'sun-direction',
    ]);
  });

  it.each(['2027-06-21', '2027-12-21'])('hides the cones in Svalbard on %s', async (isoDate) => {
    await renderApp({ position: SVALBARD, now: `${isoDate}T12:00:00Z` });

    expect(getMapProps().overlays.cones).toEqual([]);
  });

  it('makes a spot the active location when its marker is tapped', async () => {
    await renderApp({ scenario: 'nearby-spots' });

    await pressControl('Map marker: Jardim do Torel');

    expect(screen.getByRole('button', { name: /^Jardim do Torel, Saved spot/ })).toBeVisible();
  });

  it('makes a long-pressed point the active location', async () => {
    await renderApp();

    await emitMapEvent('longPress', BELEM);

    expect(screen.getByRole('button', { name: /^38.6916° N, 9.2160° W, Dropped pin/ })).toBeVisible();
  });

  it('centres on a dropped pin at the same zoom', async () => {
    await renderApp();
    await emitMapEvent('cameraChange', createCamera(LISBON, 11));

    await emitMapEvent('longPress', BELEM);

    expect(getMapProps().camera).toEqual({ center: BELEM, zoom: 11 });
  });

  it('returns to the location on recentre', async () => {
    await renderApp();
    await emitMapEvent('cameraChange', createCamera(LONDON, 11));

    await pressControl('Recentre the map');

    expect(getMapProps().camera).toEqual(createCamera(LISBON, 11));
  });

  it('keeps the satellite layer after a restart', async () => {
    const { standIns } = await renderApp();
    await pressControl('Show the satellite map');

    await restartApp(standIns);

    expect(getMapProps().layer).toBe('satellite');
  });

  it('opens full screen at the same camera', async () => {
    const { getPathname } = await renderApp();
    await emitMapEvent('cameraChange', createCamera(BELEM, 11));

    await pressControl('Open the map full screen');

    expect(getPathname()).toBe('/map');
    expect(getMapProps().camera).toEqual({ center: BELEM, zoom: 11 });
  });

  it('is in a container that view flattening does not remove', async () => {
    await renderApp({ route: '/map' });

    expect(screen.getByTestId('map-container')).toHaveProp('collapsable', false);
  });

  it('opens at the location when a link has an invalid camera', async () => {
    await renderApp({ route: '/map?latitude=91&longitude=x&zoom=11' });

    expect(getMapProps().camera).toEqual(createCamera(LISBON));
  });
});

describe('the page around the map', () => {
  const isScrollEnabled = () => screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;

  it('does not scroll while a finger is on the map', async () => {
    await renderApp();

    await emitMapEvent('touchStart');

    expect(isScrollEnabled()).toBe(false);
  });

  it.each(['touchEnd', 'touchCancel'])('scrolls again after %s', async (eventName) => {
    await renderApp();
    await emitMapEvent('touchStart');

    await emitMapEvent(eventName);

    expect(isScrollEnabled()).toBe(true);
  });

  it('scrolls again after a suspension during the touch', async () => {
    const { standIns } = await renderApp();
    await emitMapEvent('touchStart');

    await suspendAndResume(standIns);

    expect(isScrollEnabled()).toBe(true);
  });
});

describe('the time slider', () => {
  it('moves the sun on the map and the compass', async () => {
    const { azimuthDeg } = computeReferencePosition(LISBON, Date.parse('2027-10-12T12:00:00+01:00'));
    await renderApp();

    await dragScrubArea('time-slider', 0.5);

    const sunMarker = getMapProps().overlays.markers.find(({ id }) => id === 'sun');
    expect(getGreatCircleBearing(LISBON, sunMarker.coordinates)).toBeCloseTo(azimuthDeg, 1);
    expect(screen.getByText('Sun at 12:00')).toBeVisible();
    expect(screen.getByText(`${Math.round(azimuthDeg)}° SSE`)).toBeVisible();
  });

  it('re-renders only the sky, the sun and the readouts', async () => {
    await renderApp();

    const regions = await listRerenderedRegions(CURSOR_REGIONS, () => dragScrubArea('time-slider', 0.5));

    expect(regions).toEqual(CURSOR_REGIONS);
  });

  it('steps by 10 minutes for a screen reader', async () => {
    await renderApp();

    await stepScrubArea('time-slider', 'increment');

    expect(screen.getByText('Sun at 18:25')).toBeVisible();
  });

  it('returns to the present', async () => {
    await renderApp();
    await dragScrubArea('time-slider', 0.5);

    await pressControl('Back to now');

    expect(screen.getByText('Sun now')).toBeVisible();
  });

  it('keeps its minute when a pin is dropped', async () => {
    await renderApp();
    await dragScrubArea('time-slider', 0.5);

    await emitMapEvent('longPress', BELEM);

    expect(screen.getByText('Sun at 12:00')).toBeVisible();
  });
});

describe('Horizon behind Golden Hour', () => {
  async function openGoldenHourOverHorizon() {
    await renderApp();
    await pressControl('Golden Hour', 'tab');
  }

  it.each([
    ['a scrub', () => intensityCard.dragChart(0.5)],
    ['a date change', () => pressControl('Next day')],
  ])('does not re-render the map, the compass or the sky on %s', async (_title, performAction) => {
    await openGoldenHourOverHorizon();

    const regions = await listRerenderedRegions(CURSOR_REGIONS, performAction);

    expect(regions).toEqual(['elsewhere']);
  });

  it('shows the scrubbed minute when it is focused again', async () => {
    await openGoldenHourOverHorizon();
    await intensityCard.dragChart(0.5);

    await pressControl('Horizon', 'tab');

    expect(screen.getByText('Sun at 19:15')).toBeVisible();
  });
});

describe('the coordinates panel', () => {
  it('replaces the map in a build without a key, where the countdown and compass still work', async () => {
    await renderApp({ scenario: 'no-map-key' });

    expect(screen.getByText(LISBON_COORDINATES)).toBeVisible();
    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.getByText('Turn 29° right to face the sunset')).toBeVisible();
  });

  it('appears when the map has not loaded after 8 s', async () => {
    await renderApp({ scenario: 'map-timeout' });
    expect(screen.getByText('Loading the map…')).toBeVisible();

    await advanceTime(8 * SECOND_MS);

    expect(screen.getByText(LISBON_COORDINATES)).toBeVisible();
  });

  it('disappears when the map loads late', async () => {
    const { standIns } = await renderApp({ scenario: 'map-timeout' });
    await advanceTime(8 * SECOND_MS);

    act(() => standIns.map.setHasTiles(true));

    expect(screen.queryByText(LISBON_COORDINATES)).toBeNull();
    expect(screen.getByTestId('map')).toBeVisible();
  });

  it('appears at a pole, which has no tiles', async () => {
    await renderApp({ position: NORTH_POLE });

    expect(screen.getByText(/The map doesn’t reach this close to the pole/)).toBeVisible();
  });
});
