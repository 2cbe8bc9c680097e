import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useSetting } from '@/state/hooks/usePreferences';

import { usePendingLibraryImport } from '../photo-import/usePendingLibraryImport';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabLayout(): ReactElement {
  usePendingLibraryImport();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
