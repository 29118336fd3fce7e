import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../../services/accountServices';

const service = 'app.earthshine.session';

export const secureStorage: SecureStorage = {
  loadValue: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  saveValue: async (value) => {
    // Both options let a background fetch read the value while the phone is locked.
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeValue: async () => {
    await resetGenericPassword({ service });
  },
};
