import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.stayswept';
const BRAND_BLUE = '#2563eb';
const LANGUAGES = ['en', 'fr', 'es', 'de', 'it', 'pt'];

const permissionTexts = (language: string): string => `./locales/${language}/permissions.json`;

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.API_URL;
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
  const sentryOrganisation = process.env.SENTRY_ORG;
  const english: Record<string, string> = JSON.parse(
    readFileSync(path.join(projectRoot, permissionTexts('en')), 'utf8'),
  ).ios;

  const plugins: ExpoConfig['plugins'] = [
    'expo-font',
    'expo-image',
    'expo-video',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BLUE },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: english.NSMicrophoneUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ];
  // The plugin uploads source maps, and fails a build that has nowhere to send them.
  if (sentryOrganisation)
    plugins.push([
      '@sentry/react-native/expo',
      { organization: sentryOrganisation, project: process.env.SENTRY_PROJECT },
    ]);

  return {
    name: 'Stayswept',
    slug: 'stayswept',
    scheme: 'stayswept',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, permissionTexts(language)])),
    ios: {
      bundleIdentifier: IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: IDENTIFIER,
      allowBackup: false,
      // Expo adds these by default. Sound is recorded by the phone's own camera app.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECORD_AUDIO'],
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins,
    extra: {
      apiAddress: apiUrl ? new URL(apiUrl).origin : undefined,
      sentryDsn: process.env.SENTRY_DSN || undefined,
      hasMapsKey: Boolean(mapsKey),
    },
  };
}
