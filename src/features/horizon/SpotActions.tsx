import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/WrapRow';
import type { ActiveLocation } from '@/domain/location/location';
import type { Spot } from '@/domain/spots/spot';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';
import { SPACING } from '@/theme';

import { EditSpotSheet } from '../spots/EditSpotSheet';
import { SaveSpotSheet } from '../spots/SaveSpotSheet';

export function SpotActions({ location }: { location: ActiveLocation }): ReactElement {
  const activeSpot = useActiveSpot();
  const [isSaving, setIsSaving] = useState(false);
  const [editedSpot, setEditedSpot] = useState<Spot | null>(null);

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
          <Button
            label="Save spot"
            icon="bookmark-outline"
            onPress={() => setIsSaving(true)}
            style={styles.button}
          />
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
