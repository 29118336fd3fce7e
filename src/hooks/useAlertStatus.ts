import { useAlertPrefs } from '../queries/alertQueries';
import { useRuntime } from '../runtime/RuntimeContext';

export type AlertStatus = 'unknown' | 'off' | 'otherPhone' | 'blocked' | 'on';

/** Returns whether alerts can reach this phone. Call it in an `observer`. */
export function useAlertStatus(): AlertStatus {
  const { pushToken, hasPermission } = useRuntime().alerts;
  const { data: prefs } = useAlertPrefs();
  if (prefs?.enabled === false) {
    return 'off';
  }
  if (!prefs || pushToken === null) {
    return 'unknown';
  }
  if (prefs.pushToken !== pushToken) {
    return 'otherPhone';
  }
  return hasPermission ? 'on' : 'blocked';
}
