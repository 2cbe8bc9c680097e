import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { DATA_SOURCES } from '@/content/dataSources';
import type { SunDay } from '@/domain/solar';
import { AttributionLink } from '@/features/attribution/AttributionLink';

export function SunTimesSource({ source }: { source: SunDay['source'] }): ReactElement {
  if (source === 'remote') return <AttributionLink source={DATA_SOURCES.sunTimes} />;
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
      Times <Text variant="captionBold">computed</Text> on this phone
    </Text>
  );
}

// As tall as the link that replaces it, so that the cards below do not move when the response arrives.
const styles = StyleSheet.create({ text: { paddingVertical: 3 } });
