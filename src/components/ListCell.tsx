import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose `data` can shrink. FlashList throws for a layout event that arrives
 * after its index was removed, so this sends each event to the cell's current handler, or drops it after unmount.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
