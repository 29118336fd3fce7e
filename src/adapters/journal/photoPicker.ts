import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {
  JournalError,
  type JournalErrorCode,
  type PhotoPicker,
} from '../../services/journalServices';

const ERROR_CODE_BY_PICKER_CODE: Record<ErrorCode, JournalErrorCode> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'camera_denied',
  others: 'photo_invalid',
};

/** The picker's copies are found by name, because on Android it makes a second one that it does not report. */
const TEMPORARY_FILE_PATTERN =
  Platform.OS === 'android'
    ? /^rn_image_picker_lib_temp_/
    : /^[0-9A-F-]{36}\.\w+$/;

export const photoPicker: PhotoPicker = {
  pickPhotos: async (source, maxCount) => {
    const { errorCode, assets = [] } =
      source === 'camera'
        ? await launchCamera({
            mediaType: 'photo',
            presentationStyle: 'fullScreen',
          })
        : await launchImageLibrary({
            mediaType: 'photo',
            selectionLimit: maxCount,
          });
    if (errorCode) {
      throw new JournalError(ERROR_CODE_BY_PICKER_CODE[errorCode]);
    }
    return assets.map(({ uri = '', fileSize = 0 }) => ({
      uri,
      byteCount: fileSize,
    }));
  },
  removeTemporaryFiles: async () => {
    for (const { name, path } of await readDir(TemporaryDirectoryPath)) {
      if (TEMPORARY_FILE_PATTERN.test(name)) {
        await unlink(path);
      }
    }
  },
};
