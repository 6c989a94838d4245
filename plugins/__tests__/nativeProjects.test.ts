import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(join(tmpdir(), 'meguri-prebuild-'));

// Prebuild evaluates app.json and every plugin against Expo's bundled template. It needs no phone SDK.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  const expoDirectory = join(PROJECT_DIRECTORY, 'node_modules/expo');
  execFileSync(
    process.execPath,
    [
      join(expoDirectory, 'bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      join(expoDirectory, 'template.tgz'),
    ],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutput(relativePath: string): string {
  return readFileSync(join(outputDirectory, relativePath), 'utf8');
}

async function getPermissionState(sourceSet: string, permissionName: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  const element = manifest['uses-permission']?.find(
    ({ $ }) => $['android:name'] === `android.permission.${permissionName}`,
  );
  if (!element) return 'absent';
  return element.$['tools:node'] === 'remove' ? 'blocked' : 'declared';
}

describe('Android', () => {
  test('disables cloud backup', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  });

  test("limits device transfer with SecureStore's extraction rules", () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  test.each([
    'INTERNET',
    'SYSTEM_ALERT_WINDOW',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
  ])('blocks %s in release builds', async (permissionName) => {
    expect(await getPermissionState('main', permissionName)).toBe('blocked');
  });

  // The camera needs WRITE_EXTERNAL_STORAGE on Android 7 to 9.
  test.each(['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'WRITE_EXTERNAL_STORAGE'])(
    'declares %s',
    async (permissionName) => {
      expect(await getPermissionState('main', permissionName)).toBe('declared');
    },
  );

  test.each(['debug', 'debugOptimized'])('declares INTERNET in %s builds', async (buildType) => {
    expect(await getPermissionState(buildType, 'INTERNET')).toBe('declared');
  });
});

describe('iOS', () => {
  test('excludes the document directory from iCloud backup at launch', () => {
    expect(readOutput('ios/Meguri/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/,
    );
  });

  test('dismisses an open share sheet when the app enters the background', () => {
    expect(readOutput('ios/Meguri/AppDelegate.swift')).toMatch(
      /didEnterBackgroundNotification[^]*UIActivityViewController[^}]*dismiss/,
    );
  });

  test('has no push entitlement', () => {
    expect(readOutput('ios/Meguri/Meguri.entitlements')).not.toContain('aps-environment');
  });

  test('does not ask for the microphone', () => {
    expect(readOutput('ios/Meguri/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  test.each(['en', 'ja'])('has every permission text in %s', (language) => {
    const keyPattern = /NS\w+UsageDescription/g;
    // expo-dev-client adds the local network text and removes it from release builds.
    const expectedKeys = readOutput('ios/Meguri/Info.plist')
      .match(keyPattern)
      .filter((key) => key !== 'NSLocalNetworkUsageDescription');

    const translatedKeys = readOutput(`ios/Meguri/Supporting/${language}.lproj/InfoPlist.strings`).match(
      keyPattern,
    );

    expect(new Set(translatedKeys)).toEqual(new Set(expectedKeys));
  });
});
