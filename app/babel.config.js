module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Hermes cannot compile zip.js's import() of custom codecs, which the app never uses.
      test: (file) => /zip\.js.index-native\.cjs$/.test(file ?? ''),
      plugins: ['dynamic-import-node'],
    },
  ],
};
