import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { transformFileSync } from '@babel/core';

const originalEnvironment = process.env;
afterEach(() => {
  process.env = originalEnvironment;
});

function compileApiUrl(envName, apiUrl) {
  process.env = { ...originalEnvironment, EARTHSHINE_API_URL: apiUrl };
  return transformFileSync('src/adapters/core/apiUrl.ts', { envName }).code;
}

it('inlines an HTTPS URL in a release build', () => {
  assert.match(
    compileApiUrl('production', 'https://api.example.com'),
    /https:\/\/api\.example\.com/,
  );
});

for (const apiUrl of [
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
]) {
  it(`rejects the URL ${JSON.stringify(apiUrl)} in a release build`, () => {
    assert.throws(
      () => compileApiUrl('production', apiUrl),
      /requires an HTTPS URL in EARTHSHINE_API_URL/,
    );
  });
}

it('inlines an HTTP URL in a debug build', () => {
  assert.match(
    compileApiUrl('development', 'http://laptop.local:3000'),
    /http:\/\/laptop\.local:3000/,
  );
});
