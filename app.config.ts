import type { ExpoConfig } from 'expo/config';

import englishPermissions from './locales/en/permissions.json';
import turkishPermissions from './locales/tr/permissions.json';

const APPLICATION_ID = 'health.esen.app';
const BRAND_COLOUR = '#0670B8';
const prompts = englishPermissions.ios;

// Google restricts each key to one platform.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

/** `false` removes a permission that the plugin declares by default and the app never requests. */
const plugins: ExpoConfig['plugins'] = [
  [
    'expo-audio',
    { microphonePermission: prompts.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
  ],
  [
    'expo-calendar',
    { calendarPermission: prompts.NSCalendarsUsageDescription, remindersPermission: false },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: prompts.NSCameraUsageDescription,
      photosPermission: prompts.NSPhotoLibraryUsageDescription,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-localization', { supportedLocales: ['en', 'tr'] }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOUR }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#0B1B33',
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
];

const config: ExpoConfig = {
  name: 'Esen',
  slug: 'esen',
  scheme: 'esen',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: englishPermissions, tr: turkishPermissions },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOUR },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: the camera module requires it below Android 10.
    // ACCESS_FINE_LOCATION stays: staff place their centre's map pin with it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins,
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
