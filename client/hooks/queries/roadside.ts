import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { isRequestOpen } from "@/lib/domain/roadsideProgress";

export type RoadsideRequest = Schemas["RoadsideRequest"];

const OPEN_REQUEST_QUERY_KEY = ["roadside", "open"];
const HISTORY_QUERY_KEY = ["roadside", "history"];
const getRequestQueryKey = (id: string): string[] => ["roadside", "request", id];

// Pushes refresh these queries. Polling covers a socket that has dropped unnoticed.
const POLL_INTERVAL_MS = 30_000;

export function useOpenRoadsideRequest() {
  const { api } = useAccount();
  return useQuery({
    queryKey: OPEN_REQUEST_QUERY_KEY,
    queryFn: async () => (await readData(api.GET("/roadside-requests/open"))).request,
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : false),
  });
}

export function useRoadsideRequest(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getRequestQueryKey(id),
    queryFn: () => readData(api.GET("/roadside-requests/{id}", { params: { path: { id } } })),
    refetchInterval: ({ state }) => (state.data && isRequestOpen(state.data) ? POLL_INTERVAL_MS : false),
  });
}

export function useRoadsideHistory() {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      readData(api.GET("/roadside-requests", { params: { query: { cursor: pageParam ?? undefined } } })),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

function useRoadsideMutation<Variables>(mutationFn: (variables: Variables) => Promise<RoadsideRequest>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(request) {
      queryClient.setQueryData(getRequestQueryKey(request.id), request);
      if (!isRequestOpen(request)) queryClient.setQueryData(OPEN_REQUEST_QUERY_KEY, null);
    },
    // After a conflict or a timeout, the refetch shows what the server holds.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ["roadside"] }),
  });
}

export function useCreateRoadsideRequest() {
  const { api } = useAccount();
  return useRoadsideMutation((body: Schemas["RoadsideRequestInput"]) =>
    readData(api.POST("/roadside-requests", { body })),
  );
}

export function useCancelRoadsideRequest() {
  const { api } = useAccount();
  return useRoadsideMutation((id: string) =>
    readData(api.POST("/roadside-requests/{id}/cancel", { params: { path: { id } } })),
  );
}
