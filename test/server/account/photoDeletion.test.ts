import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../../dev/database/localDatabase';
import { startDevServer } from '../../../dev/server/devServer';
import { deleteUser } from '../../../server/src/account/deleteUser';
import { createPool, runTransaction } from '../../../server/src/database/pool';
import { deleteOrphanFiles } from '../../../server/src/photos/photoJobs';
import { PhotoStorageError } from '../../../server/src/photos/photoStorage';
import { signIn } from '../../support/server/accountActions';
import {
  addEntry,
  addEntryWithPhoto,
  hasPhotoFile,
  listPhotoFiles,
  postPhoto,
  waitForFileDeletion,
} from '../../support/server/journalActions';
import { createServerFixture } from '../../support/server/serverFixture';
import { waitUntil } from '../../support/weather/waitUntil';

const fixture = createServerFixture({}, { LOG_LEVEL: 'silent' });

function deleteAccount({ headers }) {
  return fixture.api.delete('/account').set(headers).expect(204);
}

describe('DELETE /account', () => {
  it("deletes the user's files and nobody else's", async () => {
    const user = await signIn(fixture);
    const photo = await addEntryWithPhoto(fixture, user);
    const otherPhoto = await addEntryWithPhoto(fixture, await signIn(fixture));

    await deleteAccount(user);

    await waitForFileDeletion(fixture, photo);
    assert.ok(await hasPhotoFile(fixture, otherPhoto));
  });

  it('leaves no file of an upload that is in progress', async (context) => {
    const user = await signIn(fixture);
    const { id: entryId } = await addEntry(fixture, user);
    const expectedFiles = await listPhotoFiles(fixture);
    const { photoStorage } = fixture.server.dependencies;
    const { stageFile } = photoStorage;
    context.mock.method(photoStorage, 'stageFile', async (key, bytes) => {
      await stageFile(key, bytes);
      await deleteAccount(user);
    });

    await postPhoto(fixture, user, { entryId }).expect(401);

    assert.deepEqual(await listPhotoFiles(fixture), expectedFiles);
  });

  it('deletes the files at the next start when the server ended after the transaction', async (context) => {
    const database = await createTemporaryDatabase();
    const photoDirectory = await mkdtemp(
      path.join(tmpdir(), 'earthshine-photos-'),
    );
    const { catalog, logger } = fixture.server.dependencies;
    const startServer = () =>
      startDevServer(
        {
          PORT: '0',
          DATABASE_URL: database.url,
          PHOTO_DIRECTORY: photoDirectory,
        },
        { catalog, logger },
      );
    let server = await startServer();
    context.after(async () => {
      await server.stop();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    });
    const ownFixture = {
      api: supertest(server.url),
      server: { ...server, photoDirectory },
    };
    const user = await signIn(ownFixture);
    const photo = await addEntryWithPhoto(ownFixture, user);

    await server.stop();
    const pool = createPool(database.url, logger);
    await runTransaction(pool, (client) =>
      deleteUser(server.dependencies, client, user),
    );
    await pool.end();
    const hadFileBeforeStart = await hasPhotoFile(ownFixture, photo);
    server = await startServer();

    assert.ok(hadFileBeforeStart);
    await waitForFileDeletion(ownFixture, photo);
  });
});

describe('the temporary file of an upload', () => {
  /** Resolves to the file that the next upload gets, with spies on its methods. */
  async function spyOnTemporaryFile(context) {
    const { photoStorage } = fixture.server.dependencies;
    const file = await photoStorage.createTemporaryFile();
    context.mock.method(file, 'appendBytes');
    context.mock.method(file, 'close');
    context.mock.method(photoStorage, 'createTemporaryFile', async () => file);
    return file;
  }

  /** Sends the start of a file, and resolves to the open request. */
  async function startUpload() {
    const { headers } = await signIn(fixture);
    const upload = request(`${fixture.server.url}/photos`, {
      method: 'POST',
      headers: {
        ...headers,
        'Content-Type': 'multipart/form-data; boundary=part',
      },
    });
    // Destroying the request emits an error.
    upload.on('error', () => {});
    await new Promise((resolve) =>
      upload.write(
        '--part\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nfirst bytes',
        resolve,
      ),
    );
    return upload;
  }

  it('has no name in the photo directory', async (context) => {
    const expectedFiles = await listPhotoFiles(fixture);
    const file = await spyOnTemporaryFile(context);

    const upload = await startUpload();
    context.after(() => upload.destroy());
    await waitUntil(() => file.appendBytes.mock.callCount());

    assert.deepEqual(await listPhotoFiles(fixture), expectedFiles);
  });

  it('is closed when the client disconnects during the transfer', async (context) => {
    const file = await spyOnTemporaryFile(context);
    const upload = await startUpload();
    await waitUntil(() => file.appendBytes.mock.callCount());

    upload.destroy();

    assert.equal(await waitUntil(() => file.close.mock.callCount()), 1);
  });

  it('is closed when the client disconnects before the body is read', async (context) => {
    const file = await spyOnTemporaryFile(context);

    (await startUpload()).destroy();

    assert.equal(await waitUntil(() => file.close.mock.callCount()), 1);
  });

  it('fails the upload with a 503 when the disk is full', async (context) => {
    const file = await spyOnTemporaryFile(context);
    file.appendBytes.mock.mockImplementation(() =>
      Promise.reject(new PhotoStorageError('write failed with ENOSPC')),
    );

    await postPhoto(
      fixture,
      await signIn(fixture),
      {},
      Buffer.alloc(1e6),
    ).expect(503);
  });
});

describe('deleteOrphanFiles', () => {
  /** Writes `fileName` at `writeTime`, and resolves to true if it survives the sweep. */
  async function survivesSweep(fileName, writeTime = new Date(0)) {
    const filePath = path.join(fixture.server.photoDirectory, fileName);
    await writeFile(filePath, '');
    await utimes(filePath, writeTime, writeTime);
    await deleteOrphanFiles(fixture.server.dependencies);
    return (await listPhotoFiles(fixture)).includes(fileName);
  }

  for (const extension of ['jpg', 'tmp']) {
    it(`deletes an old .${extension} file without a row`, async () => {
      assert.equal(await survivesSweep(`${randomUUID()}.${extension}`), false);
    });
  }

  it('keeps an old file with a row', async () => {
    const photo = await addEntryWithPhoto(fixture, await signIn(fixture));

    assert.ok(await survivesSweep(`${photo.remoteKey}.jpg`));
  });

  it('keeps a new file, whose row may be uncommitted', async () => {
    assert.ok(await survivesSweep(`${randomUUID()}.jpg`, new Date()));
  });

  it('keeps a file whose name is no key', async () => {
    assert.ok(await survivesSweep('holiday.jpg'));
  });
});
