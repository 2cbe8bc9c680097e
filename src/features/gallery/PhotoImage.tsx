import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad' | 'blurRadius'> {
  uri: string;
}

/**
 * Fills its parent, which carries the accessible name. It decodes the file at the size of the view, and writes
 * nothing to the disk cache, where a copy would remain after the photo is deleted.
 */
export function PhotoImage({ uri, ...imageProps }: PhotoImageProps): ReactElement {
  return (
    <View aria-hidden style={styles.fill}>
      <Image
        testID="photo-image"
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory"
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
