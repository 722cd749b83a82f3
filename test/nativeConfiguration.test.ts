import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function runCommand(commandArguments, { cwd = process.cwd(), appVariant = 'production' } = {}) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_VARIANT: appVariant,
  };
  return execFileSync('npx', commandArguments, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}

describe('the generated release projects', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'secure-notes-prebuild-'));
  const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runCommand(['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
  }, 300_000);

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test.each(['INTERNET', 'RECORD_AUDIO'])('remove the Android permission %s', (name) => {
    expect(readManifest()).toContain(
      `<uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
    );
  });

  test('declare the exact alarm permission', () => {
    expect(readManifest()).toContain(
      '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>',
    );
  });

  test('require Android 10', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });

  test('turn Android backup off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('exclude app files from Android device transfer', () => {
    const rulesName = /android:dataExtractionRules="@xml\/(\w+)"/.exec(readManifest())[1];
    const rules = readGeneratedFile(`android/app/src/main/res/xml/${rulesName}.xml`);
    expect(rules.split('<device-transfer>')[1]).toContain('<exclude domain="file" path="." />');
  });

  test('do not ask for the iOS microphone', () => {
    expect(readGeneratedFile('ios/SecureNotes/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  test.each(['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'contain the iOS text %s',
    (name) => {
      expect(readGeneratedFile('ios/SecureNotes/Info.plist')).toContain(name);
    },
  );

  test('have no push entitlement', () => {
    expect(readGeneratedFile('ios/SecureNotes/SecureNotes.entitlements')).not.toContain('aps-environment');
  });
});

test('the development build can reach Metro', () => {
  const config = JSON.parse(runCommand(['expo', 'config', '--json'], { appVariant: 'development' }));
  expect(config.android.blockedPermissions).not.toContain('android.permission.INTERNET');
});

test.each([
  ['android', 'expo.modules.securenotes.SecureNotesModule'],
  ['apple', 'SecureNotesModule'],
])('autolinking finds the local module for %s', (platform, className) => {
  expect(runCommand(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'])).toContain(
    `"${className}"`,
  );
});
