import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createLogger } from '../../../server/src/logger';
import { estimateProvider } from '../../../server/src/weather/estimateProvider';
import { createServerFixture } from '../../support/server/serverFixture';

const logLines = [];
const fixture = createServerFixture({
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
  weatherProvider: {
    ...estimateProvider,
    listWeatherSeries: () => Promise.reject(new Error('provider failure')),
  },
});

it('answers /health with 200 while the database responds', async () => {
  const response = await fixture.api.get('/health');

  assert.equal(response.status, 200);
});

it('answers an unknown route with a JSON 404', async () => {
  const response = await fixture.api.get('/unknown').expect(404);

  assert.equal(response.body.error.code, 'not_found');
});

it('answers an undecodable path with a 400', async () => {
  const response = await fixture.api.get('/phenomena/%E0%A4%A').expect(400);

  assert.equal(response.body.error.code, 'malformed_request');
});

it('answers an unexpected error without its message or stack', async () => {
  const response = await fixture.api.get('/forecast?lat=1&lon=2').expect(500);

  assert.deepEqual(response.body, {
    error: { code: 'internal_error', message: 'Internal server error' },
  });
});

it('logs the route of a request without its coordinates', async () => {
  await fixture.api.get('/places/nearest?lat=12.3456&lon=65.4321').expect(200);

  assert.match(logLines.join(), /\/places\/nearest/);
  assert.doesNotMatch(logLines.join(), /12\.3456|65\.4321/);
});
