import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getCaptureIsoDate } from '@/domain/photos/captureTime';
import { type Photo, PHOTO_KIND_LABELS } from '@/domain/photos/photo';
import { formatDate } from '@/domain/time/formatDate';
import { useDependencies } from '@/state/AppContext';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { CAPTION_SCRIM_COLORS } from '@/theme/photoColors';

import { PhotoImage } from './PhotoImage';
import { useStoredImage } from './useStoredImage';

export const PhotoTile = memo(function PhotoTile({ photo }: { photo: Photo }): ReactElement {
  const styles = useStyles();
  const { fileStorage } = useDependencies();
  const { uri, onError } = useStoredImage(photo.thumbnailPath);
  const date = formatDate(getCaptureIsoDate(photo), 'dayMonth');

  return (
    <Touchable testID="photo-tile" onPress={() => router.navigate(`/photos/${photo.id}`)} style={styles.tile}>
      {uri ? (
        <PhotoImage uri={uri} onError={onError} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-outline" size={32} color="onSkySecondary" />
          <Text variant="caption" color="onSkySecondary">
            {fileStorage.hasFile(photo.filePath) ? 'No preview' : 'File missing'}
          </Text>
        </View>
      )}
      <View style={styles.caption}>
        {uri !== null && <LinearGradient colors={CAPTION_SCRIM_COLORS} style={styles.scrim} />}
        <Text variant="label" color="onSky" numberOfLines={uri ? 2 : 1}>
          {photo.title}
        </Text>
        <Text variant="caption" color="onSky">
          {photo.kind === 'other' ? date : `${PHOTO_KIND_LABELS[photo.kind]} · ${date}`}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    justifyContent: 'flex-end',
    aspectRatio: 0.78,
    borderRadius: RADII.card,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
  },
  caption: { padding: SPACING.md, paddingRight: SPACING.sm },
  scrim: { position: 'absolute', top: -SPACING.xxl, bottom: 0, left: 0, right: 0 },
}));
