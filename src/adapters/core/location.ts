import { MINUTE_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  LocationService,
  PositionResult,
} from '../../services/coreServices';
import {
  requestAndroidPermission,
  waitForIosDecision,
} from './locationPermission';

const PERMISSION_DENIED_CODE = 1;

Geolocation.setRNConfiguration({
  // On Android, the library prompts on every call until it has precise access.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The `playServices` provider ignores `timeout`.
  locationProvider: 'android',
});

function getPosition(options: GeolocationOptions): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          position: { lat: coords.latitude, lon: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      options,
    );
  });
}

async function requestIosPosition(): Promise<PositionResult> {
  // Otherwise `timeout` would elapse while the permission prompt is open.
  await waitForIosDecision();
  return getPosition({ timeout: 20 * SECOND_MS, maximumAge: MINUTE_MS });
}

async function requestAndroidPosition(): Promise<PositionResult> {
  if (!(await requestAndroidPermission())) {
    return { status: 'denied' };
  }
  const networkResult = await getPosition({
    timeout: 10 * SECOND_MS,
    // Android updates an approximate position at most once in 10 minutes.
    maximumAge: 10 * MINUTE_MS,
  });
  if (networkResult.status !== 'unavailable') {
    return networkResult;
  }
  // `enableHighAccuracy` selects GPS, which needs no network coverage.
  return getPosition({
    enableHighAccuracy: true,
    timeout: 20 * SECOND_MS,
    maximumAge: MINUTE_MS,
  });
}

export const location: LocationService = {
  requestPosition:
    Platform.OS === 'android' ? requestAndroidPosition : requestIosPosition,
};
