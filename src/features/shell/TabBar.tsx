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
  const activeRoute = state.routes[state.index];

  function handleTabPress(routeName: string): void {
    if (routeName !== activeRoute?.name) navigation.navigate(routeName);
    // `useScrollToTop` listens for this event.
    else navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {TABS.map(({ routeName, label, icon, activeIcon }) => {
        const isActive = routeName === activeRoute?.name;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => handleTabPress(routeName)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
              <Icon name={isActive ? activeIcon : icon} size={23} color={color} />
            </View>
            <Text variant="micro" color={color} numberOfLines={1} style={styles.label}>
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
    paddingHorizontal: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3 },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 32,
    // The pill can overflow a short label, which leaves more space between the labels on a narrow screen.
    marginHorizontal: -2,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  label: { letterSpacing: -0.2 },
  activeIconPill: { backgroundColor: colors.primaryContainer },
}));
