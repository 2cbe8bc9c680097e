import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FullWidthArtwork } from '@/components/artwork/FullWidthArtwork';
import { FAMOUS_LOCATION_SCENES } from '@/components/artwork/scenes/famousLocationScenes';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { FAMOUS_LOCATIONS } from '@/content/famous-locations';
import { formatCoordinates } from '@/domain/location/coordinates';
import { attachUnits } from '@/domain/text/lineBreaks';
import { RADII } from '@/theme';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { FamousLocationActions } from './FamousLocationActions';
import { TodayCard } from './TodayCard';

export function FamousLocationScreen(): ReactElement {
  const { famousId } = useLocalSearchParams<{ famousId: string }>();
  const location = FAMOUS_LOCATIONS.find(({ id }) => id === famousId);
  if (!location) return <NotFoundScreen />;

  return (
    <StackScreen title={location.name} subtitle={location.country}>
      <FullWidthArtwork createScene={FAMOUS_LOCATION_SCENES[location.id]} borderRadius={RADII.hero} />
      <FamousLocationActions location={location} />
      <Card>
        <ListRow
          icon="location-outline"
          title={location.viewpoint}
          subtitle={attachUnits(formatCoordinates(location))}
        />
        <Text>{attachUnits(location.blurb)}</Text>
        <Text variant="caption" color="textSecondary">
          The position is approximate. Check access and opening times before you travel.
        </Text>
      </Card>
      <TodayCard location={location} />
    </StackScreen>
  );
}
