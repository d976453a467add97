import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { operations } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";

export type Quote = Schemas["Quote"];
type QuoteInput = operations["requestQuote"]["requestBody"]["content"]["application/json"];

const ESTIMATE_DEBOUNCE_MS = 300;
const QUOTE_LIST_QUERY_KEY = ["quotes", "list"];
const getQuoteQueryKey = (id: string): string[] => ["quotes", "detail", id];

export function useQuotes() {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: QUOTE_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => readData(api.GET("/quotes", { params: { query: { cursor: pageParam || undefined } } })),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Starts from the list's copy, so that a listed quote opens offline. */
export function useQuote(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getQuoteQueryKey(id),
    queryFn: () => readData(api.GET("/quotes/{id}", { params: { path: { id } } })),
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<{ items: Quote[] }>>(QUOTE_LIST_QUERY_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((quote) => quote.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** Asks the server once typing pauses. It has no data while `sumInsured` is null or the answer is pending. */
export function usePremiumEstimate(plate: string, sumInsured: number | null) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["premiumEstimate", plate, sumInsured],
    queryFn: sumInsured
      ? () => readData(api.GET("/premium-estimate", { params: { query: { plate, sumInsured } } }))
      : skipToken,
    enabled: useDebouncedValue(sumInsured, ESTIMATE_DEBOUNCE_MS) === sumInsured,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function useStoreQuote(): (quote: Quote) => void {
  const queryClient = useQueryClient();
  return (quote) => queryClient.setQueryData(getQuoteQueryKey(quote.id), quote);
}

export function useRequestQuote() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: QuoteInput) => readData(api.POST("/quotes", { body })),
    onSuccess: useStoreQuote(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUOTE_LIST_QUERY_KEY }),
  });
}

export function useRespondToQuote(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (driverResponse: NonNullable<Quote["driverResponse"]>) =>
      readData(api.PUT("/quotes/{id}/response", { params: { path: { id } }, body: { driverResponse } })),
    onSuccess: useStoreQuote(),
    // A refusal means that staff closed the quote meanwhile.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ["quotes"] }),
  });
}
