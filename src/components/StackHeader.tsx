import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?(): void;
}

/** The header of a pushed screen. `children` are trailing actions. */
export function StackHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactElement {
  return (
    <HeaderRow>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, marginLeft: SPACING.xs } });
