import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

interface ReadoutRowProps extends PropsWithChildren {
  /** For each child, the width that fits its longest value at the default text size. */
  tileWidths: readonly number[];
}

/** Like `WrapRow`, but a tile's width does not depend on its content, so it stays constant during a scrub. */
export function ReadoutRow({ tileWidths, children }: ReadoutRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  return (
    <View style={styles.row}>
      {tileWidths.map((tileWidth, index) => (
        <View key={index} style={[styles.cell, { flexBasis: tileWidth * fontScale }]}>
          {tiles[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
