import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {
  EXPORT_ARCHIVE_NAME,
  type ExportFileService,
} from '../../services/accountServices';
import { downloadToPath } from '../core/downloadToPath';

/** react-native-share's Android file provider serves the cache directory, and not the documents directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

async function preparePath(fileName: string): Promise<string> {
  await mkdir(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

export const exportFile: ExportFileService = {
  downloadFile: async (url, headers) =>
    downloadToPath(url, headers, await preparePath(EXPORT_ARCHIVE_NAME)),
  writeFile: async (fileName, text) =>
    writeFile(await preparePath(fileName), text, 'utf8'),
  copyFile: async (sourceUri, fileName) =>
    copyFile(sourceUri, await preparePath(fileName)),
  // The files stay afterwards: on Android the receiving app reads them after `open` resolves.
  shareFiles: async () => {
    const fileNames = await readdir(EXPORT_DIRECTORY);
    await Share.open({
      urls: fileNames.map((name) => `file://${EXPORT_DIRECTORY}/${name}`),
      failOnCancel: false,
    });
  },
  removeFiles: async () => {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
