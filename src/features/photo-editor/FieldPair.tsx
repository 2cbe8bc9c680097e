import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

interface FieldPairProps extends PropsWithChildren {
  /** At the default text size. */
  minFieldWidth?: number;
}

/** Two fields of equal width, stacked when they do not fit side by side. */
export function FieldPair({ minFieldWidth = 120, children }: FieldPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexBasis: minFieldWidth * fontScale }}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
