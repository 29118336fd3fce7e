import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { describe, it } from 'node:test';
import { deleteExpiredRows } from '../../../server/src/auth/expiryJob';
import { createWrongCode } from '../../support/createWrongCode';
import {
  createEmail,
  createGuest,
  getSessionError,
  requestCode,
  signIn,
} from '../../support/server/accountActions';
import { dumpTables } from '../../support/server/personalData';
import { createServerFixture } from '../../support/server/serverFixture';

const DAY_89 = '2027-04-07T16:00:00Z';
const DAY_90 = '2027-04-08T16:00:00Z';

const fixture = createServerFixture();

async function createPendingCode() {
  const email = createEmail();
  return { email, code: await requestCode(fixture, email) };
}

function postEmailCode(email) {
  return fixture.api.post('/auth/email-code').send({ email });
}

/** Resolves to `signed_in` or the error code. */
async function verifyCode(email, code) {
  const response = await fixture.api.post('/auth/verify').send({ email, code });
  return response.ok ? 'signed_in' : response.body.error.code;
}

function countOccurrences(values, expected) {
  return values.filter((value) => value === expected).length;
}

async function hasUserRow({ id }) {
  return (await dumpTables(fixture)).users.join().includes(id);
}

describe('email codes', () => {
  it('signs the same address in to the same account', async () => {
    const first = await signIn(fixture);
    const second = await signIn(fixture, first.email);

    assert.equal(second.id, first.id);
  });

  it('ignores the case and spaces of an address, and spaces in a code', async () => {
    const { email, code } = await createPendingCode();
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    assert.equal(
      await verifyCode(` ${email.toUpperCase()} `, pastedCode),
      'signed_in',
    );
  });

  it('checks only 5 of 50 concurrent guesses', async () => {
    const { email, code } = await createPendingCode();

    const results = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        verifyCode(email, createWrongCode(code, index + 1)),
      ),
    );

    assert.equal(countOccurrences(results, 'code_incorrect'), 5);
    assert.equal(countOccurrences(results, 'code_exhausted'), 45);
    assert.equal(await verifyCode(email, code), 'code_exhausted');
  });

  it('accepts the right code on the fifth try', async () => {
    const { email, code } = await createPendingCode();
    for (const offset of [1, 2, 3, 4]) {
      await verifyCode(email, createWrongCode(code, offset));
    }

    assert.equal(await verifyCode(email, code), 'signed_in');
  });

  it('accepts a concurrently replayed code once', async () => {
    const { email, code } = await createPendingCode();

    const results = await Promise.all(
      [1, 2, 3].map(() => verifyCode(email, code)),
    );

    assert.deepEqual(results.sort(), [
      'code_expired',
      'code_expired',
      'signed_in',
    ]);
  });

  it('expires a code after 10 minutes', async () => {
    const { email, code } = await createPendingCode();
    fixture.setConditions({ now: '2027-01-08T16:10:00Z' });

    assert.equal(await verifyCode(email, code), 'code_expired');
  });

  it('invalidates a code when a new one is sent', async () => {
    const { email, code } = await createPendingCode();
    await requestCode(fixture, email);

    assert.equal(await verifyCode(email, code), 'code_incorrect');
  });

  it('answers a known and an unknown address alike', async () => {
    const known = await postEmailCode((await signIn(fixture)).email);
    const unknown = await postEmailCode(createEmail());

    assert.deepEqual(
      [known.status, known.text],
      [unknown.status, unknown.text],
    );
  });

  it('stores neither the code nor the address', async () => {
    const { email, code } = await createPendingCode();

    const { email_codes, rate_limits } = await dumpTables(fixture);

    assert.doesNotMatch(
      [...email_codes, ...rate_limits].join(),
      new RegExp(`${email}|\\b${code}\\b`),
    );
  });

  it('refuses the sixth code for one address, with Retry-After', async () => {
    const email = createEmail();
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => postEmailCode(email).expect(204)),
    );

    const response = await postEmailCode(email.toUpperCase()).expect(429);

    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  it('reports each SMTP failure, without using up the limit', async () => {
    for (let attempt = 0; attempt < 6; attempt += 1) {
      const response = await postEmailCode('ada@nowhere.invalid').expect(502);

      assert.equal(response.body.error.code, 'mail_failed');
    }
  });
});

describe('bad input', () => {
  it('names the invalid field in a 400', async () => {
    const response = await postEmailCode(
      'a@example.com\r\nBcc: b@example.com',
    ).expect(400);

    assert.match(response.body.error.message, /^email: /);
  });

  it('answers malformed JSON with a 400', async () => {
    const response = await fixture.api
      .post('/auth/verify')
      .type('json')
      .send('{"email":');

    assert.equal(response.status, 400);
  });

  it('answers an oversized body with a 413', async () => {
    const response = await postEmailCode('a'.repeat(70_000));

    assert.equal(response.status, 413);
  });
});

describe('sessions', () => {
  it('answers a request without a token with a plain 401', async () => {
    const response = await fixture.api.get('/account').expect(401);

    assert.equal(response.body.error.code, 'unauthorized');
  });

  it('stores no token', async () => {
    const { token } = await createGuest(fixture);

    const { sessions } = await dumpTables(fixture);

    assert.doesNotMatch(
      sessions.join(),
      new RegExp(`${token}|${Buffer.from(token).toString('hex')}`),
    );
  });

  it('keeps a token out of HTTP caches', async () => {
    const response = await fixture.api.post('/auth/guest');

    assert.equal(response.headers['cache-control'], 'no-store');
  });

  it('ends only the session that logs out', async () => {
    const first = await signIn(fixture);
    const second = await signIn(fixture, first.email);

    await fixture.api.post('/auth/logout').set(first.headers).expect(204);

    assert.equal(await getSessionError(fixture, first), 'unauthorized');
    assert.equal(await getSessionError(fixture, second), null);
  });

  it('revokes the token with which a user signs in again', async () => {
    const user = await signIn(fixture);

    await signIn(fixture, user.email, user);

    assert.equal(await getSessionError(fixture, user), 'unauthorized');
  });

  it('expires a token 90 days after its last use', async () => {
    const idle = await createGuest(fixture);
    const active = await createGuest(fixture);
    fixture.setConditions({ now: DAY_89 });
    await getSessionError(fixture, active);

    fixture.setConditions({ now: DAY_90 });

    assert.equal(await getSessionError(fixture, idle), 'unauthorized');
    assert.equal(await getSessionError(fixture, active), null);
  });

  it('removes an expired guest, whose token gets a plain 401', async () => {
    const guest = await createGuest(fixture);
    fixture.setConditions({ now: DAY_90 });

    await deleteExpiredRows(fixture.server.dependencies);

    assert.equal(await hasUserRow(guest), false);
    assert.equal(await getSessionError(fixture, guest), 'unauthorized');
  });

  it('keeps an account whose sessions have expired', async () => {
    const user = await signIn(fixture);
    fixture.setConditions({ now: DAY_90 });

    await deleteExpiredRows(fixture.server.dependencies);

    assert.equal(await hasUserRow(user), true);
  });

  it('removes a guest who signs in, without marking the token as deleted', async () => {
    const guest = await createGuest(fixture);

    await signIn(fixture, createEmail(), guest);

    assert.equal(await hasUserRow(guest), false);
    assert.equal(await getSessionError(fixture, guest), 'unauthorized');
  });

  it('never merges one account into another', async () => {
    const user = await signIn(fixture);

    await signIn(fixture, createEmail(), user);

    assert.equal(await getSessionError(fixture, user), null);
  });
});
