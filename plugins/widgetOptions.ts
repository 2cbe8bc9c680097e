import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { MINUTE_MS } from '../src/domain/time/units';
import { SUN_WIDGET_NAME } from '../src/widgets/nativeNames';

const DISPLAY_NAME = 'Golden hour';

/** Returns the options of the expo-widgets plugin. The app and the extension share data through the app group. */
export function createIosWidgetOptions(appIdentifier: string): object {
  return {
    bundleIdentifier: `${appIdentifier}.widgets`,
    groupIdentifier: `group.${appIdentifier}`,
    widgets: [
      {
        name: SUN_WIDGET_NAME,
        displayName: DISPLAY_NAME,
        description: 'Counts down to golden hour, sunrise and sunset.',
        ios: {
          contentMarginsDisabled: true,
          supportedFamilies: [
            'systemSmall',
            'systemMedium',
            'accessoryRectangular',
            'accessoryCircular',
            'accessoryInline',
          ],
        },
      },
    ],
  };
}

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
    './node_modules/@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
    './node_modules/@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
  ],
  widgets: [
    {
      name: SUN_WIDGET_NAME,
      label: DISPLAY_NAME,
      description: 'The day’s golden hour, sunrise and sunset.',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      previewImage: './assets/widget-preview.png',
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * MINUTE_MS,
    },
  ],
};
