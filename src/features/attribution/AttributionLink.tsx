import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DataSource } from '@/content/dataSources';

import { useOpenUrl } from './useOpenUrl';

/** The credit that a provider's terms require beside its data. */
export function AttributionLink({ source }: { source: DataSource }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(source.url)} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
        {source.credit}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding visible space.
  link: { alignSelf: 'center', justifyContent: 'center', marginVertical: -10, paddingVertical: 10 },
  text: { textDecorationLine: 'underline' },
});
