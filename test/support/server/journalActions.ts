import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { waitUntil } from '../weather/waitUntil';
import { DEFAULT_NOW } from './serverFixture';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const JPEG_BYTES = await createImage().jpeg().toBuffer();

export function putEntry({ api }, user, fields = {}) {
  return api
    .put(`/journal/${fields.id ?? randomUUID()}`)
    .set(user.headers)
    .send({
      customName: 'Fogbow',
      observedAt: DEFAULT_NOW,
      updatedAt: DEFAULT_NOW,
      ...fields,
    });
}

export async function addEntry(fixture, user, fields = {}) {
  return (await putEntry(fixture, user, fields).expect(200)).body;
}

export async function fetchJournal({ api }, user, query = {}) {
  const request = api.get('/journal').query(query).set(user.headers);
  return (await request.expect(200)).body;
}

export function postPhoto({ api }, user, fields, bytes = JPEG_BYTES) {
  return api
    .post('/photos')
    .set(user.headers)
    .field({ photoId: randomUUID(), ...fields })
    .attach('file', bytes, 'photo.jpg');
}

/** Resolves to the photo. */
export async function addEntryWithPhoto(fixture, user, fields = {}) {
  const { id: entryId } = await addEntry(fixture, user, fields);
  return (await postPhoto(fixture, user, { entryId }).expect(200)).body;
}

export function listPhotoFiles({ server }) {
  return readdir(server.photoDirectory);
}

export async function hasPhotoFile(fixture, { remoteKey }) {
  return (await listPhotoFiles(fixture)).includes(`${remoteKey}.jpg`);
}

/** Rejects if the file is still there at the timeout. */
export function waitForFileDeletion(fixture, photo) {
  return waitUntil(async () => !(await hasPhotoFile(fixture, photo)));
}
