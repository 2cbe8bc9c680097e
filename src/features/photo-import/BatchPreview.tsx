import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { SourceFile } from '@/domain/photos/sourceFile';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { PreviewThumbnail } from './PreviewThumbnail';

const MAX_PREVIEW_COUNT = 3;

/** The first files of a batch, and the number of the others. */
export function BatchPreview({ files }: { files: readonly SourceFile[] }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${files.length} chosen photos`} style={styles.row}>
      {files.slice(0, MAX_PREVIEW_COUNT).map((file) => (
        <View key={file.uri} style={styles.cell}>
          <Icon name="image-outline" size={28} color="primary" />
          <PreviewThumbnail source={file} />
        </View>
      ))}
      {files.length > MAX_PREVIEW_COUNT && (
        <View style={styles.cell}>
          <Text variant="heading" color="primary">
            +{files.length - MAX_PREVIEW_COUNT}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 112,
    borderRadius: RADII.tile,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
}));
