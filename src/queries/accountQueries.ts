import type {
  Account,
  VerifyRequest,
} from '@earthshine/domain/account/accountApi';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deletePasskey,
  downloadExport,
  fetchAccount,
  registerPasskey,
} from '../api/account';
import { assertPasskey, requestEmailCode, verifyEmailCode } from '../api/auth';
import { writePhoneExport } from '../export/writePhoneExport';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/AppServices';
import { createUserQueryKey } from './userQueryKeys';

type Action<Input = void> = UseMutationResult<void, Error, Input>;

/** Call it in an `observer`. */
export function useAccount(): UseQueryResult<Account> {
  const { authenticatedApi, session } = useRuntime();
  return useQuery({
    queryKey: createUserQueryKey(session.user?.id, 'account'),
    queryFn: () => fetchAccount(authenticatedApi),
    staleTime: 0,
  });
}

function useAccountRefresh(): () => Promise<void> {
  const { queryClient, session } = useRuntime();
  return () =>
    queryClient.invalidateQueries({
      queryKey: createUserQueryKey(session.user?.id, 'account'),
    });
}

export function useRequestEmailCode(): Action<string> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (email) => requestEmailCode(api, email) });
}

export function useCodeSignIn(): Action<VerifyRequest> {
  const { api, session, account } = useRuntime();
  return useMutation({
    mutationFn: async (request) =>
      account.completeSignIn(
        await verifyEmailCode(api, request, session.token),
      ),
  });
}

export function usePasskeySignIn(): Action {
  const { api, session, account } = useRuntime();
  const { passkeys } = useServices();
  return useMutation({
    mutationFn: async () =>
      account.completeSignIn(await assertPasskey(api, passkeys, session.token)),
  });
}

export function useAddPasskey(): Action {
  const { authenticatedApi } = useRuntime();
  const services = useServices();
  return useMutation({
    mutationFn: () => registerPasskey(authenticatedApi, services),
    onSuccess: useAccountRefresh(),
  });
}

export function useRemovePasskey(): Action<string> {
  const { authenticatedApi } = useRuntime();
  return useMutation({
    mutationFn: (passkeyId) => deletePasskey(authenticatedApi, passkeyId),
    onSettled: useAccountRefresh(),
  });
}

export function useShareExport(): Action {
  const runtime = useRuntime();
  const services = useServices();
  const { authenticatedApi, session } = runtime;
  const { exportFile } = services;
  return useMutation({
    mutationFn: async () => {
      const { token } = session;
      await exportFile.removeFiles();
      // Before the download, so that a photo that is uploaded meanwhile is in one of the two.
      await writePhoneExport(runtime, services);
      if (token !== null) {
        // The download bypasses the API client, which handles an ended session.
        await fetchAccount(authenticatedApi);
        await downloadExport(services, token);
      }
      if (session.token === token && !runtime.account.completedDeletion) {
        await exportFile.shareFiles();
      } else {
        await exportFile.removeFiles();
      }
    },
    onError: () => exportFile.removeFiles(),
  });
}
