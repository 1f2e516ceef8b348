module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports so that unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
