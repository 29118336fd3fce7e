export type JournalErrorCode =
  | 'camera_denied'
  | 'camera_unavailable'
  | 'photo_invalid'
  | 'photo_limit'
  | 'photo_too_large'
  | 'storage_full';

export class JournalError extends Error {
  constructor(readonly code: JournalErrorCode) {
    super(`Journal operation failed with code ${code}`);
  }
}

export type PhotoSource = 'library' | 'camera';

/** A temporary, uncompressed copy. */
export interface PickedPhoto {
  uri: string;
  byteCount: number;
}

export interface PhotoPicker {
  /**
   * Resolves to no photos when the user cancels, and rejects with a `JournalError`.
   * Some Android pickers ignore `maxCount`. Request the camera permission first:
   * without it, Android refuses to open the camera and iOS shows a black image.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
  removeTemporaryFiles(): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** The journal's photo directory, which the system does not purge. */
export interface PhotoFiles {
  /** Stores a compressed JPEG copy without metadata. Rejects with a `JournalError`. */
  importFile(sourceUri: string, fileName: string): Promise<ImageSize>;
  /** Resolves to the HTTP status, and rejects when the transfer fails. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<number>;
  /** The result must not be stored: the directory's path changes when an iOS app is updated. */
  getFileUri(fileName: string): string;
  appendToForm(form: FormData, fieldName: string, fileName: string): void;
  listFileNames(): Promise<string[]>;
  /** Also resolves when the file is absent. */
  removeFile(fileName: string): Promise<void>;
}

export interface JournalServices {
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
}
