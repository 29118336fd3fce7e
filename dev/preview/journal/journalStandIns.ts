import type {
  JournalServices,
  PhotoPicker,
} from '../../../src/services/journalServices';
import { previewPhotoFiles } from './previewPhotoFiles';

const temporaryUris: string[] = [];

/** The browser's file chooser stands in for both the library and the camera. */
const photoPicker: PhotoPicker = {
  pickPhotos: (source) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'library';
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const photos = Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          byteCount: file.size,
        }));
        temporaryUris.push(...photos.map(({ uri }) => uri));
        resolve(photos);
      };
      input.click();
    }),
  removeTemporaryFiles: async () =>
    temporaryUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};

export function createJournalStandIns(): JournalServices {
  return { photoPicker, photoFiles: previewPhotoFiles };
}
