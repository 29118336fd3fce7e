import assert from 'node:assert/strict';
import { open, rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { describe, it } from 'node:test';
import { strFromU8 } from 'fflate';
import { ExportArchive } from '../../../server/src/account/ExportArchive';
import { fetchExport, signIn } from '../../support/server/accountActions';
import { addEntryWithPhoto } from '../../support/server/journalActions';
import { createUserWithEveryRecord } from '../../support/server/personalData';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture({}, { LOG_LEVEL: 'silent' });

describe('GET /account/export', () => {
  it("holds the user's records and nobody else's", async () => {
    await createUserWithEveryRecord(fixture);
    const user = await createUserWithEveryRecord(fixture);

    const files = await fetchExport(fixture, user);

    const readJson = (path) => JSON.parse(strFromU8(files[path]));
    assert.equal(readJson('account.json').email, user.email);
    assert.deepEqual(
      readJson('passkeys.json').map(({ name }) => name),
      [user.marker],
    );
    assert.deepEqual(
      readJson('sighting-reports.json').map(({ siteId }) => siteId),
      ['mosquito-bay'],
    );
    assert.deepEqual(
      readJson('journal.json').map(({ notes }) => notes),
      [user.marker],
    );
    assert.deepEqual(
      readJson('saved-places.json').map(({ name }) => name),
      [user.marker],
    );
  });

  it('holds each photo under the key that its entry lists', async () => {
    const user = await createUserWithEveryRecord(fixture);

    const files = await fetchExport(fixture, user);

    const [{ photos }] = JSON.parse(strFromU8(files['journal.json']));
    const photoPath = `photos/${photos[0].remoteKey}`;
    const download = await fixture.api.get(`/${photoPath}`).set(user.headers);
    assert.deepEqual(Buffer.from(files[`${photoPath}.jpg`]), download.body);
  });
});

describe('a missing photo file', () => {
  /** Returns a user with two photos, the first of which has no file. */
  async function createUserWithMissingFile() {
    const user = await signIn(fixture);
    const { remoteKey: missingKey } = await addEntryWithPhoto(fixture, user);
    const { remoteKey: intactKey } = await addEntryWithPhoto(fixture, user);
    await rm(`${fixture.server.photoDirectory}/${missingKey}.jpg`);
    return { ...user, missingKey, intactKey };
  }

  it('leaves the other photos in the export', async () => {
    const user = await createUserWithMissingFile();

    const files = await fetchExport(fixture, user);

    assert.deepEqual(
      Object.keys(files).filter((path) => path.startsWith('photos/')),
      [`photos/${user.intactKey}.jpg`],
    );
  });

  it('is named in the export', async () => {
    const user = await createUserWithMissingFile();

    const files = await fetchExport(fixture, user);

    assert.deepEqual(
      strFromU8(files['missing-photos.txt']).match(/^photos.*/gm),
      [`photos/${user.missingKey}.jpg`],
    );
  });

  it('gives its download a 404, not a status that invites a retry', async () => {
    const { missingKey, headers } = await createUserWithMissingFile();

    await fixture.api.get(`/photos/${missingKey}`).set(headers).expect(404);
  });
});

describe('ExportArchive', () => {
  it('rejects when a file cannot be read', async () => {
    const archive = new ExportArchive();
    archive.addFile('photos/1.jpg', async () => ({
      stream: (await open(import.meta.dirname)).createReadStream(),
    }));

    await assert.rejects(archive.writeTo(new PassThrough()), {
      code: 'EISDIR',
    });
  });

  it('closes the open file when the destination closes', async () => {
    const archive = new ExportArchive();
    const destination = new PassThrough();
    let fileStream;
    archive.addFile('photos/1.jpg', async () => {
      fileStream = new PassThrough();
      return { stream: fileStream };
    });
    destination.once('data', () => destination.destroy());

    await archive.writeTo(destination);

    assert.ok(fileStream.destroyed);
  });
});
