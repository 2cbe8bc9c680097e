import { LISBON, OIA } from '../../../../dev/sample-data/locations';
import { createLocationStandIn } from '../../../../dev/stand-ins/locationStandIn';
import { createLocationStore } from '../locationStore';

function createGrantedStore() {
  const locationService = createLocationStandIn();
  locationService.permission.state = 'granted';
  return { locationService, store: createLocationStore({ locationService }, null) };
}

describe('location store', () => {
  it('does not let a late position replace a place chosen after the request', async () => {
    const { store } = createGrantedStore();

    const positionRequest = store.getState().selectPosition();
    store.getState().selectPlace(OIA);
    await positionRequest;

    expect(store.getState().activeLocation).toMatchObject(OIA);
  });

  it('does not let a refresh cancel a pending position request', async () => {
    const { store } = createGrantedStore();

    const [wasSelected] = await Promise.all([
      store.getState().selectPosition(),
      store.getState().refreshPosition(),
    ]);

    expect(wasSelected).toBe(true);
  });

  it('ignores a position change of about 10 m', async () => {
    const { locationService, store } = createGrantedStore();
    await store.getState().refreshPosition();
    const expectedLocation = store.getState().activeLocation;

    locationService.position = { ...LISBON, latitude: LISBON.latitude + 0.0001 };
    await store.getState().refreshPosition();

    expect(store.getState().activeLocation).toBe(expectedLocation);
  });
});
