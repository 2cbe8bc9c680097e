import { type PropsWithChildren, type ReactElement, useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetLayerContext } from './SheetLayerContext';

/**
 * Contains one sheet and its backdrop, and keeps a screen reader in the top sheet. `aria-modal` on a `View`
 * has no native effect: VoiceOver ignores the siblings of a modal view, and TalkBack needs each of them hidden.
 */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const layerId = useId();
  const { topLayerId, addLayer } = useContext(SheetLayerContext);
  useEffect(() => addLayer(layerId), [addLayer, layerId]);
  const isTopLayer = layerId === topLayerId;

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isTopLayer}
      importantForAccessibility={isTopLayer ? 'auto' : 'no-hide-descendants'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
