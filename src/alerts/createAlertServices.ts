import type {
  AlertServices,
  NotificationService,
} from '../services/alertServices';
import type { CoreServices } from '../services/coreServices';
import { BackgroundSync } from './BackgroundSync';
import { LocalPushGateway } from './LocalPushGateway';

/** An entry point calls it once, outside React. */
export function createAlertServices(
  { clock, storage }: CoreServices,
  notifications: NotificationService,
): AlertServices & { backgroundSync: BackgroundSync } {
  return {
    notifications,
    pushGateway: new LocalPushGateway({ clock, storage, notifications }),
    backgroundSync: new BackgroundSync(),
  };
}
