const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Resolves @gorhom/bottom-sheet to its `react-native` entry, as Metro does. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      manifest.name === '@gorhom/bottom-sheet'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
