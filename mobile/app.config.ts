import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import permissionTexts from './permission-texts.json';
import { parseApiUrl } from './src/gateways/native/apiUrl.ts';

const APP_ID = 'nl.kiem.app';
const LIGHT_BACKGROUND = '#FAF7F3';
const DARK_BACKGROUND = '#1B1621';
const PRIMARY_COLOR = '#5F5C92';

// Expo CLI sets NODE_ENV to production when it bundles a release, which then fails without HTTPS.
const apiUrlSetting = process.env.EXPO_PUBLIC_API_URL;
const apiUrl =
  process.env.NODE_ENV === 'production' ? parseApiUrl(apiUrlSetting, true) : apiUrlSetting;
// Invite links point at the API's host, which serves the files that verify this app.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const locales = Object.fromEntries(
  Object.entries(permissionTexts).map(([locale, { faceId, calendar }]) => [
    locale,
    {
      ios: {
        NSFaceIDUsageDescription: faceId,
        NSCalendarsUsageDescription: calendar,
        NSCalendarsWriteOnlyAccessUsageDescription: calendar,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Kiem',
  slug: 'kiem',
  version: packageJson.version,
  scheme: 'kiem',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  primaryColor: PRIMARY_COLOR,
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP only on the local network, for a development build.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/invite' }],
    })),
    // Libraries declare these. DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it to load.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: permissionTexts.en.faceId }],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.en.faceId }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: permissionTexts.en.calendar,
        writeOnlyCalendarPermission: permissionTexts.en.calendar,
        remindersPermission: false,
      },
    ],
    // supportsRTL and forcesRTL stay unset: either would override I18nManager at each launch.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-notifications',
      {
        icon: './assets/app/notification-icon.png',
        color: PRIMARY_COLOR,
        defaultChannel: 'updates',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/app/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
