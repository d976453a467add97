import { Tag } from "react-feather";
import type { Section } from "../section";

export const quotesSection: Section = { path: "/quotes", label: "Quotes", icon: Tag, Page: () => null };
