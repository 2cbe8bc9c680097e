import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { PHOTO_KIND_LABELS, PHOTO_KINDS, type PhotoKind } from '@/domain/photos/photo';
import { SPACING } from '@/theme';

import { FieldGroup } from '../photo-editor/FieldGroup';

interface BatchKindFieldProps {
  /** Null is the "Auto" chip. */
  value: PhotoKind | null;
  onChange(kind: PhotoKind | null): void;
}

export function BatchKindField({ value, onChange }: BatchKindFieldProps): ReactElement {
  return (
    <FieldGroup label="Kind" hint="Auto goes by where the sun was in each photo.">
      <View role="radiogroup" aria-label="Kind" style={styles.chips}>
        {[null, ...PHOTO_KINDS].map((kind) => (
          <Chip
            key={kind ?? 'auto'}
            label={kind ? PHOTO_KIND_LABELS[kind] : 'Auto'}
            isSelected={kind === value}
            backgroundColor="surfaceVariant"
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
