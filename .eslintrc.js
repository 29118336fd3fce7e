const PRODUCTION_PATHS = [
  './App.tsx',
  './index.js',
  './src',
  './domain',
  './server',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/'],
  settings: { 'import/resolver': { typescript: {} } },
  rules: {
    curly: 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        'newlines-between': 'never',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: PRODUCTION_PATHS, from: ['./dev', './test', './bench'] },
          { target: './App.tsx', from: './src/adapters' },
          { target: './src/!(adapters)/**', from: './src/adapters' },
          { target: './domain', from: ['./src', './server'] },
          { target: './src', from: './server' },
          { target: './server', from: './src' },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['domain/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'domain/ has no clock. Pass the time as a parameter.',
          },
        ],
      },
    },
  ],
};
