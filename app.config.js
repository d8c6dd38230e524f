const APP_ID = 'app.pipday';
// Both stores want a higher number with every upload.
const BUILD_NUMBER = 1;
const GREEN = '#137537';

module.exports = {
  name: 'Pipday',
  slug: 'pipday',
  scheme: ['pipday', APP_ID],
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage opts out of device backups unless told otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: GREEN,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['./plugins/with-storage-cap', { megabytes: 512 }],
    // The words are English, so a phone set to Arabic or Urdu must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: GREEN }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#0c0a09' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pipday adds the photos that you choose to your story.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};
