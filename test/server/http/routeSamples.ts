import { randomUUID } from 'node:crypto';
import { SoftwareAuthenticator } from '../../fakes/SoftwareAuthenticator';
import { TROMSO } from '../../support/positions';
import { PUSH_TOKEN } from '../../support/server/alertActions';
import { createImage } from '../../support/server/journalActions';
import { createUserWithEveryRecord } from '../../support/server/personalData';
import { DEFAULT_NOW } from '../../support/server/serverFixture';

const LATER_TIME = '2027-01-09T16:00:00Z';
const AREA = { ...TROMSO, radiusKm: 50 };
const RANGE = { ...TROMSO, start: DEFAULT_NOW, end: LATER_TIME };
const SEARCH = {
  ...AREA,
  q: 'aurora',
  type: 'sky',
  rarity: 'annual',
  fromMonth: 1,
  toMonth: 2,
  countryCode: 'NO',
  region: 'Troms',
  originLat: TROMSO.lat,
  originLon: TROMSO.lon,
  cursor: 0,
};
const AURORA_ID = 'aurora-borealis';
const REPORTED_ID = 'mosquito-bay-bioluminescence';
const SITE = { siteId: 'mosquito-bay' };
const EMAIL = { email: 'sample@example.invalid' };
const CODE = { ...EMAIL, code: '123456' };
const JPEG_BYTES = await createImage().jpeg().toBuffer();

const authenticator = new SoftwareAuthenticator();
const CREDENTIAL = await authenticator.createCredential({ challenge: 'AAAA' });
const ASSERTION = await authenticator.getAssertion({ challenge: 'AAAA' });

/** A well-formed request to each route that needs no token. `parameter` fills the path. */
const PUBLIC_SAMPLES = {
  'GET /health': () => ({}),
  'GET /forecast': () => ({ query: AREA }),
  'GET /forecast/:phenomenonId': () => ({ parameter: AURORA_ID, query: AREA }),
  'GET /phenomena': () => ({ query: SEARCH }),
  'GET /phenomena/:id': () => ({ parameter: AURORA_ID }),
  'GET /phenomena/:id/outlook': () => ({
    parameter: REPORTED_ID,
    query: { ...TROMSO, ...SITE },
  }),
  'GET /catalog/sites': () => ({ query: SEARCH }),
  'GET /catalog/territories': () => ({ query: { q: 'Norway' } }),
  'GET /catalog/highlights': () => ({ query: TROMSO }),
  'GET /places': () => ({ query: { q: 'Tromsø' } }),
  'GET /places/nearest': () => ({ query: TROMSO }),
  'GET /tides': () => ({ query: RANGE }),
  'GET /meteor-peaks': () => ({ query: RANGE }),
  'GET /top-windows': () => ({ query: AREA }),
  'POST /auth/guest': () => ({}),
  'POST /auth/email-code': () => ({ body: EMAIL }),
  'POST /auth/verify': () => ({ body: CODE }),
  'POST /auth/passkey/assert/options': () => ({}),
  'POST /auth/passkey/assert': ({ passkeyId }) => ({
    body: { ...ASSERTION, id: passkeyId },
  }),
  'GET /.well-known/apple-app-site-association': () => ({}),
  'GET /.well-known/assetlinks.json': () => ({}),
  'GET /privacy': () => ({}),
  'GET /delete-account': () => ({}),
  'POST /delete-account': () => ({ body: EMAIL }),
  'POST /delete-account/confirm': () => ({
    body: { ...CODE, confirmation: 'DELETE' },
  }),
};

