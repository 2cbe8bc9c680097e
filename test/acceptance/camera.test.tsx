import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { OIA } from '../../dev/sample-data/locations';
import { seedActiveLocation } from '../../dev/scenarios/seedStorage';
import { listStoredPhotos, savePhoto } from '../support/gallery';
import {
  advanceTime,
  pressControl,
  pressDialogButton,
  renderApp,
  suspendAndResume,
} from '../support/renderApp';

const GOLDEN_HOUR_INSTANT = '2027-10-12T18:45:20+01:00';

async function openCamera(renderOptions = {}) {
  const app = await renderApp({ route: '/gallery', now: GOLDEN_HOUR_INSTANT, ...renderOptions });
  await pressControl('Camera');
  return app;
}

async function takeAndUsePhoto() {
  await pressControl('Take photo');
  await pressControl('Use photo');
}

describe('camera', () => {
  it('shows the current light', async () => {
    await openCamera();

    expect(screen.getByText('Golden hour · 18 min before sunset')).toBeVisible();
  });

  it('saves a photo with the time of capture, the position and the kind', async () => {
    const { standIns, getPathname } = await openCamera();
    await pressControl('Take photo');
    await advanceTime(120_000);

    await pressControl('Use photo');
    await savePhoto();

    expect(getPathname()).toBe('/gallery');
    expect(await listStoredPhotos(standIns)).toMatchObject([
      {
        takenAtMs: Date.parse(GOLDEN_HOUR_INSTANT),
        latitude: 38.716,
        longitude: -9.131,
        kind: 'sunset',
        iso: 50,
      },
    ]);
  });

  it('does not give a photo the coordinates of a place that the user is only planning for', async () => {
    const { standIns } = await openCamera({
      scenario: 'location-denied',
      prepareStandIns: (standIns) => seedActiveLocation(standIns, OIA),
    });
    expect(screen.getByText('Night · Oia')).toBeVisible();

    await takeAndUsePhoto();
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([{ latitude: null, longitude: null }]);
  });

  it('discards the photo on Retake', async () => {
    const { standIns } = await openCamera();
    await pressControl('Take photo');

    await pressControl('Retake');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(standIns.files.listTemporaryPaths()).toEqual([]);
  });

  it('asks before leaving a photo under review', async () => {
    await openCamera();
    await pressControl('Take photo');

    await pressControl('Back');
    await pressDialogButton('Keep it');

    expect(screen.getByRole('button', { name: 'Use photo' })).toBeVisible();
  });

  it('asks before leaving an unsaved photo in the editor, even without an edit', async () => {
    const { getPathname } = await openCamera();
    await takeAndUsePhoto();

    await pressControl('Back');
    await pressDialogButton('Discard');

    expect(getPathname()).toBe('/gallery');
  });

  it('keeps a photo whose thumbnail cannot be written until storage is freed', async () => {
    const { standIns } = await openCamera();
    standIns.storage.isDiskFull = true;
    await takeAndUsePhoto();

    standIns.storage.isDiskFull = false;
    await pressControl('Try again');
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toHaveLength(1);
  });

  it('reports a failed capture', async () => {
    const { standIns } = await openCamera();
    standIns.camera.canTakePicture = false;

    await pressControl('Take photo');

    expect(screen.getByText(/Couldn’t take the photo/)).toBeVisible();
  });

  it('can be started again after it failed to start', async () => {
    const { standIns } = await openCamera({ prepareStandIns: ({ camera }) => (camera.isAvailable = false) });
    standIns.camera.isAvailable = true;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('turns off in the background', async () => {
    const { standIns } = await openCamera();
    expect(standIns.camera.isRunning).toBe(true);

    act(() => standIns.device.setForeground(false));

    expect(standIns.camera.isRunning).toBe(false);
  });

  it('turns off behind another screen', async () => {
    const { standIns } = await openCamera();

    act(() => router.push('/inspiration'));
    await advanceTime();

    expect(standIns.camera.isRunning).toBe(false);
  });
});

describe('camera permission', () => {
  it('offers Open Settings after a denial', async () => {
    const { standIns } = await openCamera({ scenario: 'photo-access-denied' });
    expect(screen.getByText('Camera access is off')).toBeVisible();

    await pressControl('Open Settings');

    expect(standIns.systemUi.settingsOpenCount).toBe(1);
  });

  it('starts the camera on return from granting it in Settings', async () => {
    const { standIns } = await openCamera({ scenario: 'photo-access-denied' });
    standIns.camera.permission.state = 'granted';

    await suspendAndResume(standIns);

    expect(standIns.camera.isRunning).toBe(true);
  });

  it('shows a second dialog only after a tap', async () => {
    const { standIns } = await openCamera({
      prepareStandIns: ({ camera }) => (camera.permission.dialogResult = 'denied'),
    });
    await suspendAndResume(standIns);
    expect(standIns.camera.permission.dialogCount).toBe(1);

    await pressControl('Allow camera');

    expect(standIns.camera.permission.dialogCount).toBe(2);
  });
});
