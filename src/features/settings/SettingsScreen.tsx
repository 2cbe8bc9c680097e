import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { listEnabledReminderKinds } from '@/domain/reminders/reminder';
import { formatCount } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { useLastBackupText } from '../backup/useLastBackupText';
import { AboutBanner } from './AboutBanner';
import { DisplayCard } from './DisplayCard';
import { useWidgetLocationText } from './useWidgetLocationText';

export function SettingsScreen(): ReactElement {
  const settings = useAppStore('settings', (state) => state.settings);
  const widgetLocationText = useWidgetLocationText();
  const lastBackupText = useLastBackupText();
  const reminderCount = listEnabledReminderKinds(settings).length;

  return (
    <StackScreen title="Settings">
      <DisplayCard />
      <Card title="While the app is closed">
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={reminderCount === 0 ? 'Off' : `${formatCount(reminderCount, 'reminder')} chosen`}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <ListRow
          icon="grid-outline"
          title="Widget location"
          subtitle={widgetLocationText}
          onPress={() => router.navigate('/settings/widget')}
        />
      </Card>
      <Card title="Your data">
        <ListRow
          icon="archive-outline"
          title="Backup and restore"
          subtitle={lastBackupText}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          subtitle="What leaves your phone"
          onPress={() => router.navigate('/settings/privacy')}
        />
      </Card>
      <Card title="About">
        <ListRow
          icon="calculator-outline"
          title="About estimates"
          subtitle="How each figure is made"
          onPress={() => router.navigate('/settings/estimates')}
        />
        <ListRow
          icon="library-outline"
          title="Data sources"
          subtitle="Credits and search server"
          onPress={() => router.navigate('/settings/data-sources')}
        />
      </Card>
      <AboutBanner />
    </StackScreen>
  );
}
