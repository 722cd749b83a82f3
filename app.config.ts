import type { ExpoConfig } from 'expo/config';

import permissionTexts from './assets/permissionTexts.json';

const APP_ID = 'app.securenotes.vault';
const ACCENT_COLOR = '#0A6B58';

// The development build loads its JavaScript from Metro, which needs the network.
const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? `${APP_ID}.dev` : APP_ID;
const { NSCameraUsageDescription, NSFaceIDUsageDescription, NSPhotoLibraryUsageDescription } =
  permissionTexts.en;

const blockedPermissions = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  ...(isDevelopment ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW']),
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: isDevelopment ? 'Secure Notes Dev' : 'Secure Notes',
  slug: 'secure-notes',
  version: '1.0.0',
  scheme: 'securenotes',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: { bundleIdentifier: appId, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: appId,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...blockedPermissions, 'com.google.android.c2dm.permission.RECEIVE'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so this one sees what the plugins below have added.
    './plugins/withOfflineOnly.js',
    // Below Android 10, any app can read the clipboard and the system camera needs a storage permission.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 88,
        backgroundColor: '#F4F5F2',
        dark: { backgroundColor: '#0C100F', image: './assets/splash.png' },
      },
    ],
    [
      'expo-camera',
      { cameraPermission: NSCameraUsageDescription, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: NSPhotoLibraryUsageDescription,
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: NSFaceIDUsageDescription, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: NSFaceIDUsageDescription }],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: ACCENT_COLOR }],
    'expo-localization',
    'react-native-quick-crypto',
  ],
};

export default config;
