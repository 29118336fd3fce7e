import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Rejects when `source` fails. A client that disconnects is no error. */
export async function sendStream(
  source: NodeJS.ReadableStream,
  response: Writable,
): Promise<void> {
  await pipeline(source, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
