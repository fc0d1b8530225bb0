// Lets this file import a plugin written in TypeScript.
import 'tsx/cjs';
import type { Catalogue } from '@pathlamp/locales/message';
import type { ExpoConfig } from 'expo/config';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '../locales/languages';
import { withoutMediaBackup } from './plugins/withoutMediaBackup';

const DUSK = '#16213E';

// The server that the phone apps talk to. The web app talks to the one that served it.
const { PUBLIC_URL, APP_ID = 'org.pathlamp.app' } = process.env;
const linkHost = PUBLIC_URL?.startsWith('https:') ? new URL(PUBLIC_URL).hostname : undefined;

const wordingIn = (language: Language) =>
  (require(`../locales/${language}/device`) as Pick<Catalogue, 'device'>).device;

const config: ExpoConfig = {
  name: 'Pathlamp',
  slug: 'pathlamp',
  description: wordingIn(DEFAULT_LANGUAGE).description,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSPhotoLibraryUsageDescription: wordingIn(language).photosPermission } },
    ]),
  ),
  scheme: 'pathlamp',
  version: '1.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: DUSK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry the sign-in token off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/join/', '/course/', '/lead', '/reset-password'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', themeColor: DUSK, favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: DUSK }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-image-picker',
      {
        photosPermission: wordingIn(DEFAULT_LANGUAGE).photosPermission,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/adaptive-monochrome.png', color: DUSK }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  extra: { publicUrl: PUBLIC_URL },
};

export default withoutMediaBackup(config);
