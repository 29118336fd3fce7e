import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { SoftwareAuthenticator } from '../fakes/SoftwareAuthenticator';
import {
  createCredential,
  createEmail,
} from '../support/server/accountActions';
import {
  addEntry,
  addEntryWithPhoto,
  fetchJournal,
  postPhoto,
  putEntry,
  waitForFileDeletion,
} from '../support/server/journalActions';
import { waitUntil } from '../support/weather/waitUntil';
import { lockTable } from './tableLock';

async function runDuringOutage(service, runOperation) {
  await service.stop();
  try {
    return await runOperation();
  } finally {
    await service.resume();
  }
}

function describeError({ status, body }) {
  return `${status} ${body.error?.code}`;
}

export function describeDatabaseOutage({
  deployment,
  server,
  database,
  kpSource,
}) {
  /** Sends `request`, and cuts off the database while it writes to `table`. */
  async function interruptWrite(table, request) {
    const lock = await lockTable(deployment.databaseUrl, table);
    const outage = lock
      .waitForBlockedWrites(1)
      .then(() => runDuringOutage(database, lock.release));
    const [response] = await Promise.all([request, outage]);
    return response;
  }

  describe('a PostgreSQL outage', () => {
    it('leaves the job queue working after a job ends during it', async () => {
      const user = await server.signIn();
      const photo = await addEntryWithPhoto(server, user);
      const kpResponse = await kpSource.waitForRequest();

      await runDuringOutage(database, () => {
        kpResponse.end('[]');
        return waitUntil(() =>
          server.process.logMessages.includes('Unhandled rejection'),
        );
      });

      await server.api.delete('/account').set(user.headers).expect(204);
      await waitForFileDeletion({ server: deployment }, photo);
    });

    it('fails /health until it ends', async () => {
      await runDuringOutage(database, () =>
        server.api.get('/health').expect(503),
      );

      await server.api.get('/health').expect(200);
    });

    it('shows the web deletion form again, with a message', async () => {
      const response = await runDuringOutage(database, () =>
        server.api
          .post('/delete-account')
          .type('form')
          .send({ email: createEmail() })
          .expect(503),
      );

      assert.match(response.text, /role="alert">Something went wrong/);
    });

    it('answers an interrupted transaction with a 503', async () => {
      const request = putEntry(server, await server.signIn());

      const response = await interruptWrite('journal_entries', request);

      assert.equal(describeError(response), '503 database_unavailable');
    });

    it('answers an interrupted passkey check with a 503, not as a rejected passkey', async () => {
      const user = await server.signIn();
      const credential = await createCredential(
        server,
        user,
        new SoftwareAuthenticator(),
      );
      const request = server.api
        .post('/auth/passkey/register')
        .set(user.headers)
        .send(credential);

      const response = await interruptWrite('passkey_challenges', request);

      assert.equal(describeError(response), '503 database_unavailable');
    });

    it('loses no acknowledged write under load', async () => {
      const user = await server.signIn();
      const writes = Array.from({ length: 40 }, async () =>
        putEntry(server, user),
      );
      await Promise.race(writes);

      const responses = await runDuringOutage(database, () =>
        Promise.all(writes),
      );

      const { items } = await fetchJournal(server, user);
      const storedIds = items.map(({ id }) => id);
      const acknowledgedIds = responses
        .filter(({ ok }) => ok)
        .map(({ body }) => body.id);
      assert.notEqual(acknowledgedIds.length, 0);
      assert.deepEqual(
        acknowledgedIds.filter((id) => !storedIds.includes(id)),
        [],
      );
    });
  });
}

export function describeSmtpOutage({ server, smtp }) {
  describe('an SMTP outage', () => {
    const requestCode = (email) =>
      server.api.post('/auth/email-code').send({ email });

    it('answers a code request with a 502', async () => {
      const response = await runDuringOutage(smtp, () =>
        requestCode(createEmail()),
      );

      assert.equal(describeError(response), '502 mail_failed');
    });

    it("does not use up the address's codes", async () => {
      const email = createEmail();

      await runDuringOutage(smtp, async () => {
        for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
          await requestCode(email);
        }
      });

      await requestCode(email).expect(204);
    });
  });
}

/** Replaces the photo directory for each outage. A file there fails for root too, unlike a permission. */
export function describePhotoOutage(
  { deployment, server },
  name,
  createReplacement,
) {
  const { photoDirectory } = deployment;
  const photoStorage = {
    async stop() {
      await rename(photoDirectory, `${photoDirectory}.moved`);
      await createReplacement(photoDirectory);
    },
    async resume() {
      await rm(photoDirectory, { recursive: true });
      await rename(`${photoDirectory}.moved`, photoDirectory);
    },
  };

  describe(`${name} in place of the photo directory`, () => {
    it('refuses an upload with a 503, and accepts its retry afterwards', async () => {
      const user = await server.signIn();
      const entry = await addEntry(server, user);
      const fields = { entryId: entry.id, photoId: randomUUID() };

      const response = await runDuringOutage(photoStorage, () =>
        postPhoto(server, user, fields),
      );

      assert.equal(describeError(response), '503 storage_failed');
      await postPhoto(server, user, fields).expect(200);
    });

    it('answers an export with a 503, not without its photos', async () => {
      const user = await server.signIn();
      await addEntryWithPhoto(server, user);

      const response = await runDuringOutage(photoStorage, () =>
        server.api.get('/account/export').set(user.headers),
      );

      assert.equal(describeError(response), '503 storage_failed');
    });

    it('answers a download with a 503, not as a removed photo', async () => {
      const user = await server.signIn();
      const { remoteKey } = await addEntryWithPhoto(server, user);

      const response = await runDuringOutage(photoStorage, () =>
        server.api.get(`/photos/${remoteKey}`).set(user.headers),
      );

      assert.equal(describeError(response), '503 storage_failed');
    });
  });
}
