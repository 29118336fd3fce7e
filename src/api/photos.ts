import { MINUTE_MS } from '@earthshine/domain/time/durations';
import type { AppServices } from '../services/AppServices';
import { createTokenHeaders, hasErrorCode } from './client';
import type { SyncRun } from './sync';
import { waitForDownload } from './waitForDownload';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export async function postPhoto(
  { api, signal }: SyncRun,
  form: FormData,
): Promise<void> {
  await api.post('/photos', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

/** Also resolves when the photo is already gone. */
export async function deletePhoto(
  { api, signal }: SyncRun,
  remoteKey: string,
): Promise<void> {
  try {
    await api.delete(`/photos/${remoteKey}`, { signal });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

export async function downloadPhotoFile(
  { apiUrl, photoFiles }: Pick<AppServices, 'apiUrl' | 'photoFiles'>,
  token: string | null,
  remoteKey: string,
  fileName: string,
): Promise<void> {
  await waitForDownload(
    photoFiles.downloadFile(
      `${apiUrl}/photos/${remoteKey}`,
      createTokenHeaders(token),
      fileName,
    ),
  );
}
