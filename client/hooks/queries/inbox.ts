import { useMutation, useQuery, useQueryClient, type InfiniteData, type QueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useContentItem, useContentList, type ContentPage } from "./publishedContent";

export type InboxMessage = Schemas["InboxMessage"];

const ROOT_KEY = "inbox";
const LIST_KEY = [ROOT_KEY, "list"];
const UNREAD_COUNT_KEY = [ROOT_KEY, "unreadCount"];

/** Shows a saved change at once, then reloads the list and the count. */
function applyInboxChange(queryClient: QueryClient, changeItems: (items: InboxMessage[]) => InboxMessage[]): void {
  queryClient.setQueryData<InfiniteData<ContentPage<InboxMessage>>>(
    LIST_KEY,
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: changeItems(page.items) })) },
  );
  for (const queryKey of [LIST_KEY, UNREAD_COUNT_KEY]) void queryClient.invalidateQueries({ queryKey });
}

export function useInboxMessages() {
  const { api } = useAccount();
  return useContentList(LIST_KEY, (cursor) => readData(api.GET("/inbox", { params: { query: { cursor } } })));
}

export function useInboxMessage(id: string) {
  const { api } = useAccount();
  return useContentItem({ rootKey: ROOT_KEY, listKey: LIST_KEY, id }, () =>
    readData(api.GET("/inbox/{id}", { params: { path: { id } } })),
  );
}

export function useUnreadCount() {
  const { api } = useAccount();
  return useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: async () => (await readData(api.GET("/inbox/unread-count"))).unreadCount,
  });
}

export function useMarkMessageRead(): (id: string) => void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.PUT("/inbox/{id}/read", { params: { path: { id } } }),
    // Unlike other writes, this one does no harm when it arrives late, so it waits for a connection.
    networkMode: "online",
    // React Query polls a waiting mutation at this interval once its screen has closed.
    gcTime: Infinity,
    meta: { isErrorHandled: true },
    onSuccess: (_response, id) =>
      applyInboxChange(queryClient, (items) =>
        items.map((item) => (item.id === id ? { ...item, isRead: true } : item)),
      ),
  }).mutate;
}

export function useDeleteMessage() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE("/inbox/{id}", { params: { path: { id } } }),
    onSuccess: (_response, id) => applyInboxChange(queryClient, (items) => items.filter((item) => item.id !== id)),
  });
}
