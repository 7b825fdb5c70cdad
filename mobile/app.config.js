const {
  withAsyncStorageSize,
  withoutPushEntitlement,
  withServerLinks,
} = require('./configPlugins');

const LIGHT_BACKDROP = '#ECEEFE';

/** Added by Expo's template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = ({
  assetDirectory = './assets',
  name = 'Ripieno',
  appId = process.env.APP_ID ?? 'org.ripieno.app',
  releasePlugins = [withServerLinks],
}) => ({
  name,
  slug: 'ripieno',
  description: 'Rehearsals, parts and concerts, for everyone in the ensemble.',
  scheme: 'ripieno',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: {
    bundleIdentifier: appId,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/mark.png`,
      monochromeImage: `${assetDirectory}/mark.png`,
      backgroundColor: LIGHT_BACKDROP,
    },
  },
  web: { favicon: `${assetDirectory}/favicon.png`, output: 'single', lang: 'en-GB' },
  plugins: [
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    // A plugin's changes are applied after those of the plugins below it.
    withoutPushEntitlement,
    ['expo-notifications', { icon: `${assetDirectory}/notification.png`, color: '#4F46E5' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Ripieno uses the photos you choose for posts and profile pictures.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/mark.png`,
        imageWidth: 240,
        backgroundColor: LIGHT_BACKDROP,
        dark: { image: `${assetDirectory}/mark-dark.png`, backgroundColor: '#0F1226' },
      },
    ],
    withAsyncStorageSize,
    ...releasePlugins,
  ],
});
