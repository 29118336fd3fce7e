import { transformFileSync } from '@babel/core';

const originalEnvironment = process.env;
afterEach(() => {
  process.env = originalEnvironment;
});

function compileApiUrl(envName, apiUrl) {
  process.env = { ...originalEnvironment, EARTHSHINE_API_URL: apiUrl };
  return transformFileSync('src/adapters/core/apiUrl.ts', { envName }).code;
}

test('a release build inlines an HTTPS URL', () => {
  expect(compileApiUrl('production', 'https://api.example.com')).toContain(
    'https://api.example.com',
  );
});

test.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
])('a release build rejects the URL %p', (apiUrl) => {
  expect(() => compileApiUrl('production', apiUrl)).toThrow(
    'requires an HTTPS URL in EARTHSHINE_API_URL',
  );
});

test('a debug build inlines an HTTP URL', () => {
  expect(compileApiUrl('development', 'http://laptop.local:3000')).toContain(
    'http://laptop.local:3000',
  );
});
