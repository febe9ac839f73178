import { createFakeAudioPlayer } from './audioPlayer';
import { createFakeBiometrics } from './biometrics';
import { createFakeImagePicker } from './imagePicker';
import { createFakeMotionSensor } from './motionSensor';
import { createFakeNotifications } from './notifications';
import { createFakePlatformSignIn } from './platformSignIn';

function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    deleteItem: async (key) => values.delete(key),
  };
}

export function createFakeFiles() {
  return {
    storeFile: jest.fn(async ({ userId, uri, type }) => ({ userId, name: uri, type })),
    getFileUri: async ({ name }) => name,
    createUploadPart: async ({ name }) => name,
    deleteFile: jest.fn(),
    deleteFiles: jest.fn(),
    writeCacheFile: jest.fn(async ({ name }) => `file:///cache/${name}`),
    clearMediaCache: jest.fn(),
  };
}

function createFakeMicrophone() {
  const recorder = {
    startRecording: jest.fn(),
    getStatus: jest.fn(() => ({ isRecording: true, durationSeconds: 1, level: 0.5 })),
    stopRecording: jest.fn(async () => ({ uri: 'file:///recording.m4a', type: 'audio/mp4' })),
  };
  return { recorder, useRecorder: () => recorder, requestPermission: jest.fn(async () => true) };
}

export function createFakeAdapters() {
  return {
    audioPlayer: createFakeAudioPlayer(),
    biometrics: createFakeBiometrics(),
    files: createFakeFiles(),
    imagePicker: createFakeImagePicker(),
    microphone: createFakeMicrophone(),
    motionSensor: createFakeMotionSensor(),
    notifications: createFakeNotifications(),
    platformSignIn: createFakePlatformSignIn(),
    secureStorage: createFakeSecureStorage(),
    dateTimePicker: { openDialog: jest.fn() },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    sharing: { copyText: jest.fn(), shareText: jest.fn(), shareFile: jest.fn() },
    system: {
      openSettings: jest.fn(),
      setAppearance: jest.fn(),
      hideRecentsPreview: jest.fn(),
      interceptBackKey: jest.fn(),
      keepScreenAwake: jest.fn(),
    },
  };
}
