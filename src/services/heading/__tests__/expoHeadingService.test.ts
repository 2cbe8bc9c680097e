import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { createExpoHeadingService } from '../expoHeadingService';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({ Magnetometer: { isAvailableAsync: jest.fn() } }));

const removeWatcher = jest.fn();

function emitNativeHeading(heading) {
  const [callback] = watchHeadingAsync.mock.lastCall;
  callback(heading);
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.resetAllMocks();
  watchHeadingAsync.mockResolvedValue({ remove: removeWatcher });
});

describe('createExpoHeadingService', () => {
  it('never substitutes the magnetic heading for an unknown true heading', () => {
    const listener = jest.fn();
    createExpoHeadingService().subscribeToHeading(listener);

    emitNativeHeading({ trueHeading: -1, magHeading: 270, accuracy: 3 });

    expect(listener.mock.calls).toEqual([[{ trueHeadingDeg: -1, accuracyLevel: 3 }]]);
  });

  it('starts one native watcher for two listeners', () => {
    const service = createExpoHeadingService();

    service.subscribeToHeading(jest.fn());
    service.subscribeToHeading(jest.fn());

    expect(watchHeadingAsync).toHaveBeenCalledTimes(1);
  });

  it('gives a later listener the latest sample', () => {
    const service = createExpoHeadingService();
    const laterListener = jest.fn();
    service.subscribeToHeading(jest.fn());
    emitNativeHeading({ trueHeading: 12, magHeading: 14, accuracy: 2 });

    service.subscribeToHeading(laterListener);

    expect(laterListener).toHaveBeenCalledWith({ trueHeadingDeg: 12, accuracyLevel: 2 });
  });

  it('keeps the watcher while a listener remains', async () => {
    const service = createExpoHeadingService();
    service.subscribeToHeading(jest.fn());
    const unsubscribe = service.subscribeToHeading(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeWatcher).not.toHaveBeenCalled();
  });

  it('removes a watcher that was still starting when its last listener left', async () => {
    const unsubscribe = createExpoHeadingService().subscribeToHeading(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeWatcher).toHaveBeenCalledTimes(1);
  });

  it('starts a new watcher after one was rejected', async () => {
    const service = createExpoHeadingService();
    watchHeadingAsync.mockRejectedValueOnce(new Error('location permission is required'));
    const unsubscribe = service.subscribeToHeading(jest.fn());
    await flushPromises();
    unsubscribe();

    service.subscribeToHeading(jest.fn());

    expect(watchHeadingAsync).toHaveBeenCalledTimes(2);
  });

  it('reports no magnetometer when the availability check fails', async () => {
    Magnetometer.isAvailableAsync.mockRejectedValue(new Error('sensor service is unavailable'));

    expect(await createExpoHeadingService().hasMagnetometer()).toBe(false);
  });
});
