import { SECOND_MS } from '@earthshine/domain/time/durations';
import { reaction } from 'mobx';
import type { Unsubscribe } from '../services/coreServices';
import type { Runtime } from './runtime';

const DELETION_RETRY_INTERVAL_MS = 20 * SECOND_MS;

/** Checks the session at launch, in the foreground and on reconnection, and retries a pending deletion. */
export function startSessionChecks({
  deviceStatus,
  session,
  account,
}: Runtime): Unsubscribe {
  const stopReacting = reaction(
    () => deviceStatus.isActive,
    (isActive) => isActive && account.checkSession(),
    { fireImmediately: true },
  );
  const retryTimer = setInterval(
    () => session.isDeletionPending && account.checkSession(),
    DELETION_RETRY_INTERVAL_MS,
  );
  return () => {
    stopReacting();
    clearInterval(retryTimer);
  };
}
