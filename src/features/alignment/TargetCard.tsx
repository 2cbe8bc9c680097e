import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SPACING } from '@/theme';

import { HeadingSheet } from './HeadingSheet';
import type { AlignmentForm } from './useAlignmentForm';

interface TargetCardProps {
  form: AlignmentForm;
  onOpenMap(): void;
}

const COLUMN_GAP = SPACING.md;

export function TargetCard({ form, onOpenMap }: TargetCardProps): ReactElement {
  const { control, submitSearch, applyTarget } = form;
  const [isCompassOpen, setIsCompassOpen] = useState(false);

  return (
    <Card title="Choose a target">
      <View style={styles.sources}>
        <View style={styles.source}>
          <Button
            label="Map"
            accessibilityLabel="Choose the target on the map"
            icon="map-outline"
            variant="tonal"
            onPress={onOpenMap}
            style={styles.sourceButton}
          />
        </View>
        <View style={styles.source}>
          <Button
            label="Compass"
            accessibilityLabel="Take the compass heading"
            icon="compass-outline"
            variant="tonal"
            onPress={() => setIsCompassOpen(true)}
            style={styles.sourceButton}
          />
        </View>
      </View>
      <View style={styles.fields}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="bearingDeg"
            label="Bearing (°)"
            placeholder="0 to 360"
            hint="From true north"
            keyboardType="decimal-pad"
            returnKeyType="done"
            onSubmitEditing={submitSearch}
          />
        </View>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="sunAltitudeDeg"
            label="Sun height (°)"
            placeholder="Optional"
            hint="Above the horizon"
            keyboardType="decimal-pad"
            returnKeyType="done"
            onSubmitEditing={submitSearch}
          />
        </View>
      </View>
      <Button label="Find dates" onPress={submitSearch} />
      {isCompassOpen && (
        <HeadingSheet
          onConfirm={(bearingDeg) => applyTarget({ bearingDeg, point: null })}
          onClose={() => setIsCompassOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -COLUMN_GAP / 2 },
  // Each button has the width of the field below it, and wraps if its label needs more.
  source: { flexGrow: 1, minWidth: '50%', paddingHorizontal: COLUMN_GAP / 2 },
  sourceButton: { paddingHorizontal: SPACING.xs },
  fields: { flexDirection: 'row', gap: COLUMN_GAP },
  field: { flex: 1 },
});
