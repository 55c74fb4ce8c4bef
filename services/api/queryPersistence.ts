import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '@/types/device';

export const QUERY_CACHE_KEY = 'queryCache';
/** Increment when a response type changes incompatibly; older caches are then discarded. */
const FORMAT_VERSION = '1';
/** Android reads at most 2 MB from one storage row, and encryption adds a third. */
const MAX_CHARACTER_COUNT = 600_000;
const MAX_PAGE_COUNT = 2;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      // The error of a failed refetch holds the request, and with it the token.
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Events may arrive while the app is closed, so restored data is always refetched.
      isInvalidated: true,
    },
  };
}

/** Serialises the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = cache.clientState.queries
    .map(trimQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CHARACTER_COUNT) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    buster: FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.persist !== false &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_AGE_MS,
    },
  };
}
