import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { it } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { ExportArchive } from '../../../server/src/account/ExportArchive';

it('streams a file into the archive', async () => {
  const archive = new ExportArchive();
  const destination = new PassThrough();
  archive.addFile('photos/1.jpg', () => Readable.from(Buffer.from('content')));

  const [bytes] = await Promise.all([
    buffer(destination),
    archive.writeTo(destination),
  ]);

  assert.equal(strFromU8(unzipSync(bytes)['photos/1.jpg']), 'content');
});

it('rejects when a file cannot be read', async () => {
  const archive = new ExportArchive();
  archive.addFile('photos/1.jpg', () =>
    createReadStream(`${import.meta.dirname}/missing.jpg`),
  );

  await assert.rejects(archive.writeTo(new PassThrough()), { code: 'ENOENT' });
});
