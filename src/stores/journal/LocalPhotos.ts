import { MAX_PHOTO_BYTES } from '@earthshine/domain/journal/photoApi';
import { v4 as createUuid } from 'uuid';
import { downloadPhotoFile } from '../../api/photos';
import type { AppServices } from '../../services/AppServices';
import {
  JournalError,
  type PhotoSource,
  type PickedPhoto,
} from '../../services/journalServices';
import type { SessionStore } from '../SessionStore';
import { isLiveRecord } from '../sync/localRecord';
import { type EntryCollection, listPhotos, updatePhoto } from './journalEntry';
import { createPhoto, getPhotoFileName, type Photo } from './photo';
import type { StoredDrafts } from './StoredDrafts';

type Services = Pick<
  AppServices,
  'apiUrl' | 'camera' | 'crashReporter' | 'photoFiles' | 'photoPicker'
>;

export interface PhotoImport {
  photos: Photo[];
  /** Why other picked photos were left out. */
  errors: unknown[];
}

/** Adds and removes the photo files on the phone. A file stays while an entry, an open editor or a stored draft has its photo. */
export class LocalPhotos {
  private readonly photoIdsByDraftKey = new Map<symbol, string[]>();
  private isErased = false;

  constructor(
    private readonly services: Services,
    private readonly session: SessionStore,
    private readonly collection: EntryCollection,
    private readonly drafts: StoredDrafts,
  ) {}

  /** Imports at most `maxCount` photos, and keeps their files until `releaseDraft(draftKey)`. */
  async pickPhotos(
    draftKey: symbol,
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoImport> {
    const { camera, photoPicker } = this.services;
    if (maxCount <= 0) {
      throw new JournalError('photo_limit');
    }
    if (source === 'camera' && !(await camera.requestPermission())) {
      throw new JournalError('camera_denied');
    }
    const result: PhotoImport = { photos: [], errors: [] };
    for (const pickedPhoto of await photoPicker.pickPhotos(source, maxCount)) {
      if (result.photos.length === maxCount) {
        result.errors.push(new JournalError('photo_limit'));
        break;
      }
      await this.importPhoto(draftKey, pickedPhoto).then(
        (photo) => result.photos.push(photo),
        (error) => result.errors.push(error),
      );
    }
    await this.reportFailure(photoPicker.removeTemporaryFiles());
    return result;
  }

  /** Keeps the photo's file until `releaseDraft(draftKey)`. */
  retainFile(draftKey: symbol, photoId: string): void {
    const earlierIds = this.photoIdsByDraftKey.get(draftKey) ?? [];
    this.photoIdsByDraftKey.set(draftKey, [...earlierIds, photoId]);
  }

  releaseDraft(draftKey: symbol): void {
    this.photoIdsByDraftKey.delete(draftKey);
    this.removeUnusedFiles();
  }

  async downloadPhoto(
    entryId: string,
    photoId: string,
    remoteKey: string,
  ): Promise<void> {
    const localUri = getPhotoFileName(photoId);
    try {
      await downloadPhotoFile(
        this.services,
        this.session.token,
        remoteKey,
        localUri,
      );
      await updatePhoto(this.collection, entryId, photoId, { localUri });
    } finally {
      // The entry or the account may have been deleted during the download.
      if (this.isErased || !this.collection.table.getRecord(entryId)?.content) {
        await this.services.photoFiles.removeFile(localUri);
      }
    }
  }

  /** The collection must be loaded. */
  removeUnusedFiles(): Promise<void> {
    return this.reportFailure(
      this.services.photoFiles
        .listFileNames()
        .then((fileNames) => this.removeFiles(this.filterUnused(fileNames))),
    );
  }

  async eraseFiles(): Promise<void> {
    const { photoFiles, photoPicker } = this.services;
    this.isErased = true;
    await photoPicker.removeTemporaryFiles();
    await this.removeFiles(await photoFiles.listFileNames());
  }

  private async importPhoto(
    draftKey: symbol,
    { uri, byteCount }: PickedPhoto,
  ): Promise<Photo> {
    if (byteCount > MAX_PHOTO_BYTES) {
      throw new JournalError('photo_too_large');
    }
    const id = createUuid();
    const localUri = getPhotoFileName(id);
    this.retainFile(draftKey, id);
    const size = await this.services.photoFiles.importFile(uri, localUri);
    return createPhoto(id, size, localUri);
  }

  private filterUnused(fileNames: string[]): string[] {
    const { table } = this.collection;
    const savedIds = table
      .listRecords()
      .filter(isLiveRecord)
      .flatMap(({ content }) => listPhotos(content).map(({ id }) => id));
    const retainedIds = [...this.photoIdsByDraftKey.values()].flat();
    const usedNames = new Set(
      [...savedIds, ...retainedIds, ...this.drafts.listPhotoIds()].map(
        getPhotoFileName,
      ),
    );
    return fileNames.filter(
      (name) =>
        !usedNames.has(name) &&
        !table.unreadableTexts.some((text) => text.includes(name)),
    );
  }

  private async removeFiles(fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      await this.services.photoFiles.removeFile(fileName);
    }
  }

  /** A failed cleanup does not fail the user's action: the next cleanup repeats it. */
  private reportFailure(cleanup: Promise<void>): Promise<void> {
    return cleanup.catch((error) =>
      this.services.crashReporter.recordError(error),
    );
  }
}
