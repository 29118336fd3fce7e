import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

let iosDecision: Promise<void> | undefined;

/**
 * Resolves once the user has allowed or denied access. The promise is cached
 * because later `requestAuthorization` calls only return when the status changes.
 */
export function waitForIosDecision(): Promise<void> {
  iosDecision ??= new Promise((resolve) => {
    Geolocation.requestAuthorization(resolve, () => resolve());
  });
  return iosDecision;
}

/** Resolves to true for approximate or precise access, and prompts only if the app has neither. */
export async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return true;
  }
  const statusByPermission = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return statusByPermission[ACCESS_COARSE_LOCATION] === 'granted';
}
