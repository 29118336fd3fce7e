const PRESET = 'module:@react-native/babel-preset';

function isRelativeImport(specifier) {
  return specifier.startsWith('.');
}

function checkReleaseApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an HTTPS URL in EARTHSHINE_API_URL, but it is "${apiUrl}". See docs/phone-builds.md.`,
    );
  }
}

module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.EARTHSHINE_API_URL);
  const isTest = api.env('test');
  if (api.env('production')) {
    checkReleaseApiUrl(apiUrl);
  }
  return {
    presets: [PRESET],
    plugins: [
      // zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    overrides: [
      {
        // The plugin inlines every variable that a file reads, so it is limited to one file.
        test: (filePath) =>
          filePath === require.resolve('./src/adapters/core/apiUrl.ts'),
        plugins: ['transform-inline-environment-variables'],
      },
      {
        // Jest then transforms only the library modules that the app uses.
        test: (filePath) => isTest && filePath.includes('node_modules'),
        presets: [[PRESET, { lazyImportExportTransform: isRelativeImport }]],
      },
    ],
  };
};
