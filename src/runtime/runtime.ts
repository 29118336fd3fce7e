import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import { autorun } from 'mobx';
import {
  type ApiClient,
  createApiClient,
  createAuthenticatedClient,
} from '../api/client';
import { createQueryClient } from '../queries/queryClient';
import { startQueryPersistence } from '../queries/queryPersistence';
import type { AppServices } from '../services/AppServices';
import type { KeyValueStorage, Unsubscribe } from '../services/coreServices';
import type { AccountParticipant } from '../stores/AccountParticipant';
import { AccountStore } from '../stores/AccountStore';
import { AlertStore } from '../stores/AlertStore';
import { DeviceStatusStore } from '../stores/DeviceStatusStore';
import { ErasableStorage } from '../stores/ErasableStorage';
import { JournalStore } from '../stores/JournalStore';
import { OrphanedRecords } from '../stores/OrphanedRecords';
import { SavedPlaces } from '../stores/places/SavedPlaces';
import { PlacesStore } from '../stores/PlacesStore';
import { PreferencesStore } from '../stores/PreferencesStore';
import { SessionStore } from '../stores/SessionStore';
import { TripStore } from '../stores/TripStore';
import { startPositionUpdates } from './positionUpdates';
import { startSessionChecks } from './sessionChecks';

/** The long-lived objects of one app launch. */
export interface Runtime {
  /** Sends no token, so that a forecast's position is not linked to a user. */
  api: ApiClient;
  authenticatedApi: ApiClient;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  deviceStatus: DeviceStatusStore;
  session: SessionStore;
  account: AccountStore;
  preferences: PreferencesStore;
  places: PlacesStore;
  trip: TripStore;
  alerts: AlertStore;
  journal: JournalStore;
  orphanedRecords: OrphanedRecords;
}

export function createRuntime(appServices: AppServices): Runtime {
  const storage = new ErasableStorage(appServices.storage);
  const services = { ...appServices, storage };
  const deviceStatus = new DeviceStatusStore();
  const api = createApiClient(services.apiUrl);
  const session = new SessionStore(services, api);
  const authenticatedApi = createAuthenticatedClient(services.apiUrl, {
    getToken: () => session.token,
    onUnauthorized: (error) => account.handleUnauthorized(error),
  });

  const savedPlaces = new SavedPlaces(services, {
    api,
    authenticatedApi,
    session,
    deviceStatus,
  });
  const core = {
    api,
    authenticatedApi,
    storage,
    queryClient: createQueryClient(),
    deviceStatus,
    session,
    preferences: new PreferencesStore(services),
    places: new PlacesStore(services, savedPlaces),
    trip: new TripStore(services, { api, deviceStatus }),
  };
  const alerts = new AlertStore(services, core);
  const journal = new JournalStore(services, core);
  const orphanedRecords = new OrphanedRecords(session, journal, savedPlaces);

  const removeExport = (): Promise<void> => services.exportFile.removeFiles();
  const participants: AccountParticipant[] = [
    { clearAccountData: removeExport, clearDeviceData: removeExport },
    alerts,
    journal,
    savedPlaces,
    orphanedRecords,
  ];
  const account: AccountStore = new AccountStore({
    api,
    authenticatedApi,
    storage,
    session,
    deviceStatus,
    participants,
  });

  return { ...core, account, alerts, journal, orphanedRecords };
}

/** Loads the stored data and subscribes to the device. Resolves to a function that stops everything. */
export async function startRuntime(
  runtime: Runtime,
  services: AppServices,
): Promise<Unsubscribe> {
  const {
    queryClient,
    deviceStatus,
    session,
    preferences,
    places,
    trip,
    alerts,
    journal,
  } = runtime;
  const [stopPersisting] = await Promise.all([
    startQueryPersistence(runtime),
    session.load(),
    preferences.load(),
    places.load(),
    trip.load(),
    alerts.load(),
    journal.load(),
  ]);

  const subscriptions: Unsubscribe[] = [
    stopPersisting,
    services.deviceStatus.onConnectivityChange((isOnline) =>
      deviceStatus.setOnline(isOnline),
    ),
    services.deviceStatus.onForegroundChange((isForeground) =>
      deviceStatus.setForeground(isForeground),
    ),
    autorun(() => onlineManager.setOnline(deviceStatus.isOnline)),
    autorun(() => focusManager.setFocused(deviceStatus.isForeground)),
    startPositionUpdates(runtime),
    startSessionChecks(runtime),
    places.start(),
    trip.start(),
    alerts.start(),
    journal.start(),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    queryClient.clear();
  };
}
