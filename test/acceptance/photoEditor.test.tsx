import { fireEvent, screen } from '@testing-library/react-native';

import { createRepositories } from '@/data/repositories/createRepositories';
import { POSITION_TIMEOUT_MS } from '@/state/stores/locationStore';

import { LISBON, OIA } from '../../dev/sample-data/locations';
import { createLibraryPhoto, SAMPLE_EXIF } from '../../dev/sample-data/photos/libraryFiles';
import { DEMO_SPOTS } from '../../dev/sample-data/sampleSpots';
import { seedSpots } from '../../dev/scenarios/seedStorage';
import {
  deleteOpenPhoto,
  listStoredPhotos,
  pickFromLibrary,
  renderPhotoDetail,
  savePhoto,
} from '../support/gallery';
import { advanceTime, enterText, pressControl, pressDialogButton, renderApp } from '../support/renderApp';

const CAPE_SPOT = DEMO_SPOTS[1];

async function openLocationChoices() {
  const photoWithoutPosition = createLibraryPhoto({ ...SAMPLE_EXIF, coordinates: undefined });
  const app = await pickFromLibrary([photoWithoutPosition], {
    prepareStandIns: (standIns) => seedSpots(standIns, DEMO_SPOTS),
  });
  await pressControl('Location: Add a location');
  return app;
}

async function chooseCapeSpot() {
  await pressControl(/^Saved spot/);
  await pressControl(/Cabo da Roca/, 'radio');
}

describe('photo editor', () => {
  it('saves the embedded details of an imported photo', async () => {
    const { standIns } = await pickFromLibrary();

    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      {
        kind: 'sunset',
        takenAtMs: Date.parse('2027-10-10T18:41:05+01:00'),
        utcOffsetMinutes: 60,
        latitude: 38.716,
        longitude: -9.131,
        camera: 'FUJIFILM X-T5',
        lens: 'XF16-55mmF2.8 R LM WR',
        focalMm: 24,
        aperture: 8,
        shutter: '1/250',
        iso: 200,
      },
    ]);
  });

  it('saves values as photographers type them', async () => {
    const { standIns } = await pickFromLibrary();

    await enterText('Focal length', '35mm');
    await enterText('Aperture', '2,8');
    await enterText('Shutter', '0.5s');
    await enterText('ISO', 'ISO 400');
    await enterText('Note', 'Windy');
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      { focalMm: 35, aperture: 2.8, shutter: '0.5s', iso: 400, note: 'Windy' },
    ]);
  });

  it('blocks a save with an ISO or aperture out of range', async () => {
    const { standIns } = await pickFromLibrary();

    await enterText('ISO', '24');
    await enterText('Aperture', 'f/90');
    await savePhoto();

    expect(screen.getByText('ISO must be between 25 and 409600')).toBeVisible();
    expect(screen.getByText('Aperture must be between 0.7 and 64')).toBeVisible();
    expect(await listStoredPhotos(standIns)).toEqual([]);
  });

  it('shows a capture time without a zone as the camera recorded it', async () => {
    await pickFromLibrary([createLibraryPhoto({ dateTimeOriginal: '2021:08:28 09:02:40' })], {
      position: OIA,
    });

    expect(screen.getByRole('button', { name: 'Date: 28 Aug 2021' })).toBeVisible();
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('09:02');
  });

  it('saves a photo from a manual lens with empty focal length and aperture', async () => {
    const { standIns } = await pickFromLibrary([
      createLibraryPhoto({ ...SAMPLE_EXIF, aperture: 0, focalMm: 0 }),
    ]);
    expect(screen.getByLabelText('Aperture')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Focal length')).toHaveDisplayValue('');

    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([{ aperture: null, focalMm: null }]);
  });

  it('says what the file held for an ISO below the range', async () => {
    await pickFromLibrary([createLibraryPhoto({ iso: [20] })]);

    expect(screen.getByText('The file says ISO 20, which is out of range')).toBeVisible();
  });

  it('saves the date and time that the user gives an undated photo', async () => {
    const { standIns } = await pickFromLibrary([createLibraryPhoto({})]);
    expect(screen.getByText(/doesn’t say when it was taken/)).toBeVisible();

    await pressControl(/^Date:/);
    await pressControl('Sunday 3 October 2027');
    await pressControl('Done');
    await enterText('Time', '6:41 pm');
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      { takenAtMs: Date.parse('2027-10-03T18:41+01:00') },
    ]);
  });

  it('keeps an edited form when the user declines to discard it', async () => {
    await pickFromLibrary();
    await enterText('Title', 'Evening glow');

    await pressControl('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening glow');
  });

  it('closes an unchanged form without a question', async () => {
    const { getPathname } = await pickFromLibrary();

    await pressControl('Back');

    expect(getPathname()).toBe('/gallery');
  });

  it('shows an edit on the detail screen and in the grid', async () => {
    await renderApp({ route: '/gallery', scenario: 'demo' });
    await pressControl(/Tagus on fire/);
    await pressControl('Edit');

    await savePhoto('River of copper');

    expect(screen.getByRole('heading', { name: 'River of copper' })).toBeVisible();
    await pressControl('Back');
    expect(screen.getAllByTestId('photo-tile')[0]).toHaveTextContent(/River of copper/);
  });

  it('shows a placeholder for a stored photo that fails to load', async () => {
    await renderPhotoDetail();
    await pressControl('Edit');
    const editorImage = screen.getAllByTestId('photo-image', { includeHiddenElements: true }).at(-1);

    fireEvent(editorImage, 'error', { nativeEvent: { error: 'decoding failed' } });

    expect(screen.getByText('No preview')).toBeVisible();
  });

  it('returns to the gallery after deleting a photo with unsaved edits', async () => {
    await renderPhotoDetail();
    await pressControl('Edit');
    await enterText('Title', 'River of copper');

    await deleteOpenPhoto();

    expect(screen.getByText('3 skies, all on this phone')).toBeVisible();
  });
});

