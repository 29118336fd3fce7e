import { createReadStream } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import { isUrl } from './location';

const MAX_TEXT_BYTES = 1_000_000;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_DELAYS_MS = [200, 1000];

export interface ByteRange {
  offset: number;
  length: number;
}

interface DownloadOptions {
  /** Of each HTTP request, with its body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP status ${status}`);
  }
}

class RequestTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`timeout after ${timeoutMs} ms`);
  }
}

/** Includes 403, with which servers that forbid listing answer for a missing file. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof HttpStatusError
    ? [403, 404].includes(error.status)
    : (error as NodeJS.ErrnoException).code === 'ENOENT';
}

/** `fetch` reports a network failure as a TypeError. */
function isTransientError(error: unknown): boolean {
  return error instanceof HttpStatusError
    ? error.status >= 500
    : error instanceof TypeError || error instanceof RequestTimeoutError;
}

async function readStream(
  stream: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new Error(`oversized: more than ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function requestBytes(
  url: string,
  signal: AbortSignal,
  range?: ByteRange,
): Promise<Buffer> {
  const { status, body } = await fetch(url, {
    headers: range && {
      Range: `bytes=${range.offset}-${range.offset + range.length - 1}`,
    },
    signal,
  });
  if (body && status === (range ? 206 : 200)) {
    return readStream(body, range?.length ?? MAX_TEXT_BYTES);
  }
  await body?.cancel();
  throw status === 200
    ? new Error(
        'the server ignores the Range header: HTTP status 200, expected 206',
      )
    : new HttpStatusError(status);
}

async function requestBytesWithTimeout(
  url: string,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: DownloadOptions,
  range?: ByteRange,
): Promise<Buffer> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signals = signal ? [timeoutSignal, signal] : [timeoutSignal];
  try {
    return await requestBytes(url, AbortSignal.any(signals), range);
  } catch (error) {
    // This reference also keeps `timeoutSignal` alive: `AbortSignal.any` holds it weakly.
    throw timeoutSignal.aborted ? new RequestTimeoutError(timeoutMs) : error;
  }
}

/** Retries, because a run takes hundreds of requests and one failure would discard it. */
async function downloadBytes(
  url: string,
  options: DownloadOptions,
  range?: ByteRange,
): Promise<Buffer> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await requestBytesWithTimeout(url, options, range);
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      await setTimeout(delayMs);
    }
  }
  return requestBytesWithTimeout(url, options, range).catch((error: Error) => {
    const cause = error.cause as NodeJS.ErrnoException | undefined;
    throw cause
      ? new Error(`request failed: ${cause.message || cause.code}`)
      : error;
  });
}

/** Throws when `text` is markup, which some servers and proxies send with status 200. */
export function rejectHtmlPage(text: string): void {
  if (text.trimStart().startsWith('<')) {
    throw new Error('the content is an HTML or XML page, not data');
  }
}

export async function readText(
  location: string,
  options: DownloadOptions = {},
): Promise<string> {
  const bytes = isUrl(location)
    ? await downloadBytes(location, options)
    : await readStream(createReadStream(location), MAX_TEXT_BYTES);
  const text = new TextDecoder().decode(bytes);
  rejectHtmlPage(text);
  return text;
}

/** The result is shorter than `range` when the file ends inside it. */
export function readRange(location: string, range: ByteRange): Promise<Buffer> {
  const { offset, length } = range;
  return isUrl(location)
    ? downloadBytes(location, {}, range)
    : readStream(
        createReadStream(location, { start: offset, end: offset + length - 1 }),
        length,
      );
}
