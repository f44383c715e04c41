/** A browser runs worklets as plain functions, so their source strings would only add size. */
const WEB_WORKLET_OPTIONS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = api => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller(caller => caller?.platform === 'web')
    ? [['react-native-worklets/plugin', WEB_WORKLET_OPTIONS]]
    : [],
});
