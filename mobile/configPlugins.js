const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

/** The links that users share or receive by mail. API paths must stay with the browser. */
const LINK_PATH_PREFIXES = [
  '/announcements/',
  '/concerts/',
  '/events/',
  '/groups/',
  '/join/',
  '/notices/',
  '/performances/',
  '/works/',
];

/** Release builds refuse cleartext traffic, and the app appends paths to this value. */
function readServerHost() {
  const value = process.env.EXPO_PUBLIC_API_URL ?? '';
  const url = URL.parse(value);
  if (url?.protocol !== 'https:' || url.origin !== value) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// origin with no trailing slash, but is "${value}"`,
    );
  }
  return url.hostname;
}

/** Opens the server's links in the app. Without a valid address, no native project is generated. */
function withServerLinks(config) {
  const iosConfig = withEntitlementsPlist(config, (plistConfig) => {
    plistConfig.modResults['com.apple.developer.associated-domains'] = [
      `applinks:${readServerHost()}`,
    ];
    return plistConfig;
  });
  return withAndroidManifest(iosConfig, (manifestConfig) => {
    const host = readServerHost();
    const intentFilter = {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    };
    AndroidConfig.IntentFilters.setAndroidIntentFilters(
      { android: { intentFilters: [intentFilter] } },
      manifestConfig.modResults,
    );
    return manifestConfig;
  });
}

/** expo-notifications asks for remote push, but the app shows only local notifications. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
}

/** AsyncStorage holds 6 MB on Android by default, too little for a year of annotations. */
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

module.exports = { withAsyncStorageSize, withoutPushEntitlement, withServerLinks };
