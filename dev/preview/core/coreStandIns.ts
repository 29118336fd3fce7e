import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type {
  Clock,
  CoreServices,
  DeviceStatusService,
  LocaleService,
  LocationService,
  SystemService,
  Unsubscribe,
} from '../../../src/services/coreServices';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewGradient } from './PreviewGradient';
import { PreviewMap } from './PreviewMap';

/** Calls `listener` now and on each of the window's `eventNames`. */
function subscribeToEvents(
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  listener();
  eventNames.forEach((name) => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach((name) => window.removeEventListener(name, listener));
}

const deviceStatus: DeviceStatusService = {
  onConnectivityChange: (listener) =>
    subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
  onForegroundChange: (listener) =>
    subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
};

const location: LocationService = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude: lat, longitude: lon } }) =>
          resolve({ status: 'found', position: { lat, lon } }),
        (error) =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { timeout: 10_000 },
      );
    }),
};

const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const locale: LocaleService = {
  uses24HourClock: () => !hour12,
  usesMetricSystem: () => navigator.language !== 'en-US',
  getTimeZone: () => timeZone,
  getUtcOffsetMinutes: (time) => -new Date(time).getTimezoneOffset(),
};

function showNote(text: string): void {
  document.getElementById('preview-note')!.textContent = text;
}

const system: SystemService = {
  hideSplashScreen: () => {},
  interceptBackButton: () => () => {},
  keepScreenAwake: () => () => {},
  openDirections: ({ lat, lon }) =>
    showNote(`A phone would open its maps app at ${lat}, ${lon}.`),
  openSettings: () => showNote('A phone would open its settings.'),
  shareText: (text) => showNote(`A phone would share: ${text}`),
};

export function createCoreStandIns(apiUrl: string, clock: Clock): CoreServices {
  return {
    apiUrl,
    clock,
    initialWindowMetrics: null,
    storage: createAsyncStorage('earthshine'),
    deviceStatus,
    location,
    locale,
    system,
    DatePicker: PreviewDatePicker,
    Gradient: PreviewGradient,
    MapView: PreviewMap,
  };
}
