import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Alert, Appearance, Share } from 'react-native';

import type { SystemUi } from './SystemUi';

export const nativeSystemUi: SystemUi = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (fileUri) => shareAsync(fileUri),
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setRootBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
