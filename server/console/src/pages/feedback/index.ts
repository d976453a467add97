import { MessageSquare } from "react-feather";
import type { Section } from "../section";

export const feedbackSection: Section = { path: "/feedback", label: "Feedback", icon: MessageSquare, Page: () => null };
