import type { RouteTable } from "@/navigation/types";
import { QuoteDetailScreen } from "./QuoteDetailScreen";
import { QuoteListScreen } from "./QuoteListScreen";
import { QuoteRequestScreen } from "./QuoteRequestScreen";

export type QuotesRouteParams = {
  QuoteList: undefined;
  QuoteRequest: undefined;
  QuoteDetail: { quoteId: string };
};

export const quotesRoutes: RouteTable<QuotesRouteParams> = {
  QuoteList: { component: QuoteListScreen },
  QuoteRequest: { component: QuoteRequestScreen },
  QuoteDetail: { component: QuoteDetailScreen },
};
