import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { Touchable } from '@/components/Touchable';
import { MAX_IMPORT_COUNT } from '@/domain/photos/sourceFile';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, RADII, SCREEN_MARGIN, useTheme } from '@/theme';

import type { LibraryImport } from '../photo-import/useLibraryImport';

export const ADD_BUTTON_SIZE = 58;
const SNACKBAR_CLEARANCE = 72;

export function AddPhotoButton({ library }: { library: LibraryImport }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSnackbar = useAppStore('snackbar', (state) => state.message !== null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(hasSnackbar ? -SNACKBAR_CLEARANCE : 0) }],
  }));

  function chooseSource(openSource: () => void): void {
    setIsSheetOpen(false);
    openSource();
  }

  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <Touchable
        aria-label="Add a photo"
        aria-busy={library.isOpen}
        disabled={library.isOpen}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        {library.isOpen ? (
          <ActivityIndicator color={colors.onPrimary} aria-hidden />
        ) : (
          <Icon name="add" size={30} color="onPrimary" />
        )}
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Add a photo" onClose={() => setIsSheetOpen(false)}>
          <ListRow
            icon="camera-outline"
            title="Camera"
            subtitle="Capture the sky now"
            onPress={() => chooseSource(() => router.navigate('/photos/camera'))}
          />
          <ListRow
            icon="images-outline"
            title="Library"
            subtitle={`Pick up to ${MAX_IMPORT_COUNT} photos`}
            onPress={() => chooseSource(library.openLibrary)}
          />
        </Sheet>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  anchor: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
