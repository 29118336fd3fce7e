// The suites share their processes and run in order, because each start takes seconds.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { createTemporaryDeployment } from '../../dev/server/temporaryDeployment';
import { getSessionError } from '../support/server/accountActions';
import {
  addEntryWithPhoto,
  fetchJournal,
  postPhoto,
  waitForFileDeletion,
} from '../support/server/journalActions';
import { backUpUser, waitForTombstone } from '../support/server/userBackup';
import { waitUntil } from '../support/weather/waitUntil';
import {
  describeDatabaseOutage,
  describePhotoOutage,
  describeSmtpOutage,
} from './outages';
import { startDatabaseProxy, startSmtpProxy } from './proxies';
import { startStalledServer } from './stalledServer';
import { lockTable } from './tableLock';

const deployment = await createTemporaryDeployment();
const database = await startDatabaseProxy(deployment.databaseUrl);
const smtp = await startSmtpProxy(deployment.smtpUrl);
const kpSource = await startStalledServer();
const weatherSource = await startStalledServer();
const secondKpSource = await startStalledServer();
let server = await deployment.startServer({
  DATABASE_URL: database.url,
  SMTP_URL: smtp.url,
  KP_SOURCE: kpSource.url,
});
after(async () => {
  await deployment.remove();
  for (const service of [
    database,
    smtp,
    kpSource,
    secondKpSource,
    weatherSource,
  ]) {
    await service.stop();
  }
});

describeDatabaseOutage({ deployment, server, database, kpSource });
describeSmtpOutage({ server, smtp });
describePhotoOutage({ deployment, server }, 'a file', (path) =>
  writeFile(path, ''),
);
describePhotoOutage({ deployment, server }, 'an empty mount point', mkdir);

describe('a restart after SIGKILL during an upload and two account deletions', () => {
  let uploader, stayingUser, leavingUser, restoredUser, uploadFields;

  async function createUserWithPhoto() {
    const user = await server.signIn();
    return { ...user, photo: await addEntryWithPhoto(server, user) };
  }

  function requestPhoto({ headers, photo }) {
    return server.api.get(`/photos/${photo.remoteKey}`).set(headers);
  }

  function deleteAccount({ headers }) {
    return server.api.delete('/account').set(headers);
  }

  async function createRestoredUser() {
    const user = await server.signIn();
    const backup = await backUpUser(deployment.databaseUrl, user);
    await deleteAccount(user).expect(204);
    await waitForTombstone(
      () => readdir(`${deployment.photoDirectory}/deleted-users`),
      user,
    );
    await backup.restore();
    await server.api.get('/account').set(user.headers).expect(200);
    return user;
  }

  before(async () => {
    restoredUser = await createRestoredUser();
    uploader = await createUserWithPhoto();
    stayingUser = await createUserWithPhoto();
    leavingUser = await createUserWithPhoto();
    uploadFields = { entryId: uploader.photo.entryId, photoId: randomUUID() };

    const lock = await lockTable(deployment.databaseUrl, 'photos');
    const requests = Promise.allSettled([
      postPhoto(server, uploader, uploadFields),
      deleteAccount(stayingUser),
      deleteAccount(leavingUser),
    ]);
    await lock.waitForBlockedWrites(3);
    await server.process.stop('SIGKILL');
    await requests;
    await lock.release();
    server = await deployment.startServer({
      WEATHER_SOURCE: `${weatherSource.url}/f{forecastHour}`,
      KP_SOURCE: secondKpSource.url,
    });
  });

  it('serves the photo that was acknowledged before', async () => {
    await requestPhoto(uploader).expect(200);
  });

  it('stores the retried upload once', async () => {
    await postPhoto(server, uploader, uploadFields).expect(200);

    const { items } = await fetchJournal(server, uploader);
    assert.deepEqual(
      items[0].photos.map(({ id }) => id),
      [uploader.photo.id, uploadFields.photoId],
    );
  });

  it('keeps the data of an account whose deletion was interrupted', async () => {
    await requestPhoto(stayingUser).expect(200);
  });

  it('deletes an account again that was restored from a backup', async () => {
    assert.equal(
      await getSessionError(server, restoredUser),
      'account_deleted',
    );
  });

  it('completes a retried deletion, files included', async () => {
    await deleteAccount(leavingUser).expect(204);

    await waitForFileDeletion({ server: deployment }, leavingUser.photo);
  });
});

describe('a repeated SIGTERM during a keep-alive request and stalled downloads', () => {
  let response, exit;

  before(async () => {
    await weatherSource.waitForRequest();
    await secondKpSource.waitForRequest();
    const lock = await lockTable(deployment.databaseUrl, 'sessions');
    const request = fetch(`${server.url}/auth/guest`, { method: 'POST' });
    await lock.waitForBlockedWrites(1);

    server.process.stop('SIGTERM');
    await waitUntil(() => server.process.logMessages.includes('Shutting down'));
    server.process.stop('SIGTERM');
    await lock.release();
    response = await request;
    exit = await server.process.exit;
  });

  it('answers the open request', () => {
    assert.equal(response.status, 200);
  });

  for (const importName of ['Weather', 'Kp']) {
    it(`interrupts the ${importName} import`, () => {
      assert.ok(
        server.process.logMessages.includes(
          `${importName} import interrupted by shutdown`,
        ),
      );
    });
  }

  it('exits without an error', () => {
    assert.deepEqual(exit, { exitCode: 0, stderr: '' });
  });
});
