import { router } from 'expo-router';

import type { FamousLocation } from '@/content/famous-locations';
import type { Spot } from '@/domain/spots/spot';
import { useAppStore, useStores } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';
import type { SpotsState } from '@/state/stores/spotStore';

interface FamousSpot {
  /** The spot that was saved from the famous location, if any. */
  spot: Spot | undefined;
  /** Adds the spot unless it exists. It reports the result in the snackbar, and never rejects. */
  saveSpot(): Promise<void>;
}

export function useFamousSpot(location: FamousLocation): FamousSpot {
  const stores = useStores();
  const findSpot = ({ spots }: SpotsState): Spot | undefined =>
    spots.find(({ famousId }) => famousId === location.id);
  const spot = useAppStore('spots', findSpot);
  const { runTask: saveSpot } = useExclusiveTask(addMissingSpot);

  async function addMissingSpot(): Promise<void> {
    const spotsState = stores.spots.getState();
    const { showSnackbar } = stores.snackbar.getState();
    // Without the stored spots, a duplicate cannot be detected.
    if (spotsState.loadStatus !== 'ready') {
      showSnackbar({ text: `Couldn’t save “${location.name}”. Your journal isn’t available.` });
      return;
    }

    try {
      if (!findSpot(spotsState))
        await spotsState.addSpot({ ...location, note: location.viewpoint, famousId: location.id });
      showSnackbar({
        text: `“${location.name}” is in your spots`,
        action: { label: 'View', onPress: () => router.navigate('/spots') },
      });
    } catch {
      showSnackbar({
        text: `Couldn’t save “${location.name}”. Your phone may be out of storage.`,
        action: { label: 'Try again', onPress: saveSpot },
      });
    }
  }

  return { spot, saveSpot };
}
