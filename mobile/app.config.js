const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const LIGHT_BACKDROP = '#ECEEFE';

/** AsyncStorage holds 6 MB on Android by default, too little for a season of ink. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradleConfig;
  });
}

module.exports = ({ assetDirectory = './assets' }) => ({
  name: 'Ripieno',
  slug: 'ripieno',
  description: 'Rehearsals, parts and concerts, for everyone in the ensemble.',
  scheme: 'ripieno',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: { bundleIdentifier: 'org.ripieno.app', supportsTablet: true },
  android: {
    package: 'org.ripieno.app',
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/mark.png`,
      backgroundColor: LIGHT_BACKDROP,
    },
  },
  web: { favicon: `${assetDirectory}/favicon.png`, output: 'single', lang: 'en-GB' },
  plugins: [
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    'expo-notifications',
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
  ],
});
