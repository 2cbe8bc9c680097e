import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { useAppStore, useStores } from '@/state/AppContext';
import { usePlanningState } from '@/state/hooks/usePlanningState';
import { useSetting } from '@/state/hooks/usePreferences';
import { loadJournal } from '@/state/loadJournal';
import type { SpotSettingKey } from '@/state/planningState';
import { MIN_TOUCH_SIZE } from '@/theme';

import { SpotPickerSheet } from '../spots/SpotPickerSheet';

interface BackgroundLocationCardProps {
  title: string;
  settingKey: SpotSettingKey;
}

const DEFAULT_OPTION = { title: 'Last-used location', subtitle: 'Follows the place that is open in the app' };

/** Chooses the location that reminders or widgets follow. */
export function BackgroundLocationCard({ title, settingKey }: BackgroundLocationCardProps): ReactElement {
  const stores = useStores();
  const [spotId, setSpotId] = useSetting(settingKey);
  const planning = usePlanningState(settingKey);
  const areSpotsLoading = useAppStore('spots', (state) => state.loadStatus === 'loading');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (areSpotsLoading) {
    return (
      <Card title={title}>
        <Skeleton height={MIN_TOUCH_SIZE} />
      </Card>
    );
  }
  if (planning.status === 'unresolved') {
    return (
      <Card title={title}>
        <Notice
          icon="alert-circle-outline"
          title="Couldn’t open your spots"
          message="The spot that you chose stays in use. Changes apply once your spots open again."
          action={{ label: 'Try again', onPress: () => loadJournal(stores) }}
        />
      </Card>
    );
  }

  const location = planning.status === 'ready' ? planning.input.location : null;
  const rowProps =
    spotId !== null && location?.spotId === spotId
      ? ({ icon: 'bookmark-outline', title: location.name, subtitle: 'Always this spot' } as const)
      : ({
          icon: 'navigate-outline',
          title: DEFAULT_OPTION.title,
          subtitle: location?.name ?? 'None yet',
        } as const);

  return (
    <Card title={title}>
      <ListRow {...rowProps} onPress={() => setIsPickerOpen(true)} />
      {!location && (
        <Notice
          icon="location-outline"
          tone="primary"
          message="Longlight needs a place before it can work out any sun times."
          action={{ label: 'Choose a place', onPress: () => router.navigate('/place-search') }}
        />
      )}
      {isPickerOpen && (
        <SpotPickerSheet
          title={title}
          selectedSpotId={spotId}
          defaultOption={DEFAULT_OPTION}
          onSelect={(spot) => setSpotId(spot?.id ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
