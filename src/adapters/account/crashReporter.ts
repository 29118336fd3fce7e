import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttributes,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../services/accountServices';

/** Also installs the Crashlytics handlers of uncaught errors and rejections. */
export function createCrashReporter(
  attributes: Record<string, string>,
): CrashReporter {
  // A build without the Firebase configuration files has no Firebase app.
  if (getApps().length === 0) {
    return { recordError: () => {} };
  }
  const crashlytics = getCrashlytics();
  setAttributes(crashlytics, attributes);
  return {
    recordError: (error) =>
      recordError(
        crashlytics,
        error instanceof Error
          ? error
          : new Error(`A value of type ${typeof error} was thrown`),
      ),
  };
}
