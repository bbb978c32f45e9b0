import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

import englishTexts from './locales/en.json';
import { version } from './package.json';

const BUNDLE_IDENTIFIER = 'app.chirin';
// Expo loads this file without the app's modules, so these repeat two theme colours.
const BACKGROUND_COLOR = '#282425';
const ICON_BACKGROUND_COLOR = '#8F2A86';

/** Raises AsyncStorage's database cap on Android from its default of 6 MB. */
const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    gradleConfig.modResults = [...otherItems, { type: 'property', key, value: '64' }];
    return gradleConfig;
  });

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera, but only up to API level 28. */
const withStoragePermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (permission) {
      Object.assign(permission.$, {
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return manifestConfig;
  });

/** Drops the `fetch` mode that expo-task-manager adds: App Review rejects unused modes. */
const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });

const permissionTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'Chirin',
  slug: 'chirin',
  scheme: 'chirin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: './locales/en.json', ja: './locales/ja.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes on the first fix without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    // Otherwise chirin://_sitemap opens the router's debugging screen in a release build.
    ['expo-router', { sitemap: false }],
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        // "While using" access is enough for background tracking, so "Always" is never requested.
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // The library links CoreMotion, and Apple rejects an upload without this text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

export default withBackgroundModes(withStoragePermissionLimit(withDatabaseSize(config)));
