module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where import() is unavailable.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [
    {
      // Jest loads every module again for each test file, and the app uses a small part of most
      // libraries. The app's own modules stay eager, so an import cycle fails as it does on a phone.
      test: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