/** A well-formed request to each route that needs a token, aimed at the records of an owner. */
export const AUTHENTICATED_SAMPLES = {
  'POST /auth/logout': () => ({}),
  'POST /auth/passkey/register/options': () => ({}),
  'POST /auth/passkey/register': ({ passkeyId }) => ({
    body: { ...CREDENTIAL, id: passkeyId, name: 'Phone' },
  }),
  'DELETE /auth/passkey/:id': ({ passkeyId }) => ({ parameter: passkeyId }),
  'GET /account': () => ({}),
  'GET /account/export': () => ({}),
  'DELETE /account': () => ({}),
  'GET /prefs': () => ({}),
  'PUT /prefs': () => ({
    body: {
      enabled: true,
      kinds: ['rareNearby'],
      quietStart: '22:00',
      quietEnd: '06:00',
      radiusKm: 50,
      minVerdict: 'worth',
      pushToken: PUSH_TOKEN,
    },
  }),
  'GET /follows': () => ({}),
  'PUT /follows/:phenomenonId': () => ({ parameter: AURORA_ID }),
  'DELETE /follows/:phenomenonId': () => ({ parameter: AURORA_ID }),
  'POST /alerts/sync': ({ alertId }) => ({
    body: {
      ...TROMSO,
      pushToken: PUSH_TOKEN,
      timeZone: 'Europe/Oslo',
      units: 'metric',
      timeFormat: '24h',
      scheduledIds: [],
      cancelledIds: [alertId],
    },
  }),
  'POST /alerts/report': ({ alertId }) => ({
    body: { scheduledIds: [], cancelledIds: [alertId] },
  }),
  'GET /alerts': () => ({}),
  'POST /alerts/:id/open': ({ alertId }) => ({ parameter: alertId }),
  'POST /phenomena/:id/reports': () => ({
    parameter: REPORTED_ID,
    body: { ...SITE, isSeen: false },
  }),
  'GET /phenomena/:id/reports/own': () => ({
    parameter: REPORTED_ID,
    query: SITE,
  }),
  'GET /journal': () => ({ query: { since: 0, cursor: 0 } }),
  'PUT /journal/:id': ({ id, entryId }) => ({
    parameter: entryId,
    body: {
      ...TROMSO,
      userId: id,
      phenomenonId: AURORA_ID,
      customName: 'Fogbow',
      placeName: 'Tromsø',
      notes: 'Faint',
      rating: 3,
      utcOffsetMinutes: 60,
      observedAt: DEFAULT_NOW,
      updatedAt: LATER_TIME,
      deleted: false,
    },
  }),
  'DELETE /journal/:id': ({ entryId }) => ({
    parameter: entryId,
    query: { updatedAt: LATER_TIME },
  }),
  'GET /saved-places': () => ({ query: { since: 0, cursor: 0 } }),
  'PUT /saved-places/:id': ({ id, placeId }) => ({
    parameter: placeId,
    body: { ...TROMSO, userId: id, name: 'Cabin', updatedAt: LATER_TIME },
  }),
  'DELETE /saved-places/:id': ({ placeId }) => ({
    parameter: placeId,
    query: { updatedAt: LATER_TIME },
  }),
  'POST /photos': ({ entryId }) => ({
    body: { entryId, photoId: randomUUID() },
    file: JPEG_BYTES,
  }),
  'GET /photos/:key': ({ photoKey }) => ({ parameter: photoKey }),
  'DELETE /photos/:key': ({ photoKey }) => ({ parameter: photoKey }),
};

export const ALL_SAMPLES = { ...PUBLIC_SAMPLES, ...AUTHENTICATED_SAMPLES };

/** Returns an account with every kind of record, and the ids that the samples take. */
export async function createOwner(fixture) {
  const user = await createUserWithEveryRecord(fixture);
  const { pool } = fixture.server.dependencies;
  // Puts the alerts in the inbox.
  await pool.query(
    "UPDATE alerts SET state = 'scheduled', fire_at = $2 WHERE user_id = $1",
    [user.id, DEFAULT_NOW],
  );
  const selectId = async (table, column = 'id') => {
    const { rows } = await pool.query(
      `SELECT ${column} FROM ${table} WHERE user_id = $1`,
      [user.id],
    );
    return rows[0][column];
  };
  return {
    ...user,
    alertId: await selectId('alerts'),
    entryId: await selectId('journal_entries'),
    placeId: await selectId('saved_places'),
    passkeyId: await selectId('passkeys'),
    photoKey: await selectId('photos', 'remote_key'),
  };
}

export function sendSample(
  { api },
  route,
  { parameter, query = {}, body, file },
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/, encodeURIComponent(parameter));
  const request = api[method.toLowerCase()](path).query(query);
  return file
    ? request.field(body).attach('file', file, 'photo.jpg')
    : request.send(body);
}
