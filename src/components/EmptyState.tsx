import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** Fills the free space with an empty, error or permission state. `children` are the buttons for the next step. */
export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <IconDisc name={icon} size={72} color="primary" backgroundColor="primaryContainer" />}
      {illustration}
      <View accessible style={styles.texts}>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.lg,
  },
  texts: { gap: SPACING.sm, maxWidth: 340 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
