import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "@/lib/adapters/types";
import { ApiError, hasErrorCode } from "./errors";

export const QUERY_CACHE_KEY = "queryCache";

// Android cannot read an entry of more than about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;
const STALE_TIME_MS = 10_000;
// Change this when a cached response changes shape.
const CACHE_FORMAT_VERSION = "1";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isPersisted?: false };
    /** `isErrorHandled` means that the screen shows the error itself, with no toast. */
    mutationMeta: { isErrorHandled?: true };
  }
}

export function createQueryClient(reportError: (error: Error) => void): QueryClient {
  const isServerFailure = (error: Error): boolean =>
    hasErrorCode(error, "timeout") || (error instanceof ApiError && error.status >= 500);

  return new QueryClient({
    queryCache: new QueryCache({
      // A query without data shows its error in place of its content.
      onError: (error, { state }) => state.data !== undefined && isServerFailure(error) && reportError(error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => mutation.meta?.isErrorHandled ?? reportError(error),
    }),
    defaultOptions: {
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // By default an offline mutation is sent later, and a tow request could arrive hours late.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Keeps the most recently loaded queries that fit one storage entry. */
export function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // Restored data is marked invalid, so that a launch always refreshes it.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null, isInvalidated: true },
    }))
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (characterCount + queryLength > MAX_CACHE_CHARACTERS) return false;
      characterCount += queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(storage: KeyValueStorage): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
      throttleTime: 250,
    }),
    maxAge: Infinity,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      // A query whose refresh failed still has data to show offline.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}
