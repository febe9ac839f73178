import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;

/** The permissions in the installed packages' manifests, which Gradle merges into the app's. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

function listMergedPermissions() {
  const declarations = manifest['uses-permission'].map((element) => element.$);
  const names = new Set(listLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of declarations) {
    if (mergeRule === 'remove') names.delete(name);
    else names.add(name);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

test('Android requests only the permissions in use', () => {
  assert.deepEqual(listMergedPermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE', // expo-screen-capture needs it at startup, from Android 14.
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED', // Reminders are scheduled again after a restart.
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE', // expo-image-picker's camera needs it before Android 10.
  ]);
});

test('Android does not back up the app’s data', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS describes only the permissions in use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has no background mode', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
});
