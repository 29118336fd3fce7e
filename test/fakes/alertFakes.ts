import { MemoryNotifications } from '../../dev/alerts/MemoryNotifications';
import { createAlertServices } from '../../src/alerts/createAlertServices';

/** The production gateway over a stand-in notification service. */
export function createAlertFakes(core) {
  return createAlertServices(core, new MemoryNotifications(core.clock));
}
