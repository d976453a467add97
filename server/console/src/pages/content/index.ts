import { BookOpen } from "react-feather";
import type { Section } from "../section";

export const contentSection: Section = { path: "/content", label: "Content", icon: BookOpen, Page: () => null };
