import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useNow } from "@/hooks/useNow";
import { listCurrentItems } from "@/lib/domain/publishedContent";

interface PublishedItem {
  id: string;
  expiresAt: string | null;
}

export interface ContentPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `items` is undefined until the first page has loaded. */
export function useContentList<Item extends PublishedItem>(
  queryKey: string[],
  fetchPage: (cursor: string | undefined) => Promise<ContentPage<Item>>,
) {
  const now = useNow();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
  return { query, items: query.data && listCurrentItems(query.data.pages, now) };
}

/** Starts from the item's copy in a list under `listKey`, so that it opens at once and offline. */
export function useContentItem<Item extends PublishedItem>(
  { rootKey, listKey, id }: { rootKey: string; listKey: string[]; id: string },
  fetchItem: () => Promise<Item>,
) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [rootKey, "item", id],
    queryFn: fetchItem,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<ContentPage<Item>>>({ queryKey: listKey })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap(({ items }) => items)
        .find((item) => item.id === id),
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
