// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_WIDGET_OPTIONS, createIosWidgetOptions } from './plugins/widgetOptions';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/theme/palettes';
import { URL_SCHEME } from './src/widgets/nativeNames';

const APP_IDENTIFIER = 'app.longlight';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const USAGE_DESCRIPTIONS = {
  location:
    'Longlight uses your location while it is open, to show where the sun is and to get your local forecast.',
  camera: 'Longlight uses the camera to take photos for your gallery. They stay on this phone.',
  photos: 'Longlight copies the photos that you choose into your gallery. They stay on this phone.',
  // expo-location links the motion APIs, so App Store upload fails (ITMS-90683) without this description.
  motion: 'Longlight uses the motion sensors to point the compass at sunrise and sunset.',
};

const config: ExpoConfig = {
  name: 'Longlight',
  slug: 'longlight',
  version: '1.0.0',
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: DARK_PALETTE.ground,
    },
    // Without it, Android 12 and later can deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and the project template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: {
    hasGoogleMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
  plugins: [
    // Mods run in reverse order, so this one must precede the plugins whose entitlement it removes.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withDataExtractionRules.ts',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: DARK_PALETTE.ground },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: USAGE_DESCRIPTIONS.motion,
      },
    ],
    ['expo-sensors', { motionPermission: USAGE_DESCRIPTIONS.motion }],
    [
      'expo-camera',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_DESCRIPTIONS.photos,
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PALETTE.primary }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ['expo-widgets', createIosWidgetOptions(APP_IDENTIFIER)],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

export default config;
