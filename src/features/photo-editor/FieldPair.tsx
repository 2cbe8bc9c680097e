import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

const MIN_FIELD_WIDTH = 120;

/** Two fields of equal width, stacked when the text is too large for both. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
