import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  DehydratedState,
  QueryClient,
  QueryFilters,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { reaction } from 'mobx';
import type { KeyValueStorage, Unsubscribe } from '../services/coreServices';
import type { AccountStore } from '../stores/AccountStore';
import type { SessionStore } from '../stores/SessionStore';
import { createUserQueryKey, isOtherUserQueryKey } from './userQueryKeys';

/** Increment it when a cached response changes shape. The cache is then discarded. */
const CACHE_VERSION = '1';
/** Android cannot read a stored value of over 2 MB. */
const MAX_CACHE_LENGTH = 1_500_000;

type CachedQuery = DehydratedState['queries'][number];

interface Dependencies {
  queryClient: QueryClient;
  storage: KeyValueStorage;
  session: SessionStore;
  account: AccountStore;
}

/** Keeps the newest queries of each kind, giving the kinds equal space, so that one cannot evict another. */
function selectQueriesThatFit(queries: CachedQuery[]): CachedQuery[] {
  const lengthByKind = new Map<unknown, number>();
  let cacheLength = 0;
  return [...queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map((query) => {
      const [kind] = query.queryKey;
      const { length } = JSON.stringify(query);
      const kindLength = (lengthByKind.get(kind) ?? 0) + length;
      lengthByKind.set(kind, kindLength);
      return { query, length, kindLength };
    })
    .sort((first, second) => first.kindLength - second.kindLength)
    .filter(({ length }) => {
      cacheLength += length;
      return cacheLength <= MAX_CACHE_LENGTH;
    })
    .map(({ query }) => query);
}

/** Keeps the data of the queries that fit, without their errors. */
function serializeCache(client: PersistedClient): string {
  const queries = selectQueriesThatFit(client.clientState.queries).map(
    (query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }),
  );
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function createPersistenceOptions(
  { queryClient, storage, session }: Dependencies,
  stopSignal: AbortSignal,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // A throttled write of a stopped runtime could follow the next runtime's deletion.
        setItem: async (key, value) => {
          if (!stopSignal.aborted) {
            await storage.setItem(key, value);
          }
        },
      },
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state, meta }) =>
        state.data !== undefined &&
        !meta?.isTransient &&
        !isOtherUserQueryKey(queryKey, session.user?.id),
    },
  };
}

async function removeQueries(
  options: PersistQueryClientOptions,
  filters?: QueryFilters,
): Promise<void> {
  options.queryClient.removeQueries(filters);
  // This also cancels the throttled writes, which hold earlier snapshots.
  await options.persister.removeClient();
  await persistQueryClientSave(options);
}

/** Restores the stored cache, and stores it on every change until it is unsubscribed. */
export async function startQueryPersistence(
  dependencies: Dependencies,
): Promise<Unsubscribe> {
  const stopController = new AbortController();
  const options = createPersistenceOptions(dependencies, stopController.signal);
  // An unreadable cache is discarded, so its failure does not stop the launch.
  await Promise.allSettled([persistQueryClientRestore(options)]);

  const stopPersisting = persistQueryClientSubscribe(options);
  const stopWatchingUser = reaction(
    () => dependencies.session.user?.id,
    (_userId, previousUserId) =>
      previousUserId &&
      removeQueries(options, { queryKey: createUserQueryKey(previousUserId) }),
  );
  // Any key or response can hold the name or position of a saved place.
  const stopWatchingAccount = reaction(
    () => dependencies.account.generation,
    () => removeQueries(options),
  );
  return () => {
    stopController.abort();
    stopPersisting();
    stopWatchingUser();
    stopWatchingAccount();
  };
}
