const BRAND_COLOR = '#6D3FE0';
const APPLICATION_ID = 'app.evenkeel';
const MICROPHONE_PERMISSION = 'Evenkeel records only when you tap the microphone.';

module.exports = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  scheme: ['evenkeel', APPLICATION_ID],
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your Moments jar.',
        cameraPermission: 'Take a photo for your Moments jar.',
        // `false` here would remove the microphone permission from the whole app.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Unlock Evenkeel with Face ID.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-sensors', { motionPermission: 'Shake your phone to draw a moment from the jar.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 260,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#130C20' },
      },
    ],
  ],
};
