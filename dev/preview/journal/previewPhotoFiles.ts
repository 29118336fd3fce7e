import {
  JPEG_QUALITY_PCT,
  MAX_PHOTO_EDGE_PX,
} from '@earthshine/domain/journal/photoApi';
import {
  JournalError,
  type PhotoFiles,
} from '../../../src/services/journalServices';

/** Keeps the files across reloads. */
const cache = await caches.open('photos');
const filesByName = new Map<string, { blob: Blob; uri: string }>();

function addFile(fileName: string, blob: Blob): void {
  filesByName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
}

async function saveFile(fileName: string, blob: Blob): Promise<void> {
  await cache.put(`/${fileName}`, new Response(blob));
  addFile(fileName, blob);
}

for (const request of await cache.keys()) {
  const response = await cache.match(request);
  addFile(new URL(request.url).pathname.slice(1), await response!.blob());
}

export const previewPhotoFiles: PhotoFiles = {
  importFile: async (sourceUri, fileName) => {
    const source = await (await fetch(sourceUri)).blob();
    const bitmap = await createImageBitmap(source).catch(() => {
      throw new JournalError('photo_invalid');
    });
    const longEdgePx = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, MAX_PHOTO_EDGE_PX / longEdgePx);
    const width = Math.ceil(scale * bitmap.width);
    const height = Math.ceil(scale * bitmap.height);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    const quality = JPEG_QUALITY_PCT / 100;
    await saveFile(
      fileName,
      await canvas.convertToBlob({ type: 'image/jpeg', quality }),
    );
    return { width, height };
  },
  downloadFile: async (url, headers, fileName) => {
    const response = await fetch(url, { headers });
    await saveFile(fileName, await response.blob());
    return response.status;
  },
  getFileUri: (fileName) => filesByName.get(fileName)?.uri ?? '',
  appendToForm: (form, fieldName, fileName) =>
    form.append(fieldName, filesByName.get(fileName)!.blob),
  listFileNames: async () => [...filesByName.keys()],
  removeFile: async (fileName) => {
    filesByName.delete(fileName);
    await cache.delete(`/${fileName}`);
  },
};
