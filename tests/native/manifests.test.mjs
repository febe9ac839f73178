import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;

test('Android requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].split('.').at(-1));
  assert.deepEqual(permissions.sort(), [
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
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
