import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  JPEG_QUALITY_PCT,
  MAX_PHOTO_EDGE_PX,
  MEGABYTE,
} from '@earthshine/domain/journal/photoApi';
import { JournalError, type PhotoFiles } from '../../services/journalServices';
import { downloadToPath } from '../core/downloadToPath';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const MIN_FREE_BYTES = 30 * MEGABYTE;
const ROTATION_DEG = 0;
const KEEPS_METADATA = false;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

export const photoFiles: PhotoFiles = {
  importFile: async (sourceUri, fileName) => {
    // Checked first, because on iOS a failed write in the resizer ends the app.
    if ((await getFSInfo()).freeSpace < MIN_FREE_BYTES) {
      throw new JournalError('storage_full');
    }
    const { path, width, height } = await ImageResizer.createResizedImage(
      sourceUri,
      MAX_PHOTO_EDGE_PX,
      MAX_PHOTO_EDGE_PX,
      'JPEG',
      JPEG_QUALITY_PCT,
      ROTATION_DEG,
      null,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch(() => {
      throw new JournalError('photo_invalid');
    });
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(path, getPath(fileName));
    return { width, height };
  },
  downloadFile: async (url, headers, fileName) => {
    await mkdir(PHOTO_DIRECTORY);
    return downloadToPath(url, headers, getPath(fileName));
  },
  getFileUri,
  appendToForm: (form, fieldName, fileName) =>
    form.append(fieldName, {
      uri: getFileUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    }),
  listFileNames: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],
  removeFile: async (fileName) => {
    try {
      await unlink(getPath(fileName));
    } catch (error) {
      if (await exists(getPath(fileName))) {
        throw error;
      }
    }
  },
};
