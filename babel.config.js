module.exports = {
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  env: {
    // Leaves out the components of Paper that the app does not use.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles import() itself. Jest runs CommonJS, where it has to become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
