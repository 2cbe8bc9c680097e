import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {TABS.map(({ routeName, label, icon, activeIcon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
              <Icon name={isActive ? activeIcon : icon} size={23} color={color} />
            </View>
            <Text variant="micro" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3 },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  activeIconPill: { backgroundColor: colors.primaryContainer },
}));
