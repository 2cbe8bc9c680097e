import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WrapRow } from '@/components/WrapRow';
import type { ActiveLocation } from '@/domain/location/location';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';

import { useRestLight } from './useRestLight';
import { WarmthBar } from './WarmthBar';

export function RestLightCard({ location }: { location: ActiveLocation }): ReactElement {
  const { title, detail, schedule } = useRestLight(location);
  return (
    <Touchable onPress={() => router.navigate('/rest-light')}>
      <Card title="Rest Light" accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}>
        <View>
          <Text variant="heading">{attachLastWord(title)}</Text>
          <Text variant="caption" color="textSecondary">
            {attachUnits(detail)}
          </Text>
        </View>
        <WarmthBar stage={schedule?.stage} />
        {schedule && (
          <WrapRow>
            <StatTile label="Sunset" value={schedule.nightShiftTime} />
            <StatTile label="Night shift" value={schedule.nightShiftTime} />
            <StatTile label="Go warmer" value={schedule.warmerTime} />
          </WrapRow>
        )}
        {location.source !== 'position' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            Local time at {location.name}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
