import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetLayerContext } from './SheetLayerContext';

/** Renders sheets above `children`, and hides `children` from TalkBack while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const addLayer = useCallback((layerId: string) => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, []);

  return (
    <SheetLayerContext value={{ topLayerId: layerIds.at(-1), addLayer }}>
      <BottomSheetModalProvider>
        <View
          // With view flattening, each change of the next prop would reparent the native screens.
          collapsable={false}
          importantForAccessibility={layerIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetLayerContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
