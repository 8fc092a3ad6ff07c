module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro handles import() itself. Jest runs CommonJS, where it has to become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
