import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttributes,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../services/accountServices';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Also installs the handlers of uncaught errors and unhandled rejections. */
export function createCrashReporter(
  attributes: Record<string, string>,
): CrashReporter {
  // A build without the Firebase configuration files has no Firebase app.
  if (getApps().length === 0) {
    return { recordError: () => {} };
  }
  const crashlytics = getCrashlytics();
  setAttributes(crashlytics, attributes);
  const reportError = (error: unknown): void =>
    recordError(
      crashlytics,
      error instanceof Error
        ? error
        : new Error(`A value of type ${typeof error} was thrown`),
    );
  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use.
  // A debug build keeps React Native's tracker, which shows rejections in LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => reportError(reason),
    });
  }
  return { recordError: reportError };
}
