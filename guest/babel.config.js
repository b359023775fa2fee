// The page runs only in a browser, so it omits the source copy that each worklet carries for phones.
module.exports = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};
