import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { DATA_SOURCES, NOMINATIM_POLICY_URL } from '@/content/dataSources';
import { DEFAULT_SEARCH_SERVER_URL } from '@/domain/settings/settings';
import { useSetting } from '@/state/hooks/usePreferences';

import { useOpenUrl } from '../attribution/useOpenUrl';
import { SearchServerSheet } from './SearchServerSheet';

const SOURCE_ROWS = [
  { ...DATA_SOURCES.weather, icon: 'cloud-outline', title: 'Forecast' },
  { ...DATA_SOURCES.sunTimes, icon: 'sunny-outline', title: 'Sunrise and sunset' },
  { ...DATA_SOURCES.placeSearch, icon: 'search-outline', title: 'Places' },
  { ...DATA_SOURCES.map, icon: 'map-outline', title: 'Map' },
] as const;

export function DataSourcesScreen(): ReactElement {
  const openUrl = useOpenUrl();
  const [serverUrl] = useSetting('searchServerUrl');
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const linkIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <StackScreen title="Data sources">
      <Card title="Credits">
        {SOURCE_ROWS.map(({ credit, url, icon, title }) => (
          <ListRow
            key={url}
            icon={icon}
            title={title}
            subtitle={credit}
            trailing={linkIcon}
            onPress={() => openUrl(url)}
          />
        ))}
        <Text variant="caption" color="textSecondary">
          Scores are derived from Open-Meteo’s data, licensed under CC BY 4.0. OpenStreetMap’s data is under
          the Open Database License.
        </Text>
      </Card>
      <Card title="Place search">
        <Text color="textSecondary">
          OpenStreetMap’s search server is shared and runs on donations. If it stops answering, you can switch
          to another.
        </Text>
        <ListRow
          icon="server-outline"
          title="Search server"
          subtitle={serverUrl === DEFAULT_SEARCH_SERVER_URL ? 'OpenStreetMap' : new URL(serverUrl).host}
          onPress={() => setIsServerSheetOpen(true)}
        />
        <ListRow
          icon="document-text-outline"
          title="Nominatim usage policy"
          trailing={linkIcon}
          onPress={() => openUrl(NOMINATIM_POLICY_URL)}
        />
      </Card>
      {isServerSheetOpen && <SearchServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </StackScreen>
  );
}
