import type { ExpoConfig } from 'expo/config';

const NAVY = '#16213E';

const config: ExpoConfig = {
  name: 'Pathlamp',
  slug: 'pathlamp',
  scheme: 'pathlamp',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.pathlamp.app', supportsTablet: true },
  android: { package: 'org.pathlamp.app' },
  web: { output: 'single', themeColor: NAVY },
  plugins: ['expo-router', ['expo-video', { supportsBackgroundPlayback: true }]],
  // The server that the phone apps talk to. The web app talks to the one that served it.
  extra: { publicUrl: process.env.PUBLIC_URL },
};

export default config;
