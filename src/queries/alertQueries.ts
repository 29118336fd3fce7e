import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import {
  type AlertPrefs,
  DEFAULT_ALERT_PREFS,
} from '@earthshine/domain/alerts/alertPrefs';
import type { FollowedPhenomenon } from '@earthshine/domain/alerts/bestVerdict';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import {
  type AlertChanges,
  applyFollowChanges,
  applyInboxChanges,
} from '../alerts/alertChanges';
import { fetchAlertPrefs, fetchFollows, fetchInbox } from '../api/alerts';
import type { ApiClient } from '../api/client';
import { useRuntime } from '../runtime/RuntimeContext';
import { type AlertQueryName, createAlertQueryKey } from './alertQueryKeys';

interface AlertQuery<Data> {
  /** Includes the user's unsent changes. Undefined until the first response. */
  data: Data | undefined;
  error: Error | null;
  refetch(): void;
}

/** Sends no request without a session. A guest starts from `defaultData`, so that creating one reloads no screen. */
function useAlertQuery<Data>(
  name: AlertQueryName,
  fetchData: (authenticatedApi: ApiClient) => Promise<Data>,
  defaultData: Data,
  applyChanges: (data: Data, changes: AlertChanges) => Data,
): AlertQuery<Data> {
  const { authenticatedApi, session, alerts } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: createAlertQueryKey(session, name),
    queryFn: () => fetchData(authenticatedApi),
    enabled: session.user !== null,
    staleTime: 0,
  });
  const isNewGuest = session.accountId === null && !error;
  const savedData = data ?? (isNewGuest ? defaultData : undefined);
  return {
    data: savedData && applyChanges(savedData, alerts.unsentChanges),
    error,
    refetch,
  };
}

/** Call it in an `observer`. */
export function useAlertPrefs(): AlertQuery<AlertPrefs> {
  return useAlertQuery(
    'alertPrefs',
    fetchAlertPrefs,
    DEFAULT_ALERT_PREFS,
    (prefs, changes) => ({ ...prefs, ...changes.prefs }),
  );
}

/** Call it in an `observer`. */
export function useFollows(): AlertQuery<FollowedPhenomenon[]> {
  return useAlertQuery('follows', fetchFollows, [], applyFollowChanges);
}

/** Call it in an `observer`. */
export function useInbox(): AlertQuery<InboxItem[]> {
  return useAlertQuery('inbox', fetchInbox, [], applyInboxChanges);
}

/** Switches alerts on even when permission is refused, so that allowing it later is enough. */
export function useEnableAlerts(): UseMutationResult<void, Error, void> {
  const { alerts } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await alerts.requestPermission();
      await alerts.enableAlerts();
    },
  });
}
