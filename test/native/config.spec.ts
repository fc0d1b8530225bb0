import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { APP_FOLDER, EXPO_CLI, EXPO_ENVIRONMENT } from '../../scripts/expo';

/** The manifest, plist and entitlements as Expo generates them, after every plugin has run. */
function generateNativeConfig() {
  const env = { ...EXPO_ENVIRONMENT, PUBLIC_URL: 'https://learn.example.org' };
  const json = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: APP_FOLDER,
    env,
  });
  return JSON.parse(json)._internal.modResults;
}

/** Gradle merges each library's own manifest into the app's. */
function permissionsOfLibraries() {
  const { dependencies } = JSON.parse(readFileSync('mobile/package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('the generated native config asks only for the permissions that the app uses, and claims its links', () => {
  const { android, ios } = generateNativeConfig();
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const merged = new Set([...declared.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);

  expect(
    [...merged]
      .filter((name) => !removed.includes(name))
      .map((name) => name.split('.').at(-1))
      .sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(JSON.stringify(android.manifest)).toContain(
    '"android:host":"learn.example.org","android:pathPrefix":"/join/"',
  );
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toContain('applinks:learn.example.org');
});
