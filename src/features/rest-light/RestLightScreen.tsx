import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { useAppStore } from '@/state/AppContext';

import { RestLightReminderSwitch } from '../reminders/RestLightReminderSwitch';
import { PlatformStepsCard } from './PlatformStepsCard';
import { RestLightOverview } from './RestLightOverview';
import { RestLightPlacePrompt } from './RestLightPlacePrompt';

export function RestLightScreen(): ReactElement {
  const location = useAppStore('location', (state) => state.activeLocation);
  return (
    <StackScreen title="Rest Light" subtitle={location?.name}>
      {location ? <RestLightOverview location={location} /> : <RestLightPlacePrompt title="This evening" />}
      <PlatformStepsCard />
      <Card>
        <RestLightReminderSwitch />
      </Card>
      <Notice
        icon="information-circle-outline"
        title="Longlight changes no settings"
        message="It only makes suggestions. Warm screens shift colours, so switch back before you edit photos."
      />
    </StackScreen>
  );
}
