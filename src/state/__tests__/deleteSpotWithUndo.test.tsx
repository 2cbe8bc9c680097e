import { LISBON_EVENING, OIA } from '../../../dev/sample-data/locations';
import { DEMO_SPOTS, GRACA_SPOT } from '../../../dev/sample-data/sampleSpots';
import { prepareLaunch } from '../../../dev/scenarios/prepareLaunch';
import { createStandIns, toAppDependencies } from '../../../dev/stand-ins/createStandIns';
import { openMemoryDatabase } from '../../../test/support/openMemoryDatabase';
import { createAppRuntime } from '../createAppRuntime';
import { deleteSpotWithUndo } from '../deleteSpotWithUndo';
import { loadJournal } from '../loadJournal';
import { startActiveSpotSync } from '../subscriptions/startActiveSpotSync';

describe('deleteSpotWithUndo', () => {
  let standIns;
  let stores;

  const runSnackbarAction = () => stores.snackbar.getState().message.action.onPress();
  const listLinkedPhotos = () =>
    stores.photos.getState().photos.filter((photo) => photo.spotId === GRACA_SPOT.id);
  const getActiveLocation = () => stores.location.getState().activeLocation;

  beforeEach(async () => {
    standIns = createStandIns(openMemoryDatabase);
    await prepareLaunch(standIns, { scenario: 'demo', now: LISBON_EVENING });
    const runtime = await createAppRuntime(toAppDependencies(standIns));
    stores = runtime.stores;
    startActiveSpotSync(runtime);
    await loadJournal(stores);
  });

  it('leaves no photo in the store that refers to the deleted spot', async () => {
    expect(listLinkedPhotos()).not.toEqual([]);

    await deleteSpotWithUndo(stores, GRACA_SPOT);

    expect(listLinkedPhotos()).toEqual([]);
  });

  it('keeps the coordinates of the deleted active spot active', async () => {
    await deleteSpotWithUndo(stores, GRACA_SPOT);

    const { latitude, longitude } = GRACA_SPOT;
    expect(getActiveLocation()).toMatchObject({ latitude, longitude, source: 'place', spotId: null });
  });

  it('restores the photo links on Undo', async () => {
    const expectedPhotos = listLinkedPhotos();
    await deleteSpotWithUndo(stores, GRACA_SPOT);

    await runSnackbarAction();

    expect(listLinkedPhotos()).toEqual(expectedPhotos);
  });

  it('restores the photo links on Undo after two concurrent deletions', async () => {
    const expectedPhotos = listLinkedPhotos();
    await Promise.all([deleteSpotWithUndo(stores, GRACA_SPOT), deleteSpotWithUndo(stores, GRACA_SPOT)]);

    await runSnackbarAction();

    expect(listLinkedPhotos()).toEqual(expectedPhotos);
  });

  it('restores the spot at its previous index on Undo', async () => {
    await deleteSpotWithUndo(stores, DEMO_SPOTS[1]);

    await runSnackbarAction();

    expect(stores.spots.getState().spots).toEqual(DEMO_SPOTS);
  });

  it('makes the spot active again on Undo', async () => {
    await deleteSpotWithUndo(stores, GRACA_SPOT);

    await runSnackbarAction();

    expect(getActiveLocation()).toMatchObject({ source: 'spot', spotId: GRACA_SPOT.id });
  });

  it('keeps a location that was chosen between the deletion and Undo', async () => {
    await deleteSpotWithUndo(stores, GRACA_SPOT);
    stores.location.getState().selectPlace(OIA);

    await runSnackbarAction();

    expect(getActiveLocation()).toMatchObject(OIA);
  });

  it('offers a retry after a failed Undo', async () => {
    await deleteSpotWithUndo(stores, GRACA_SPOT);
    standIns.storage.isDiskFull = true;
    await runSnackbarAction();
    expect(stores.snackbar.getState().message.action.label).toBe('Try again');

    standIns.storage.isDiskFull = false;
    await runSnackbarAction();

    expect(stores.spots.getState().spots).toEqual(DEMO_SPOTS);
  });
});
