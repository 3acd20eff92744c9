// Reanimated is mocked, so nothing needs its worklet plugin.
const PRESET_OPTIONS = { reanimated: false };

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  overrides: [
    {
      // Jest then compiles and loads only those modules of a library that the app uses.
      test: /node_modules/,
      presets: [['babel-preset-expo', { ...PRESET_OPTIONS, lazyImports: () => true }]],
    },
  ],
};
