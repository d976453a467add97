import { Tag } from "react-feather";
import { api, readData } from "../../api/client";
import type { Section } from "../section";
import { QuotesPage } from "./QuotesPage";

export const quotesSection: Section = {
  path: "/quotes",
  label: "Quotes",
  icon: Tag,
  Page: QuotesPage,
  fetchCount: async () => (await readData(api.GET("/staff/quote-count"))).count,
};
