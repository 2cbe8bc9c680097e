import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { FONT_FAMILIES } from '@/theme/typography';

import { createNativeProject } from './createNativeProject';

const ANDROID_MAIN = 'android/app/src/main';
const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.longlight'] };

let project;
let infoPlist;
let manifest;

function readPlist(path) {
  return plist.parse(project.readFile(path));
}

function readAndroidXml(path) {
  return XML.parseXMLAsync(project.readFile(`${ANDROID_MAIN}/${path}`));
}

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(async () => {
  project = createNativeProject({
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  });
  infoPlist = readPlist('ios/Longlight/Info.plist');
  ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
});

afterAll(() => project?.removeDirectory());

describe('iOS project', () => {
  const listUsageKeys = () => Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  it('describes while-using location, the camera, photos and motion, and nothing else', () => {
    expect(listUsageKeys().sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no default usage description from a library', () => {
    expect(listUsageKeys().filter((key) => !infoPlist[key].startsWith('Longlight '))).toEqual([]);
  });

  it('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('supports Live Activities', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  it('registers the scheme of the widget links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('longlight');
  });

  it.each(['Longlight', 'ExpoWidgetsTarget'])('gives %s the app group and no push entitlement', (target) => {
    expect(readPlist(`ios/${target}/${target}.entitlements`)).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  it('has the widget extension target', () => {
    expect(project.readFile('ios/Longlight.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.longlight\.widgets/,
    );
  });

  it('bundles the widget and the Live Activity in the extension', () => {
    expect(project.readFile('ios/ExpoWidgetsTarget/index.swift')).toMatch(
      /SunWidget\(\)\s+WidgetLiveActivity\(\)/,
    );
  });

  it('offers two Home Screen sizes and three Lock Screen accessories', () => {
    expect(project.readFile('ios/ExpoWidgetsTarget/SunWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular, .accessoryCircular, .accessoryInline]',
    );
  });

  it('has the iOS map key', () => {
    expect(project.readFile('ios/Longlight/AppDelegate.swift')).toContain('provideAPIKey("ios-key")');
  });
});

describe('Android project', () => {
  it('requests only foreground location, the camera, the network, exact alarms and vibration', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the microphone, activity, overlay and storage permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns off backup and refers to the data extraction rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes every storage domain from cloud backup', async () => {
    const { 'data-extraction-rules': rules } = await readAndroidXml('res/xml/data_extraction_rules.xml');

    expect(rules['cloud-backup'][0].exclude.map(({ $ }) => $.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('declares the widget receiver and no other', () => {
    expect(manifest.application[0].receiver.map(({ $ }) => $['android:name'])).toEqual(['.widget.SunWidget']);
  });

  it('refreshes the widget every 30 minutes', async () => {
    const { 'appwidget-provider': provider } = await readAndroidXml('res/xml/widgetprovider_sunwidget.xml');

    expect(provider.$['android:updatePeriodMillis']).toBe('1800000');
  });

  it.each([
    ...Object.values(FONT_FAMILIES).map((fontFamily) => `assets/fonts/${fontFamily}.ttf`),
    'res/drawable-xxhdpi/notification_icon.png',
  ])('contains %s, which native code loads by name', (path) => {
    expect(project.readFile(`${ANDROID_MAIN}/${path}`)).not.toBe('');
  });

  it('leaves out the barcode scanner libraries', () => {
    expect(project.readFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
  });

  it('has the Android map key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

describe('app configuration', () => {
  it('tells the app which platform has a map key', () => {
    const configJson = project.runTool(['expo', 'config', '--type', 'public', '--json'], {
      GOOGLE_MAPS_ANDROID_API_KEY: '',
    });

    expect(JSON.parse(configJson).extra.hasGoogleMapsKey).toEqual({ ios: true, android: false });
  });

  it.each([
    ['apple', ['CloudBackupModule']],
    [
      'android',
      [
        'app.longlight.notifications.CountdownNotificationModule',
        'app.longlight.notifications.ExactAlarmModule',
      ],
    ],
  ])('autolinks the local module for %s', (platform, classNames) => {
    const resolutionJson = project.runTool([
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);

    expect(classNames.filter((className) => !resolutionJson.includes(`"${className}"`))).toEqual([]);
  });
});
