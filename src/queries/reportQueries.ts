import type { SiteSummary } from '@earthshine/domain/catalog/catalogApi';
import type { OwnReport } from '@earthshine/domain/reports/reportsApi';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchOwnReport, sendReport } from '../api/reports';
import { useRuntime } from '../runtime/RuntimeContext';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { createUserQueryKey } from './userQueryKeys';

function useOwnReportKey({ phenomenonId, id }: SiteSummary): QueryKey {
  const { user } = useRuntime().session;
  return createUserQueryKey(user?.id, 'ownReport', phenomenonId, id);
}

/** Call it in an `observer`. */
export function useOwnReport(site: SiteSummary): UseQueryResult<OwnReport> {
  const { authenticatedApi, session } = useRuntime();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: useOwnReportKey(site),
    queryFn: () => fetchOwnReport(authenticatedApi, site),
    enabled: session.accountId !== null,
  });
}

/** Call it in an `observer`. */
export function useSendReport(
  site: SiteSummary,
): UseMutationResult<OwnReport, Error, boolean> {
  const { authenticatedApi, queryClient } = useRuntime();
  const ownReportKey = useOwnReportKey(site);
  return useMutation({
    mutationFn: (isSeen) => sendReport(authenticatedApi, site, isSeen),
    onSuccess: (report) => {
      queryClient.setQueryData(ownReportKey, report);
      queryClient.invalidateQueries({
        queryKey: ['phenomenonForecast', site.phenomenonId],
      });
    },
  });
}
