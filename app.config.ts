import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.stayswept';
const BRAND_BLUE = '#2563eb';
const LANGUAGES = ['en', 'fr', 'es', 'de', 'it', 'pt'];

const permissionTexts = (language: string): string => `./locales/${language}/permissions.json`;

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { API_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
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
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
  ];
  // The plugin uploads source maps, and fails a build that has nowhere to send them.
  if (SENTRY_ORG)
    plugins.push(['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]);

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
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins,
    extra: {
      apiAddress: API_URL ? new URL(API_URL).origin : undefined,
      sentryDsn: SENTRY_DSN || undefined,
      hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    },
  };
}
