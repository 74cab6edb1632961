// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LIGHT_PALETTE } from './src/theme/palettes';

const APPLICATION_ID = 'app.thereby.mobile';

const config: ExpoConfig = {
  name: 'Thereby',
  slug: 'thereby',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_PALETTE.action,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: {
      light: './assets/brand/icon.png',
      dark: './assets/brand/icon-dark.png',
      tinted: './assets/brand/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without it, Locale.current is narrowed to English, the app's only language.
      CFBundleAllowMixedLocalizations: true,
      // AsyncStorage opts out of backups by default, which would lose the notes with the phone.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_PALETTE.sign,
    },
    // Expo's template and the libraries declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: LIGHT_PALETTE.sign },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Thereby uses your location to start a route from where you are, and to find fuel, food and lodging near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but expo-location links CoreMotion and the App Store then requires a text.
        motionUsagePermission: 'Thereby does not use your motion or fitness activity.',
      },
    ],
    // The text is English in every locale, so the layout must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    './plugins/withRequiredMapsKey.ts',
    ['./plugins/withQueriedSchemes.ts', ['mailto', 'tel']],
  ],
};

export default config;
