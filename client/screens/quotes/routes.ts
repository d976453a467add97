import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type QuotesRouteParams = {
  QuoteList: undefined;
  QuoteRequest: undefined;
  QuoteDetail: { quoteId: string };
};

export const quotesRoutes: RouteTable<QuotesRouteParams> = {
  QuoteList: { component: Pending },
  QuoteRequest: { component: Pending },
  QuoteDetail: { component: Pending },
};
