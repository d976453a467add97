import { MessageSquare } from "react-feather";
import type { Section } from "../section";
import { FeedbackPage } from "./FeedbackPage";

export const feedbackSection: Section = {
  path: "/feedback",
  label: "Feedback",
  icon: MessageSquare,
  Page: FeedbackPage,
};
