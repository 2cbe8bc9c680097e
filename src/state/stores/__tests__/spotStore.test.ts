import { createRepositories } from '@/data/repositories/createRepositories';

import { LISBON } from '../../../../dev/sample-data/locations';
import { createClockStandIn } from '../../../../dev/stand-ins/clockStandIn';
import { openMemoryDatabase } from '../../../../test/support/openMemoryDatabase';
import { createSpotStore } from '../spotStore';

async function createStoreWithSpot() {
  const repositories = createRepositories(openMemoryDatabase);
  const store = createSpotStore({ clock: createClockStandIn(), createId: () => 'spot-1' }, repositories);
  await store.getState().addSpot(LISBON);
  return { ...store.getState(), listStoredSpots: repositories.spots.listSpots };
}

describe('spot store', () => {
  it('keeps both of two concurrent updates', async () => {
    const { updateSpot, listStoredSpots } = await createStoreWithSpot();

    await Promise.all([
      updateSpot('spot-1', { name: 'Terrace' }),
      updateSpot('spot-1', { timeZone: 'Europe/Madrid' }),
    ]);

    expect(await listStoredSpots()).toMatchObject([{ name: 'Terrace', timeZone: 'Europe/Madrid' }]);
  });

  it('does not let a concurrent update insert a deleted spot again', async () => {
    const { deleteSpot, updateSpot, listStoredSpots } = await createStoreWithSpot();

    await Promise.allSettled([deleteSpot('spot-1'), updateSpot('spot-1', { timeZone: 'Europe/Madrid' })]);

    expect(await listStoredSpots()).toEqual([]);
  });

  it('accepts a write after a rejected one', async () => {
    const { updateSpot, listStoredSpots } = await createStoreWithSpot();
    await expect(updateSpot('spot-1', { latitude: 91 })).rejects.toThrow();

    await updateSpot('spot-1', { name: 'Terrace' });

    expect(await listStoredSpots()).toMatchObject([{ name: 'Terrace', latitude: LISBON.latitude }]);
  });
});
