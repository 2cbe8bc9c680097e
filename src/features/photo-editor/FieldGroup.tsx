import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

interface FieldGroupProps extends PropsWithChildren {
  /** For sighted users; the control has its own accessible name. */
  label: string;
  hint?: string;
}

/** Gives another kind of control the label and hint that a `TextField` has. */
export function FieldGroup({ label, hint, children }: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="captionBold" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
