import { useAppStore } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';

export function useWidgetLocationText(): string {
  const [spotId] = useSetting('widgetSpotId');
  return useAppStore('spots', ({ spots, loadStatus }) => {
    // The widgets keep following `spotId` while its name cannot be read.
    if (spotId !== null && loadStatus !== 'ready') return 'A saved spot';
    return spots.find(({ id }) => id === spotId)?.name ?? 'Last-used location';
  });
}
