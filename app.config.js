const {version} = require('./package.json');

// Equals `background` in assets/constants/colors.js, which is an ES module.
const BACKGROUND_COLOR = '#1F1F1F';

/** Maps 1.2.3 to 1002003, so that a later version installs as an upgrade. */
function computeVersionCode() {
  const [major, minor, patch] = version.split('.').map(Number);
  return major * 1_000_000 + minor * 1_000 + patch;
}

module.exports = {
  name: 'Longthrow',
  slug: 'longthrow',
  scheme: 'longthrow',
  version,
  platforms: ['android'],
  icon: './assets/img/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  android: {
    package: 'app.longthrow.bridge',
    versionCode: computeVersionCode(),
    adaptiveIcon: {
      foregroundImage: './assets/img/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The secure store's keys cannot leave the phone, and the data must not.
    allowBackup: false,
    // Expo's template and libraries declare these; the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/img/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android executes the server only if the installer extracts it.
          useLegacyPackaging: true,
          buildArchs: ['arm64-v8a', 'armeabi-v7a'],
        },
      },
    ],
    require.resolve('./plugins/withLoopbackCleartext'),
    require.resolve('./plugins/withUsbMidiLaunch'),
  ],
};
