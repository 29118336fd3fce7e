import { createRuntime } from '../runtime/runtime';
import type { BackgroundSyncService } from '../services/alertServices';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/coreServices';
import type { SessionStore } from '../stores/SessionStore';

/** A background task shares its process with the app. This lets only one runtime act at a time. */
export class BackgroundSync implements BackgroundSyncService {
  private syncInApp: (() => Promise<void>) | null = null;
  private headlessSession: SessionStore | null = null;

  attachApp(syncAlerts: () => Promise<void>): Unsubscribe {
    this.replaceHeadlessSession(null);
    this.syncInApp = syncAlerts;
    return () => {
      // The next runtime can start before this one stops.
      if (this.syncInApp === syncAlerts) {
        this.syncInApp = null;
      }
    };
  }

  async runTask(services: AppServices): Promise<void> {
    if (this.syncInApp) {
      return this.syncInApp();
    }
    const { session, preferences, places, alerts } = createRuntime(services);
    this.replaceHeadlessSession(session);
    await Promise.all([
      session.load(),
      preferences.load(),
      places.load(),
      alerts.load(),
    ]);
    // A new guest could overwrite a session that is only unreadable while the phone is locked.
    if (session.token !== null) {
      await alerts.syncAlerts();
    }
  }

  /** A closed session has no token, so its responses in flight are rejected. */
  private replaceHeadlessSession(session: SessionStore | null): void {
    this.headlessSession?.close();
    this.headlessSession = session;
  }
}
