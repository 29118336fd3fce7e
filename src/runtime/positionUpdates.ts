import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { reaction } from 'mobx';
import type { Unsubscribe } from '../services/coreServices';
import type { Runtime } from './runtime';

export const POSITION_INTERVAL_MS = 4 * MINUTE_MS;

/** Reads the phone's position when the app enters the foreground, and periodically while it stays there. */
export function startPositionUpdates({
  deviceStatus,
  places,
}: Runtime): Unsubscribe {
  const refreshPosition = (): void => {
    if (deviceStatus.isForeground) {
      places.refreshDevicePosition();
    }
  };
  const timer = setInterval(refreshPosition, POSITION_INTERVAL_MS);
  const stopReaction = reaction(
    () => deviceStatus.isForeground,
    refreshPosition,
    { fireImmediately: true },
  );
  return () => {
    clearInterval(timer);
    stopReaction();
  };
}
