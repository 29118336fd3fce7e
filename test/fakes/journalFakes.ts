import { Blob, Buffer } from 'node:buffer';
import { JournalError } from '../../src/services/journalServices';

/** A plain JPEG image of 4 × 3 px. */
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAADAAQBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

class FakePhotoPicker {
  /** What the user picks next. Each is `{ byteCount?, isReadable? }`. */
  selection = [];
  temporaryFilesByUri = new Map();

  pickPhotos = async () => {
    return this.selection.map(
      ({ byteCount = 3e6, isReadable = true }, index) => {
        const uri = `file:///cache/${index}.heic`;
        this.temporaryFilesByUri.set(uri, { isReadable });
        return { uri, byteCount };
      },
    );
  };
  removeTemporaryFiles = async () => this.temporaryFilesByUri.clear();
}

class FakePhotoFiles {
  bytesByName = new Map();
  directoryUri = 'file:///container-1/photos';
  isDiskFull = false;

  constructor(private readonly picker) {}

  importFile = async (sourceUri, fileName) => {
    if (this.isDiskFull) {
      throw new JournalError('storage_full');
    }
    if (!this.picker.temporaryFilesByUri.get(sourceUri)?.isReadable) {
      throw new JournalError('photo_invalid');
    }
    this.bytesByName.set(fileName, JPEG_BYTES);
    return { width: 4, height: 3 };
  };
  downloadFile = async (url, headers, fileName) => {
    const response = await fetch(url, { headers });
    this.bytesByName.set(fileName, Buffer.from(await response.arrayBuffer()));
    return response.status;
  };
  getFileUri = (fileName) => `${this.directoryUri}/${fileName}`;
  appendToForm = (form, fieldName, fileName) =>
    form.append(
      fieldName,
      new Blob([this.bytesByName.get(fileName)]),
      fileName,
    );
  listFileNames = async () => [...this.bytesByName.keys()];
  removeFile = async (fileName) => {
    this.bytesByName.delete(fileName);
  };
}

export function createJournalFakes() {
  const photoPicker = new FakePhotoPicker();
  return { photoPicker, photoFiles: new FakePhotoFiles(photoPicker) };
}
