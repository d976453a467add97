import type { RouteTable } from "@/navigation/types";
import { ArticleScreen } from "./ArticleScreen";
import { NewsScreen } from "./NewsScreen";

export type NewsRouteParams = {
  News: undefined;
  Article: { articleId: string };
};

export const newsRoutes: RouteTable<NewsRouteParams> = {
  News: { component: NewsScreen },
  Article: { component: ArticleScreen },
};
