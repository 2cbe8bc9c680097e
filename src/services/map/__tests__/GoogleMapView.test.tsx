import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';

import { createCamera } from '@/domain/map/mapCamera';
import { ThemeProvider } from '@/theme';

import { LISBON, LONDON, NEW_YORK, OIA } from '../../../../dev/sample-data/locations';
import { getGoogleMapView } from '../getGoogleMapView';
import { GoogleMapView } from '../GoogleMapView';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'NativeMarker',
  Polygon: 'NativePolygon',
  Polyline: 'NativePolyline',
  PROVIDER_GOOGLE: 'google',
}));

const LISBON_CAMERA = createCamera(LISBON);
const LONDON_CAMERA = createCamera(LONDON, 11);
const SUN_MARKER = { id: 'sun', kind: 'sun', coordinates: LISBON };
const HOUR_MARKER = { id: 'hour-9', kind: 'hour', coordinates: LONDON };
const SPOT_MARKER = { id: 'spot-1', kind: 'spot', coordinates: OIA, label: 'Oia' };
const SUN_LINE = { kind: 'sun-direction', path: [LISBON, LONDON] };
const OVERLAYS = {
  cones: [{ kind: 'sunset', outline: [LISBON, LONDON, NEW_YORK] }],
  lines: [SUN_LINE],
  markers: [SUN_MARKER, SPOT_MARKER],
};

function renderMap() {
  const nativeMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: async () => LONDON_CAMERA };
  const onCameraChange = jest.fn();
  const createMap = ({ colorScheme = 'light', ...props } = {}) => (
    <ThemeProvider colorScheme={colorScheme}>
      <GoogleMapView
        camera={LISBON_CAMERA}
        layer="standard"
        overlays={OVERLAYS}
        onCameraChange={onCameraChange}
        onLoad={jest.fn()}
        isScreenFocused
        {...props}
      />
    </ThemeProvider>
  );
  render(createMap(), { createNodeMock: () => nativeMap });
  return { nativeMap, onCameraChange, updateMap: (options) => screen.rerender(createMap(options)) };
}

async function emitMapEvent(eventName) {
  await act(async () => fireEvent(screen.UNSAFE_getByType('NativeMap'), eventName));
}

/** Returns the children of the native map in the order of the native views, which is by `zIndex`. */
function listChildren() {
  const children = screen.UNSAFE_root.findAll(({ type }) =>
    ['NativePolygon', 'NativePolyline', 'NativeMarker'].includes(type),
  );
  return sortBy(children, ({ props }) => props.zIndex ?? 0);
}

/** Returns, in order, whether each child of the native map is `kept` or newly `mounted` after `overlayChanges`. */
function listChildUpdates(overlayChanges) {
  const { updateMap } = renderMap();
  const previousChildren = listChildren();
  updateMap({ overlays: { ...OVERLAYS, ...overlayChanges } });
  return listChildren().map((child) => (previousChildren.includes(child) ? 'kept' : 'mounted'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('getGoogleMapView', () => {
  it.each([undefined, { hasGoogleMapsKey: { ios: false, android: true } }])(
    'returns null on iOS for extra %j',
    (extra) => {
      Constants.expoConfig.extra = extra;

      expect(getGoogleMapView()).toBeNull();
    },
  );

  it('returns the map when this platform has a key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: true, android: false } };

    expect(getGoogleMapView()).toBe(GoogleMapView);
  });
});

describe('GoogleMapView', () => {
  it('mounts a north-up Google map', () => {
    renderMap();

    expect(screen.UNSAFE_getByType('NativeMap').props).toMatchObject({
      provider: 'google',
      rotateEnabled: false,
    });
  });

  it('holds a camera change until the native map is ready', async () => {
    const { nativeMap, updateMap } = renderMap();
    updateMap({ camera: LONDON_CAMERA });
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();

    await emitMapEvent('mapReady');

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(LONDON_CAMERA);
  });

  it('sets the camera without an animation in an unfocused screen', async () => {
    const { nativeMap, updateMap } = renderMap();
    await emitMapEvent('mapReady');

    updateMap({ camera: LONDON_CAMERA, isScreenFocused: false });

    expect(nativeMap.setCamera).toHaveBeenCalledWith(LONDON_CAMERA);
  });

  it('does not animate to the camera that it reported', async () => {
    const { nativeMap, onCameraChange, updateMap } = renderMap();
    await emitMapEvent('mapReady');
    await emitMapEvent('regionChangeComplete');

    const [reportedCamera] = onCameraChange.mock.lastCall;
    updateMap({ camera: reportedCamera });

    expect(reportedCamera).toEqual(LONDON_CAMERA);
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  it('mounts a new map at the current camera when the theme changes', () => {
    const { updateMap } = renderMap();

    updateMap({ camera: LONDON_CAMERA, colorScheme: 'dark' });

    expect(screen.UNSAFE_getByType('NativeMap').props).toMatchObject({
      userInterfaceStyle: 'dark',
      initialCamera: LONDON_CAMERA,
    });
  });

  it('gives only the marker of a spot a title', () => {
    renderMap();

    const markers = screen.UNSAFE_getAllByType('NativeMarker');
    expect(markers.map(({ props }) => props.title)).toEqual(['Oia', undefined]);
  });

  it('stops rasterising a marker within a second', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(1000));

    const markers = screen.UNSAFE_getAllByType('NativeMarker');
    expect(markers.map(({ props }) => props.tracksViewChanges)).toEqual([false, false]);
  });

  it.each([
    ['android', 0],
    ['ios', 1],
  ])('has, in an unfocused screen on %s, a native map count of %d', (platformName, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    renderMap().updateMap({ isScreenFocused: false });

    expect(screen.UNSAFE_queryAllByType('NativeMap')).toHaveLength(expectedCount);
  });
});

describe('the children of the native map', () => {
  it('are all mounted again when a cone moves and keeps its vertex count', () => {
    const cones = [{ kind: 'sunset', outline: [LISBON, LONDON, OIA] }];

    expect(listChildUpdates({ cones })).not.toContain('kept');
  });

  it('are all mounted again when a line is inserted', () => {
    const lines = [{ kind: 'target', path: [LISBON, OIA] }, SUN_LINE];

    expect(listChildUpdates({ lines })).not.toContain('kept');
  });

  it('are mounted again from the first marker when a marker is inserted', () => {
    const markers = [SUN_MARKER, HOUR_MARKER, SPOT_MARKER];

    expect(listChildUpdates({ markers })).toEqual(['kept', 'kept', 'mounted', 'mounted', 'mounted']);
  });

  it('are kept, except the last, when the sun sets', () => {
    const markers = [{ ...SUN_MARKER, kind: 'sun-below-horizon' }, SPOT_MARKER];

    expect(listChildUpdates({ markers })).toEqual(['kept', 'kept', 'kept', 'mounted']);
  });

  it('are all kept when the sun moves', () => {
    const lines = [{ ...SUN_LINE, path: [LISBON, OIA] }];
    const markers = [{ ...SUN_MARKER, coordinates: OIA }, SPOT_MARKER];

    expect(listChildUpdates({ lines, markers })).not.toContain('mounted');
  });
});
