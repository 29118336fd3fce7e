import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SoftwareAuthenticator } from '../../fakes/SoftwareAuthenticator';
import {
  addPasskey,
  createCredential,
  createGuest,
  signIn,
} from '../../support/server/accountActions';
import { createServerFixture } from '../../support/server/serverFixture';

const FINGERPRINT = Array(32).fill('00').join(':');

const fixture = createServerFixture(
  {},
  {
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
);

async function createRegisteredAuthenticator() {
  return addPasskey(fixture, await signIn(fixture));
}

async function createAssertion(authenticator) {
  const { body: options } = await fixture.api.post(
    '/auth/passkey/assert/options',
  );
  return authenticator.getAssertion(options);
}

function postAssertion(assertion) {
  return fixture.api.post('/auth/passkey/assert').send(assertion);
}

async function signInWithPasskey(authenticator) {
  return postAssertion(await createAssertion(authenticator));
}

function removePasskey(user, { credentialId }) {
  return fixture.api
    .delete(`/auth/passkey/${credentialId.toString('base64url')}`)
    .set(user.headers);
}

it('signs in the owner of a passkey', async () => {
  const user = await signIn(fixture);

  const response = await signInWithPasskey(await addPasskey(fixture, user));

  assert.deepEqual(response.body.user, { id: user.id, email: user.email });
});

it('accepts the origin of the configured Android certificate', async () => {
  const authenticator = await createRegisteredAuthenticator();
  authenticator.origin = `android:apk-key-hash:${'A'.repeat(43)}`;

  assert.equal((await signInWithPasskey(authenticator)).status, 200);
});

it('rejects a replayed challenge', async () => {
  const assertion = await createAssertion(
    await createRegisteredAuthenticator(),
  );
  await postAssertion(assertion).expect(200);

  const response = await postAssertion(assertion);

  assert.equal(response.body.error.code, 'passkey_rejected');
});

it('rejects a challenge after 5 minutes', async () => {
  const assertion = await createAssertion(
    await createRegisteredAuthenticator(),
  );
  fixture.setConditions({ now: '2027-01-08T16:05:00Z' });

  const response = await postAssertion(assertion);

  assert.equal(response.body.error.code, 'passkey_rejected');
});

for (const [fault, changes] of Object.entries({
  'another origin': { origin: 'https://other.example' },
  'another relying party': { relyingPartyId: 'other.example' },
  'no user verification': { isUserVerified: false },
  'another key': { keyPair: new SoftwareAuthenticator().keyPair },
})) {
  it(`rejects an assertion with ${fault}`, async () => {
    const authenticator = await createRegisteredAuthenticator();

    const response = await signInWithPasskey(
      Object.assign(authenticator, changes),
    );

    assert.equal(response.body.error.code, 'passkey_rejected');
  });
}

it("rejects a registration with another user's challenge", async () => {
  const credential = await createCredential(
    fixture,
    await signIn(fixture),
    new SoftwareAuthenticator(),
  );
  const { headers } = await signIn(fixture);

  const response = await fixture.api
    .post('/auth/passkey/register')
    .set(headers)
    .send(credential);

  assert.equal(response.body.error.code, 'passkey_rejected');
});

it('refuses registration to a guest', async () => {
  const { headers } = await createGuest(fixture);

  const response = await fixture.api
    .post('/auth/passkey/register/options')
    .set(headers);

  assert.equal(response.status, 403);
});

it('rejects a removed passkey', async () => {
  const user = await signIn(fixture);
  const authenticator = await addPasskey(fixture, user);
  await removePasskey(user, authenticator).expect(204);

  const response = await signInWithPasskey(authenticator);

  assert.equal(response.body.error.code, 'passkey_unknown');
});

it("answers the removal of another user's passkey with a 404", async () => {
  const authenticator = await createRegisteredAuthenticator();

  const response = await removePasskey(await signIn(fixture), authenticator);

  assert.equal(response.status, 404);
});

it('associates the domain with the iOS app', async () => {
  const response = await fixture.api.get(
    '/.well-known/apple-app-site-association',
  );

  assert.deepEqual(response.body.webcredentials.apps, [
    'TEAM123456.app.earthshine',
  ]);
});

it('associates the domain with the Android app', async () => {
  const response = await fixture.api.get('/.well-known/assetlinks.json');

  assert.deepEqual(response.body[0].target.sha256_cert_fingerprints, [
    FINGERPRINT,
  ]);
});
