import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { HeaderRow } from './HeaderRow';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabHeaderProps extends PropsWithChildren {
  caption: string;
  title: string;
  /** Uses a smaller title, for a long one or a narrow screen. */
  isCompact?: boolean;
  titleLineCount?: number;
  /** Makes the title a button with a disclosure chevron. */
  titleAction?: { accessibilityLabel: string; onPress(): void };
}

/** The header of a tab. `children` are icon buttons, shown before the Settings button. */
export function TabHeader({
  caption,
  title,
  isCompact,
  titleLineCount = 1,
  titleAction,
  children,
}: TabHeaderProps): ReactElement {
  const titles = (
    <>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {caption}
      </Text>
      <View style={styles.titleRow}>
        <Text
          role={titleAction ? undefined : 'heading'}
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </View>
    </>
  );

  return (
    <HeaderRow>
      {titleAction ? (
        <Touchable
          aria-label={titleAction.accessibilityLabel}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
