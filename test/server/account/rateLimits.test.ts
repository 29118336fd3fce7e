import assert from 'node:assert/strict';
import { it } from 'node:test';
import supertest from 'supertest';
import { createApp } from '../../../server/src/app';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();

/** Returns a new app on the same database, with its own memory, as another process has. */
function createApi(settingChanges) {
  const { dependencies } = fixture.server;
  const settings = {
    ...dependencies.settings,
    TRUSTED_PROXIES: ['loopback'],
    RATE_LIMIT_PER_MINUTE: 1,
    ...settingChanges,
  };
  return supertest(createApp({ ...dependencies, settings }));
}

/** Sends one request with each X-Forwarded-For header. */
async function listStatuses(api, headerValues) {
  const statuses = [];
  for (const headerValue of headerValues) {
    const response = await api
      .get('/health')
      .set('X-Forwarded-For', headerValue);
    statuses.push(response.status);
  }
  return statuses;
}

it('limits each client behind a trusted proxy separately', async () => {
  const statuses = await listStatuses(createApi(), [
    '192.0.2.1',
    '192.0.2.2',
    '::ffff:192.0.2.1',
  ]);

  assert.deepEqual(statuses, [200, 200, 429]);
});

it('ignores addresses that the client put before its own', async () => {
  const statuses = await listStatuses(createApi(), [
    '192.0.2.8, 192.0.2.1',
    '192.0.2.9, 192.0.2.1',
  ]);

  assert.deepEqual(statuses, [200, 429]);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const statuses = await listStatuses(createApi({ TRUSTED_PROXIES: [] }), [
    '192.0.2.1',
    '192.0.2.2',
  ]);

  assert.deepEqual(statuses, [200, 429]);
});

it('counts an IPv6 /64 as one client', async () => {
  const statuses = await listStatuses(createApi(), [
    '2001:db8::1',
    '2001:db8:0:1::1',
    '2001:0DB8:0:0:5:6:7:8',
  ]);

  assert.deepEqual(statuses, [200, 200, 429]);
});

it('shares the limit of 600 sign-in requests between processes', async () => {
  await createApi().post('/auth/guest').expect(200);
  await fixture.server.dependencies.pool.query(
    'UPDATE rate_limits SET points = 599',
  );
  await createApi().post('/auth/guest').expect(200);

  const response = await createApi().post('/auth/guest').expect(429);

  assert.ok(Number(response.headers['retry-after']) > 60);
});
