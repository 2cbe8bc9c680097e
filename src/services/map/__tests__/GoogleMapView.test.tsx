import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { createCamera } from '@/domain/map/mapCamera';
import { ThemeProvider } from '@/theme';

import { LISBON, LONDON } from '../../../../dev/sample-data/locations';
import { getGoogleMapView } from '../getGoogleMapView';
import { GoogleMapView } from '../GoogleMapView';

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
const OVERLAYS = {
  cones: [],
  lines: [],
  markers: [{ id: 'sun', kind: 'sun', coordinates: LISBON_CAMERA.center }],
};

function renderMap() {
  const nativeMap = { animateCamera: jest.fn(), getCamera: async () => LONDON_CAMERA };
  const onCameraChange = jest.fn();
  const createMap = ({ camera = LISBON_CAMERA, colorScheme = 'light' } = {}) => (
    <ThemeProvider colorScheme={colorScheme}>
      <GoogleMapView
        camera={camera}
        layer="standard"
        overlays={OVERLAYS}
        onCameraChange={onCameraChange}
        onLoad={jest.fn()}
      />
    </ThemeProvider>
  );
  render(createMap(), { createNodeMock: () => nativeMap });
  return { nativeMap, onCameraChange, updateMap: (options) => screen.rerender(createMap(options)) };
}

async function emitMapEvent(eventName) {
  await act(async () => fireEvent(screen.UNSAFE_getByType('NativeMap'), eventName));
}

beforeEach(() => jest.useFakeTimers());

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

  it('stops rasterising a marker within a second', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(1000));

    expect(screen.UNSAFE_getByType('NativeMarker').props.tracksViewChanges).toBe(false);
  });
});
