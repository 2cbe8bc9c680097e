import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad' | 'blurRadius'> {
  uri: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ uri, ...imageProps }: PhotoImageProps): ReactElement {
  return (
    <View aria-hidden style={styles.fill}>
      <Image
        testID="photo-image"
        source={uri}
        recyclingKey={uri}
        // A copy in the disk cache would remain after the photo is deleted.
        cachePolicy="memory"
        // Decodes at the size that fits the view, which bounds the memory use but would blur a cropped image.
        enforceEarlyResizing={imageProps.contentFit === 'contain'}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
