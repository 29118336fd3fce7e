import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fetchLatestCode } from '../../../dev/server/fetchLatestCode';
import { deleteRestoredUsers } from '../../../server/src/account/deleteRestoredUsers';
import { createLogger } from '../../../server/src/logger';
import {
  createEmail,
  createGuest,
  getSessionError,
  requestCode,
  sendReport,
  signIn,
} from '../../support/server/accountActions';
import {
  createUserWithEveryRecord,
  dumpTables,
  listPersonalTables,
} from '../../support/server/personalData';
import { createServerFixture } from '../../support/server/serverFixture';
import { backUpUser, waitForTombstone } from '../../support/server/userBackup';

const logLines = [];
const fixture = createServerFixture({
  logger: createLogger('trace', { write: (line) => logLines.push(line) }),
});

function deleteAccount({ headers }) {
  return fixture.api.delete('/account').set(headers);
}

function filterMentions(texts, { id, email, token, marker }) {
  return texts.filter((text) =>
    [id, email, token, marker].some((value) => text.includes(value)),
  );
}

async function listRowsOf(user) {
  return filterMentions(Object.values(await dumpTables(fixture)).flat(), user);
}

describe('schema', () => {
  it('cascades from users to every table that is not listed as impersonal', async () => {
    const { rows } = await fixture.server.dependencies.pool.query(
      `WITH RECURSIVE cascading (table_id) AS (
         SELECT 'users'::regclass::oid
         UNION
         SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id
         WHERE confdeltype = 'c'
       )
       SELECT table_id::regclass::text AS name FROM cascading`,
    );

    assert.deepEqual(
      rows.map(({ name }) => name).sort(),
      await listPersonalTables(fixture),
    );
  });

  it('has no personal table that createUserWithEveryRecord leaves out', async () => {
    const user = await createUserWithEveryRecord(fixture);

    const rowsByTable = await dumpTables(fixture);
    const emptyTables = (await listPersonalTables(fixture)).filter(
      (table) => filterMentions(rowsByTable[table], user).length === 0,
    );

    assert.deepEqual(emptyTables, []);
  });
});

describe('DELETE /account', () => {
  it("leaves the user's id, address, content and token in no table", async () => {
    const user = await createUserWithEveryRecord(fixture);

    await deleteAccount(user).expect(204);

    assert.deepEqual(await listRowsOf(user), []);
  });

  it('leaves nothing about the user in the log', async () => {
    const user = await createUserWithEveryRecord(fixture);

    await deleteAccount(user).expect(204);

    assert.match(logLines.join(), /\/auth\/verify/);
    assert.deepEqual(filterMentions(logLines, user), []);
  });

  it("keeps another user's rows", async () => {
    const otherUser = await createUserWithEveryRecord(fixture);
    const expectedRows = await listRowsOf(otherUser);

    await deleteAccount(await createUserWithEveryRecord(fixture)).expect(204);

    assert.deepEqual(await listRowsOf(otherUser), expectedRows);
  });

  it('deletes an unused email code', async () => {
    const user = await signIn(fixture);
    const code = await requestCode(fixture, user.email);
    await deleteAccount(user);

    const response = await fixture.api
      .post('/auth/verify')
      .send({ email: user.email, code });

    assert.equal(response.body.error.code, 'code_expired');
  });

  it('deletes a guest, and answers the retry with account_deleted', async () => {
    const guest = await createGuest(fixture);
    await deleteAccount(guest).expect(204);

    const response = await deleteAccount(guest).expect(401);

    assert.equal(response.body.error.code, 'account_deleted');
  });

  it('tells a second device, also after the address has a new account', async () => {
    const user = await signIn(fixture);
    const secondDevice = await signIn(fixture, user.email);

    await deleteAccount(user);
    await signIn(fixture, user.email);

    assert.equal(
      await getSessionError(fixture, secondDevice),
      'account_deleted',
    );
  });

  it('either deletes or refuses each concurrent write', async () => {
    const user = await createUserWithEveryRecord(fixture);

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        index % 10 === 3
          ? deleteAccount(user)
          : sendReport(fixture, user, true),
      ),
    );

    for (const response of responses.filter(({ ok }) => !ok)) {
      assert.equal(response.body.error.code, 'account_deleted');
    }
    assert.deepEqual(await listRowsOf(user), []);
  });
});

it('logs an SMTP refusal without the address that it quotes', async () => {
  await fixture.api
    .post('/auth/email-code')
    .send({ email: 'ada@nowhere.invalid' });

  assert.match(logLines.join(), /response code 550/);
  assert.doesNotMatch(logLines.join(), /nowhere\.invalid/);
});

describe('deleteRestoredUsers', () => {
  it('deletes a merged guest without telling its phone to erase its data', async () => {
    const { dependencies, databaseUrl } = fixture.server;
    const guest = await createGuest(fixture);
    const backup = await backUpUser(databaseUrl, guest);
    await signIn(fixture, createEmail(), guest);
    await waitForTombstone(dependencies.userTombstones.listHashes, guest);
    await backup.restore();

    await deleteRestoredUsers(dependencies);

    assert.equal(await getSessionError(fixture, guest), 'unauthorized');
  });

  it('keeps a new account with the address of a deleted one', async () => {
    const { dependencies } = fixture.server;
    const deletedUser = await signIn(fixture);
    await deleteAccount(deletedUser);
    await waitForTombstone(dependencies.userTombstones.listHashes, deletedUser);
    const newUser = await signIn(fixture, deletedUser.email);

    await deleteRestoredUsers(dependencies);

    assert.equal(await getSessionError(fixture, newUser), null);
  });
});

describe('web pages', () => {
  function postForm(path, fields) {
    return fixture.api.post(path).type('form').send(fields);
  }

  async function submitDeletion({ email }, changes) {
    await postForm('/delete-account', { email }).expect(200);
    const code = await fetchLatestCode(fixture.server.url, email);
    return postForm('/delete-account/confirm', {
      email,
      code,
      confirmation: ' delete ',
      ...changes,
    });
  }

  it('deletes an account with an email code', async () => {
    const user = await createUserWithEveryRecord(fixture);

    const response = await submitDeletion(user);

    assert.match(response.text, /Your account is deleted/);
    assert.deepEqual(await listRowsOf(user), []);
  });

  it('keeps the account without the typed confirmation', async () => {
    const user = await signIn(fixture);

    const response = await submitDeletion(user, { confirmation: 'yes' });

    assert.match(response.text, /role="alert">Type DELETE/);
    assert.equal(await getSessionError(fixture, user), null);
  });

  it('refuses a sign-in code', async () => {
    const { email } = await signIn(fixture);
    const code = await requestCode(fixture, email);

    const response = await postForm('/delete-account/confirm', {
      email,
      code,
      confirmation: 'DELETE',
    });

    assert.match(response.text, /That code isn&#39;t right/);
  });

  it('tells only the owner of an address that it has no account', async () => {
    const response = await submitDeletion({ email: 'nobody@example.com' });

    assert.match(response.text, /Nothing to delete/);
  });

  it('leads from a reopened confirmation page to the first form', async () => {
    await fixture.api
      .get('/delete-account/confirm')
      .expect('Location', '/delete-account');
  });

  it('shows typed markup as text', async () => {
    const response = await postForm('/delete-account', {
      email: '"><b>',
    }).expect(400);

    assert.match(response.text, /value="&quot;&gt;&lt;b&gt;"/);
  });

  it('serves the privacy policy with a contact address', async () => {
    const response = await fixture.api.get('/privacy').expect(200);

    assert.match(
      response.text,
      /What the server keeps.*hello@earthshine\.example/s,
    );
  });
});
