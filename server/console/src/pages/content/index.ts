import { BookOpen } from "react-feather";
import type { Section } from "../section";
import { ContentPage } from "./ContentPage";

export const contentSection: Section = { path: "/content", label: "Content", icon: BookOpen, Page: ContentPage };
