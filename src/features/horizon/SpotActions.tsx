import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/WrapRow';
import type { ActiveLocation } from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';
import { useStores } from '@/state/AppContext';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';
import { SPACING } from '@/theme';

import { EditSpotSheet } from '../spots/EditSpotSheet';
import { SaveSpotSheet } from '../spots/SaveSpotSheet';

export function SpotActions({ location }: { location: ActiveLocation }): ReactElement {
  const stores = useStores();
  const activeSpot = useActiveSpot();
  const [isSaving, setIsSaving] = useState(false);
  const [editedSpot, setEditedSpot] = useState<Spot | null>(null);

  function openSaveSheet(): void {
    const { permission, positionStatus, selectPosition } = stores.location.getState();
    // The user can have moved since the position was read.
    const canRefresh = permission === 'granted' && positionStatus !== 'locating';
    if (location.source === 'position' && canRefresh) void selectPosition();
    setIsSaving(true);
  }

  return (
    <>
      <WrapRow>
        {activeSpot ? (
          <Button
            label="Edit spot"
            icon="create-outline"
            onPress={() => setEditedSpot(activeSpot)}
            style={styles.button}
          />
        ) : (
          <Button label="Save spot" icon="bookmark-outline" onPress={openSaveSheet} style={styles.button} />
        )}
        <Button
          label="My spots"
          icon="list-outline"
          variant="tonal"
          onPress={() => router.navigate('/spots')}
          style={styles.button}
        />
      </WrapRow>
      {isSaving && <SaveSpotSheet location={location} onClose={() => setIsSaving(false)} />}
      {editedSpot && <EditSpotSheet spot={editedSpot} onClose={() => setEditedSpot(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Both buttons fit one row on a 320 pt screen.
  button: { paddingHorizontal: SPACING.md },
});
