import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { WIDGET_TIMELINE_DAYS } from '@/domain/widgets/buildWidgetTimeline';
import type { WidgetService } from '@/services/widget/WidgetService';
import { useDependencies } from '@/state/AppContext';

import { BackgroundLocationCard } from '../background-location/BackgroundLocationCard';
import { HomeWidgetPreview } from './HomeWidgetPreview';
import { IosWidgetPreviews } from './IosWidgetPreviews';
import { PinWidgetButton } from './PinWidgetButton';
import { useWidgetContent } from './useWidgetContent';

const INSTRUCTIONS: Record<WidgetService['platform'], ListRowProps[]> = {
  ios: [
    {
      icon: 'apps-outline',
      title: 'On the Home Screen',
      subtitle: 'Touch and hold an empty area, tap Edit or +, then Add Widget, and choose Longlight.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'On the Lock Screen',
      subtitle: 'Touch and hold it, tap Customise, then the space by the clock, and choose Longlight.',
    },
  ],
  android: [
    {
      icon: 'apps-outline',
      title: 'On the Home Screen',
      subtitle: 'Touch and hold an empty area, tap Widgets, then drag Longlight into place.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'On the Lock Screen',
      subtitle: 'For a countdown there, tap Start live tracking on the Golden Hour tab.',
    },
  ],
};

export function WidgetScreen(): ReactElement {
  const { platform } = useDependencies().widgetService;
  const content = useWidgetContent();
  return (
    <StackScreen title="Widgets">
      <BackgroundLocationCard title="Widget location" settingKey="widgetSpotId" />
      {content && platform === 'ios' && <IosWidgetPreviews content={content} />}
      {content && platform === 'android' && (
        <>
          <HomeWidgetPreview content={content} layout="android" />
          <PinWidgetButton />
        </>
      )}
      <Card title="How to add one">
        {INSTRUCTIONS[platform].map((instruction) => (
          <ListRow key={instruction.title} {...instruction} />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        Times follow the clock at the widget location. Widgets stay right for {WIDGET_TIMELINE_DAYS} days
        after you last open Longlight. They never read your position.
      </Text>
    </StackScreen>
  );
}
