import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { MAX_PHOTO_BYTES } from '@earthshine/domain/journal/photoApi';
import sharp from 'sharp';
import { signIn } from '../../support/server/accountActions';
import {
  addEntry,
  createImage,
  fetchJournal,
  listPhotoFiles,
  postPhoto,
  waitForFileDeletion,
} from '../../support/server/journalActions';
import { createServerFixture } from '../../support/server/serverFixture';

// The quota holds one plain image of 2,048 px square, but not two.
const fixture = createServerFixture({}, { PHOTO_QUOTA_MB: '0.04' });
let user;
let entryId;

beforeEach(async () => {
  user = await signIn(fixture);
  entryId = (await addEntry(fixture, user)).id;
});

async function uploadBytes(bytes, fields = {}) {
  return (await postPhoto(fixture, user, { entryId, ...fields }, bytes)).body;
}

function requestPhoto(method, { remoteKey }, { headers } = user) {
  return fixture.api[method](`/photos/${remoteKey}`).set(headers);
}

async function fetchMetadata(photo) {
  return sharp((await requestPhoto('get', photo).expect(200)).body).metadata();
}

describe('POST /photos', () => {
  it('reports the photo as a change of its entry', async () => {
    const { revision } = await fetchJournal(fixture, user);

    const photo = await uploadBytes();

    const { items } = await fetchJournal(fixture, user, { since: revision });
    assert.deepEqual(items[0].photos, [photo]);
  });

  it('stores one file for concurrent uploads of one photoId', async () => {
    const fileCount = (await listPhotoFiles(fixture)).length;
    const fields = { photoId: randomUUID() };

    const [first, second] = await Promise.all([
      uploadBytes(undefined, fields),
      uploadBytes(undefined, fields),
    ]);

    assert.deepEqual(first, second);
    assert.equal((await listPhotoFiles(fixture)).length, fileCount + 1);
  });

  it('converts each of several concurrent uploads from its own bytes', async () => {
    const expectedWidths = [800, 50, 400, 100, 200];

    const photos = await Promise.all(
      expectedWidths.map(async (width) =>
        uploadBytes(await createImage(width).jpeg().toBuffer()),
      ),
    );

    assert.deepEqual(
      photos.map(({ width }) => width),
      expectedWidths,
    );
  });

  it('accepts a progressive image of the size that the app sends', async () => {
    const image = createImage(2048, 2048).jpeg({ progressive: true });

    assert.equal((await uploadBytes(await image.toBuffer())).width, 2048);
  });

  it('strips metadata', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    const photo = await uploadBytes(await image.jpeg().toBuffer());

    assert.equal((await fetchMetadata(photo)).exif, undefined);
  });

  it('applies the orientation and limits the long edge to 2,048 px', async () => {
    const image = createImage(4096, 1024).withMetadata({ orientation: 6 });

    const photo = await uploadBytes(await image.jpeg().toBuffer());

    const { width, height } = await fetchMetadata(photo);
    assert.deepEqual([width, height], [512, 2048]);
  });

  for (const [name, createBytes] of Object.entries({
    'a PNG image': () => createImage().png().toBuffer(),
    'a truncated JPEG image': async () =>
      (await createImage(400, 300).jpeg().toBuffer()).subarray(0, 500),
    'a JPEG image of 26 megapixels': () =>
      createImage(6500, 4000).jpeg().toBuffer(),
    'a progressive JPEG image of 6 megapixels': () =>
      createImage(3000, 2000).jpeg({ progressive: true }).toBuffer(),
  })) {
    it(`refuses ${name}`, async () => {
      const { error } = await uploadBytes(await createBytes());

      assert.equal(error.code, 'photo_invalid');
    });
  }

  it('refuses a file over 15 MB', async () => {
    const { error } = await uploadBytes(Buffer.alloc(MAX_PHOTO_BYTES + 1));

    assert.equal(error.code, 'photo_too_large');
  });

  it('refuses an unknown field', async () => {
    const { error } = await uploadBytes(undefined, { caption: 'Fogbow' });

    assert.match(error.message, /caption/);
  });

  it('refuses a body without a file', async () => {
    await fixture.api
      .post('/photos')
      .set(user.headers)
      .send({ entryId })
      .expect(400);
  });

  it('refuses one of eleven concurrent photos', async () => {
    const bodies = await Promise.all(
      Array.from({ length: 11 }, () => uploadBytes()),
    );

    assert.deepEqual(
      bodies.flatMap(({ error }) => error?.code ?? []),
      ['photo_limit'],
    );
  });

  it("refuses a photo over the account's quota", async () => {
    const bytes = await createImage(2048, 2048).jpeg().toBuffer();
    await postPhoto(fixture, user, { entryId }, bytes).expect(200);

    assert.equal((await uploadBytes(bytes)).error.code, 'photo_quota');
  });

  it('refuses a photoId that was removed', async () => {
    const photo = await uploadBytes();
    await requestPhoto('delete', photo).expect(204);

    const { error } = await uploadBytes(undefined, { photoId: photo.id });

    assert.equal(error.code, 'photo_removed');
  });

  it("answers another user's entryId with a 404", async () => {
    await postPhoto(fixture, await signIn(fixture), { entryId }).expect(404);
  });

  it('records no photo when the storage fails', async () => {
    fixture.setConditions({ isPhotoStorageFailing: true });

    await postPhoto(fixture, user, { entryId }).expect(503);

    assert.deepEqual((await fetchJournal(fixture, user)).items[0].photos, []);
  });
});

for (const method of ['get', 'delete']) {
  describe(`${method.toUpperCase()} /photos/:key`, () => {
    it("answers another user's key with a 404", async () => {
      await requestPhoto(
        method,
        await uploadBytes(),
        await signIn(fixture),
      ).expect(404);
    });

    it('answers a malformed key with a 404', async () => {
      await requestPhoto(method, { remoteKey: '..%2Fphoto' }).expect(404);
    });
  });
}

it('reports a removed photo as a change of its entry', async () => {
  const photo = await uploadBytes();
  const { revision } = await fetchJournal(fixture, user);

  await requestPhoto('delete', photo).expect(204);

  const { items } = await fetchJournal(fixture, user, { since: revision });
  assert.deepEqual(items[0].removedPhotoIds, [photo.id]);
});

it('deletes the file of a removed photo', async () => {
  const photo = await uploadBytes();

  await requestPhoto('delete', photo).expect(204);

  await waitForFileDeletion(fixture, photo);
});

it('deletes the files of a deleted entry', async () => {
  const photo = await uploadBytes();

  await fixture.api.delete(`/journal/${entryId}`).set(user.headers).expect(200);

  await waitForFileDeletion(fixture, photo);
});
