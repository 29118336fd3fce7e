import { isRefusal, RequestError } from '../../api/client';
import { deletePhoto, postPhoto } from '../../api/photos';
import type { SyncRun } from '../../api/sync';
import type { PhotoFiles } from '../../services/journalServices';
import type { DeviceStatusStore } from '../DeviceStatusStore';
import { pullChanges } from '../sync/exchangeRecords';
import { isLiveRecord } from '../sync/localRecord';
import { runTransfers } from '../sync/runTransfers';
import { type EntryCollection, updatePhoto } from './journalEntry';
import { needsDeletion, needsUpload, type Photo } from './photo';

const MAX_RETRY_COUNT = 3;

/** Sends the phone's added and removed photos to the server. The download after each transfer stores its result. */
export class PhotoSync {
  private readonly retryCountsByPhotoId = new Map<string, number>();

  constructor(
    private readonly collection: EntryCollection,
    private readonly photoFiles: PhotoFiles,
    private readonly deviceStatus: DeviceStatusStore,
  ) {}

  /** Rejects when a transfer is to be retried. */
  async pushPhotos(run: SyncRun): Promise<void> {
    // Deletions come first, because they free the entry's limit and the quota.
    const transfers = [
      ...this.listTransfers(run.accountId, needsDeletion),
      ...this.listTransfers(run.accountId, needsUpload),
    ];
    await runTransfers(
      transfers.map(
        ({ entryId, photoId }) =>
          () =>
            this.pushPhoto(run, entryId, photoId),
      ),
    );
  }

  private listTransfers(
    accountId: string,
    isIncluded: (photo: Photo) => boolean,
  ): { entryId: string; photoId: string }[] {
    return this.collection
      .listUserRecords(accountId)
      .filter(isLiveRecord)
      .filter(({ syncState }) => syncState === 'synced')
      .flatMap(({ id: entryId, content }) =>
        content.photos
          .filter(isIncluded)
          .map(({ id }) => ({ entryId, photoId: id })),
      );
  }

  /** Reads the photo again: the user may have removed it during an earlier transfer. */
  private async pushPhoto(
    run: SyncRun,
    entryId: string,
    photoId: string,
  ): Promise<void> {
    const photo = this.collection.table
      .getRecord(entryId)
      ?.content?.photos.find(({ id }) => id === photoId);
    if (photo && needsDeletion(photo)) {
      await deletePhoto(run, photo.remoteKey!);
    } else if (photo && needsUpload(photo)) {
      await this.uploadPhoto(run, entryId, photo);
    }
    await pullChanges(this.collection, run);
  }

  private async uploadPhoto(
    run: SyncRun,
    entryId: string,
    { id, localUri }: Photo,
  ): Promise<void> {
    const form = new FormData();
    form.append('entryId', entryId);
    form.append('photoId', id);
    this.photoFiles.appendToForm(form, 'file', localUri!);
    try {
      await postPhoto(run, form);
    } catch (error) {
      const isInterrupted = run.signal.aborted || !this.deviceStatus.isActive;
      if (!(error instanceof RequestError) || isInterrupted) {
        throw error;
      }
      await this.retryOrMarkFailed(entryId, id, error);
    }
  }

  /** Throws `error` while the photo has retries left, so that the scheduler repeats the sync. */
  private async retryOrMarkFailed(
    entryId: string,
    photoId: string,
    error: RequestError,
  ): Promise<void> {
    const retryCount = this.retryCountsByPhotoId.get(photoId) ?? 0;
    if (retryCount < MAX_RETRY_COUNT && !isRefusal(error)) {
      this.retryCountsByPhotoId.set(photoId, retryCount + 1);
      throw error;
    }
    this.retryCountsByPhotoId.delete(photoId);
    await updatePhoto(this.collection, entryId, photoId, {
      uploadState: 'failed',
      errorCode: error.code,
    });
  }
}
