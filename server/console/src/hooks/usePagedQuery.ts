import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useState } from "react";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Pager {
  pageNumber: number;
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

/** Rows and request state, as `DataTable` takes them. */
export interface TableSource<Item> {
  items: Item[] | undefined;
  error: Error | null;
  refetch(): unknown;
  pager?: Pager;
}

/** Pages through a keyset-paginated list. A change of `queryKey` returns to the first page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { refetchInterval }: { refetchInterval?: number } = {},
): TableSource<Item> {
  const listKey = JSON.stringify(queryKey);
  const [history, setHistory] = useState({ listKey, cursors: [] as string[] });
  const cursors = history.listKey === listKey ? history.cursors : [];
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: [...queryKey, cursors.at(-1)],
    queryFn: () => fetchPage(cursors.at(-1)),
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  const nextCursor = isPlaceholderData ? null : data?.nextCursor;

  return {
    items: data?.items,
    error,
    refetch,
    pager: {
      pageNumber: cursors.length + 1,
      showPreviousPage: cursors.length > 0 ? () => setHistory({ listKey, cursors: cursors.slice(0, -1) }) : undefined,
      showNextPage: nextCursor ? () => setHistory({ listKey, cursors: [...cursors, nextCursor] }) : undefined,
    },
  };
}
