import { RequestError } from './client';

/** A file download bypasses the API client, so this converts its failure or HTTP status to a `RequestError`. */
export async function waitForDownload(
  download: Promise<number>,
): Promise<void> {
  const status = await download.catch(() => {
    throw new RequestError('unreachable', null);
  });
  if (status !== 200) {
    throw new RequestError(
      status === 429 ? 'rate_limited' : 'download_failed',
      status,
    );
  }
}
