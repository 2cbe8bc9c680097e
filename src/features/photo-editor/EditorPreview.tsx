import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '@/theme';

import { PhotoImage } from '../gallery/PhotoImage';

interface EditorPreviewProps {
  uri: string;
  thumbnailUri: string | null;
  onError?(): void;
}

/** The whole photo at a fixed height, in front of its blurred thumbnail. */
export function EditorPreview({ uri, thumbnailUri, onError }: EditorPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Your photo" style={styles.frame}>
      <View style={styles.backdrop}>
        {thumbnailUri !== null && <PhotoImage uri={thumbnailUri} blurRadius={24} />}
      </View>
      <PhotoImage uri={uri} contentFit="contain" onError={onError} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { aspectRatio: 3 / 2, borderRadius: RADII.hero, backgroundColor: colors.ground, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: -40, opacity: 0.6 },
}));
