const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Jest would load the CommonJS build of Gesture Handler, whose worklets fail.
// Metro follows the `react-native` field, and so does this.
module.exports = (request, options) =>
  request.startsWith('react-native-gesture-handler')
    ? options.defaultResolver(request, {
        ...options,
        packageFilter: manifest => ({
          ...manifest,
          main: manifest['react-native'],
        }),
      })
    : resolveReactNative(request, options);
