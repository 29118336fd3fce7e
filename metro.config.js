const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a new value must invalidate cached transforms.
  cacheVersion: `apiUrl=${process.env.EARTHSHINE_API_URL}`,
});
