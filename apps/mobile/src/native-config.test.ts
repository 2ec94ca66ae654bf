import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const TRACKING_SDK_PATTERN =
  /admob|amplitude|analytics|appsflyer|bugsnag|crashlytics|datadog|expo-insights|expo-observe|fbsdk|firebase|mixpanel|posthog|sentry/;

function readJsonFile(directory, fileName) {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Runs the config plugins without writing a native project. */
function generateNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges the manifest of each library into that of the app. */
function listLibraryPermissions(packagePath) {
  const manifestPath = path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(PERMISSION_PATTERN)].map(([, name]) => name);
}

const { android, ios } = generateNativeConfig();
const packagePaths = Object.keys(readJsonFile(ROOT_DIRECTORY, 'package-lock.json').packages);

describe('the Android configuration', () => {
  it('has only the permissions in use', () => {
    const entries = android.manifest.manifest['uses-permission'].map(({ $: attributes }) => attributes);
    const getName = (attributes) => attributes['android:name'];
    const declaredNames = uniq([...entries.map(getName), ...packagePaths.flatMap(listLibraryPermissions)]);
    const blockedNames = entries.filter((attributes) => attributes['tools:node'] === 'remove').map(getName);

    expect(difference(declaredNames, blockedNames).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it('keeps the layout left to right in every locale', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('builds expo-camera from source, because its prebuilt library includes ML Kit', () => {
    expect(readJsonFile(APP_DIRECTORY, 'package.json').expo.autolinking.android.buildFromSource).toContain(
      'expo-camera',
    );
  });
});

describe('the iOS configuration', () => {
  it("explains each permission in the app's own words", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: 'The camera is used to photograph your receipts.',
      NSFaceIDUsageDescription: 'Face ID unlocks the app when app lock is on.',
      // A build phase of expo-dev-launcher removes this one from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSMicrophoneUsageDescription: 'The microphone records what you spent when you use voice entry.',
      NSPhotoLibraryUsageDescription: 'Choose a photo of a receipt to add it to a transaction.',
    });
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('adopts the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});

it('installs no advertising or analytics SDK', () => {
  expect(packagePaths.filter((packagePath) => TRACKING_SDK_PATTERN.test(packagePath))).toEqual([]);
});
