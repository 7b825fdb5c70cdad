// A browser runs worklets on its main thread, so it does not need their source text.
const WEB_PLUGINS = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]];

module.exports = (api) => ({
  // On phones the preset adds the worklets plugin, but it cannot pass options to it.
  presets: [['babel-preset-expo', { web: { reanimated: false } }]],
  plugins: api.caller((caller) => caller?.platform === 'web') ? WEB_PLUGINS : [],
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
