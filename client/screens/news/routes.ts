import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type NewsRouteParams = {
  News: undefined;
};

export const newsRoutes: RouteTable<NewsRouteParams> = {
  News: { component: Pending },
};
