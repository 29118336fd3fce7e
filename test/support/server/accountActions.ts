import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { fetchLatestCode } from '../../../dev/server/fetchLatestCode';
import { SoftwareAuthenticator } from '../../fakes/SoftwareAuthenticator';

export const REPORTS_PATH = '/phenomena/mosquito-bay-bioluminescence/reports';

/** A file's tests share a database, and an address gets a limited number of codes. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Send a request as this user with `.set(user.headers)`. */
function toTestUser({ token, user }) {
  return { ...user, token, headers: { Authorization: `Bearer ${token}` } };
}

export async function createGuest({ api }) {
  return toTestUser((await api.post('/auth/guest').expect(200)).body);
}

export async function requestCode({ api, server }, email) {
  await api.post('/auth/email-code').send({ email }).expect(204);
  return fetchLatestCode(server.url, email);
}

/** Signs in with an email code, sending the token of `previousUser` if one is given. */
export async function signIn(
  fixture,
  email = createEmail(),
  previousUser = null,
) {
  const code = await requestCode(fixture, email);
  const response = await fixture.api
    .post('/auth/verify')
    .set(previousUser?.headers ?? {})
    .send({ email, code })
    .expect(200);
  return toTestUser(response.body);
}

/** Resolves to the error code of `GET /account`, or to null while the token works. */
export async function getSessionError({ api }, user) {
  const response = await api.get('/account').set(user.headers);
  return response.ok ? null : response.body.error.code;
}

export async function createCredential({ api }, user, authenticator) {
  const { body: options } = await api
    .post('/auth/passkey/register/options')
    .set(user.headers)
    .expect(200);
  return authenticator.createCredential(options);
}

/** Resolves to the authenticator that holds the new passkey. */
export async function addPasskey(fixture, user, name = 'Test phone') {
  const authenticator = new SoftwareAuthenticator();
  const credential = await createCredential(fixture, user, authenticator);
  await fixture.api
    .post('/auth/passkey/register')
    .set(user.headers)
    .send({ ...credential, name })
    .expect(204);
  return authenticator;
}

export function sendReport({ api }, user, isSeen) {
  return api
    .post(REPORTS_PATH)
    .set(user.headers)
    .send({ siteId: 'mosquito-bay', isSeen });
}

/** Resolves to the bytes of each file in the user's export, by path. */
export async function fetchExport({ server }, { headers }) {
  const response = await fetch(`${server.url}/account/export`, { headers });
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}
