import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useContentItem, useContentList } from "./publishedContent";

export type Article = Schemas["Article"];
export type ArticleFeed = "news" | "events";

const ROOT_KEY = "articles";
const LIST_KEY = [ROOT_KEY, "list"];

export function useArticles(feed: ArticleFeed) {
  const { api } = useAccount();
  return useContentList([...LIST_KEY, feed], (cursor) =>
    readData(api.GET(`/${feed}`, { params: { query: { cursor } } })),
  );
}

export function useArticle(id: string) {
  const { api } = useAccount();
  return useContentItem({ rootKey: ROOT_KEY, listKey: LIST_KEY, id }, () =>
    readData(api.GET("/articles/{id}", { params: { path: { id } } })),
  );
}
