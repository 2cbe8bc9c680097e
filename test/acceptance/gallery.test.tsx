import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_LIBRARY_PHOTO, TEXT_FILE } from '../../dev/sample-data/photos/libraryFiles';
import { seedSamplePhotos } from '../../dev/scenarios/seedPhotos';
import { deleteOpenPhoto, pickFromLibrary, savePhoto } from '../support/gallery';
import { pressControl, renderApp } from '../support/renderApp';

const countTiles = () => screen.queryAllByTestId('photo-tile').length;

describe('gallery', () => {
  it('blocks a save without a title, then shows the titled photo in the grid (acceptance check 6)', async () => {
    await pickFromLibrary();

    await pressControl('Save');
    expect(screen.getByText('Title required')).toBeVisible();

    await savePhoto('Evening glow');
    expect(screen.getByTestId('photo-tile')).toHaveTextContent(/Evening glow/);
  });

  it('is empty, with no files left, after its one photo is deleted (acceptance check 7)', async () => {
    const { standIns } = await renderApp({
      route: '/gallery',
      prepareStandIns: (standIns) => seedSamplePhotos(standIns, 1),
    });
    await pressControl(/Tagus on fire/);

    await deleteOpenPhoto();

    expect(screen.getByText('Your collection is empty.')).toBeVisible();
    expect(screen.getByText('Capture your first sky.')).toBeVisible();
    expect(standIns.files.listStoredPaths()).toEqual([]);
  });

  it('groups the photos by month under their count', async () => {
    await renderApp({ route: '/gallery', scenario: 'demo', now: '2027-10-08T12:00:00Z' });

    expect(screen.getByText('4 skies, all on this phone')).toBeVisible();
    expect(screen.getAllByText(/ 2027$/).map((heading) => heading.props.children)).toEqual([
      'October 2027',
      'September 2027',
    ]);
  });

  it('draws the tiles from thumbnails', async () => {
    await renderApp({ route: '/gallery', scenario: 'demo' });

    const uris = screen
      .getAllByTestId('photo-image', { includeHiddenElements: true })
      .map((image) => image.props.source[0].uri);

    expect(uris).toEqual(Array(4).fill(expect.stringContaining('/thumbnails/')));
  });

  it('filters by kind', async () => {
    await renderApp({ route: '/gallery', scenario: 'demo' });

    await pressControl('Sunrise', 'radio');

    expect(screen.getByTestId('photo-tile')).toHaveTextContent(/Fog over Sintra/);
    expect(screen.getByText('1 of 4 skies')).toBeVisible();
  });

  it('offers a way back from a filter without photos', async () => {
    await renderApp({ route: '/gallery', scenario: 'unusual-photos' });
    await pressControl('Sunrise', 'radio');
    expect(screen.getByText('No sunrises yet')).toBeVisible();

    await pressControl('Show all');

    expect(countTiles()).toBe(4);
  });

  it('shows a placeholder for a missing file', async () => {
    await renderApp({ route: '/gallery', scenario: 'unusual-photos' });

    expect(screen.getByRole('button', { name: /Midnight sun/ })).toHaveTextContent(/File missing/);
  });

  it('shows a placeholder for a thumbnail that fails to load', async () => {
    await renderApp({ route: '/gallery', scenario: 'demo' });
    const [image] = screen.getAllByTestId('photo-image', { includeHiddenElements: true });

    fireEvent(image, 'error', { nativeEvent: { error: 'decoding failed' } });

    expect(screen.getByText('No preview')).toBeVisible();
  });

  it('mounts as many tiles for 5,000 photos as for 500', async () => {
    await renderApp({ route: '/gallery', scenario: 'medium-journal' });
    const mediumTileCount = countTiles();
    screen.unmount();

    await renderApp({ route: '/gallery', scenario: 'large-journal' });

    expect(screen.getByText('5,000 skies, all on this phone')).toBeVisible();
    expect(mediumTileCount).toBeGreaterThan(0);
    expect(countTiles()).toBe(mediumTileCount);
  });

  it('does not claim to be empty when the database cannot be opened', async () => {
    await renderApp({ route: '/gallery', scenario: 'database-error' });

    expect(screen.getByText('Couldn’t open your journal')).toBeVisible();
  });

  it('opens Inspiration from the header', async () => {
    const { getPathname } = await renderApp({ route: '/gallery' });

    await pressControl('Inspiration');

    expect(getPathname()).toBe('/inspiration');
  });

  it.each([
    [/^Camera/, '/photos/camera'],
    [/^Library/, '/photos/new'],
  ])('offers %s behind the add button', async (sourceName, expectedPathname) => {
    const { getPathname } = await renderApp({ route: '/gallery', scenario: 'demo' });

    await pressControl('Add a photo');
    await pressControl(sourceName);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('photo library', () => {
  it('stays on the gallery when the picker is cancelled', async () => {
    const { getPathname } = await pickFromLibrary([]);

    expect(getPathname()).toBe('/gallery');
  });

  it('offers Open Settings when the picker is refused', async () => {
    const { standIns } = await renderApp({ route: '/gallery', scenario: 'photo-access-denied' });

    await pressControl('Library');
    await pressControl('Open Settings');

    expect(standIns.systemUi.settingsOpenCount).toBe(1);
  });

  it('no longer reports a failed pick after the user has left the gallery', async () => {
    await renderApp({ route: '/gallery', scenario: 'photo-access-denied' });
    await pressControl('Library');
    expect(screen.getByText('Couldn’t get your photos')).toBeVisible();

    await pressControl('Inspiration');
    await pressControl('Back');

    expect(screen.queryByText('Couldn’t get your photos')).toBeNull();
  });

  it('refuses a file over 100 MB', async () => {
    await pickFromLibrary([{ fileName: 'panorama.tif', bytes: new Uint8Array(100_000_001) }]);

    expect(screen.getByText('This file is over 100 MB')).toBeVisible();
  });

  it('lets the user replace a file that is not an image', async () => {
    const { standIns } = await pickFromLibrary([TEXT_FILE]);
    expect(screen.getByText('This file isn’t a photo')).toBeVisible();
    standIns.photoPicker.chooseFiles = async () => [SAMPLE_LIBRARY_PHOTO];

    await pressControl('Choose another');
    await savePhoto();

    expect(countTiles()).toBe(1);
  });

  it('continues an import during which Android destroyed the activity', async () => {
    await renderApp({
      prepareStandIns: ({ photoPicker }) => photoPicker.pendingFiles.push(SAMPLE_LIBRARY_PHOTO),
    });

    expect(screen.getByLabelText('Camera')).toHaveDisplayValue('FUJIFILM X-T5');
  });

  it.each(['/photos/new', '/photos/import'])('redirects a link to %s to the gallery', async (route) => {
    const { getPathname } = await renderApp({ route });

    expect(getPathname()).toBe('/gallery');
  });
});
