import { getBuildNumber, getModel, getVersion } from 'react-native-device-info';
import type { AccountServices } from '../../services/accountServices';
import { createCrashReporter } from './crashReporter';
import { exportFile } from './exportFile';
import { passkeys } from './passkeys';
import { secureStorage } from './secureStorage';

export function createAccountAdapters(): AccountServices {
  const appVersion = `${getVersion()} (${getBuildNumber()})`;
  const deviceModel = getModel();
  return {
    appVersion,
    deviceModel,
    secureStorage,
    passkeys,
    exportFile,
    crashReporter: createCrashReporter({ appVersion, deviceModel }),
  };
}