describe('photo location', () => {
  it('comes from the current position', async () => {
    await openLocationChoices();

    await pressControl(/^Current position/);

    expect(screen.getByRole('button', { name: 'Location: 38.7160° N, 9.1310° W' })).toBeVisible();
  });

  it('comes from a saved spot', async () => {
    const { standIns } = await openLocationChoices();

    await chooseCapeSpot();
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      { spotId: CAPE_SPOT.id, latitude: CAPE_SPOT.latitude },
    ]);
  });

  it('offers no saved spot to a user who has none', async () => {
    await pickFromLibrary();

    await pressControl(/^Location:/);

    expect(screen.queryByText('Saved spot')).toBeNull();
  });

  it('comes from the map', async () => {
    await openLocationChoices();

    await pressControl(/^Pick on the map/);
    fireEvent(screen.getByTestId('map'), 'press', { latitude: 38.7, longitude: -9.2 });
    await pressControl('Use this point');

    expect(screen.getByRole('button', { name: 'Location: 38.7000° N, 9.2000° W' })).toBeVisible();
  });

  it('can be removed', async () => {
    const { standIns } = await pickFromLibrary();

    await pressControl(/^Location:/);
    await pressControl('Remove location');
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([
      { latitude: null, longitude: null, kind: 'sunset' },
    ]);
  });

  it('determines the kind of a new photo', async () => {
    await openLocationChoices();

    await chooseCapeSpot();

    expect(screen.getByRole('radio', { name: 'Sunset' })).toBeChecked();
  });

  it('does not replace a kind that the user chose', async () => {
    await pickFromLibrary();
    await pressControl('Other', 'radio');

    await pressControl(/^Location:/);
    await pressControl(/^Current position/);

    expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  });

  it('keeps the coordinates of a spot that is deleted while the editor is open', async () => {
    const { standIns } = await openLocationChoices();
    await chooseCapeSpot();

    await createRepositories(standIns.storage.openDatabase).spots.deleteSpot(CAPE_SPOT.id);
    await savePhoto();

    expect(await listStoredPhotos(standIns)).toMatchObject([{ spotId: null, latitude: CAPE_SPOT.latitude }]);
  });

  it('offers Open Settings when location access is off', async () => {
    const { standIns } = await openLocationChoices();
    standIns.location.permission.state = 'blocked';

    await pressControl(/^Current position/);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('reports a position request that times out', async () => {
    const { standIns } = await openLocationChoices();
    standIns.location.position = 'no-response';

    await pressControl(/^Current position/);
    await advanceTime(POSITION_TIMEOUT_MS);

    expect(screen.getByText('Couldn’t find your position')).toBeVisible();
  });

  it('ignores a position that arrives after the user chose a spot', async () => {
    const { standIns } = await openLocationChoices();
    standIns.location.getCurrentPosition = () => new Promise((resolve) => setTimeout(resolve, 5000, LISBON));
    await pressControl(/^Current position/);

    await chooseCapeSpot();
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Location: Cabo da Roca' })).toBeVisible();
  });
});
