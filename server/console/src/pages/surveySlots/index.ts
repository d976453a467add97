import { Calendar } from "react-feather";
import type { Section } from "../section";

export const surveySlotsSection: Section = {
  path: "/survey-slots",
  label: "Survey slots",
  icon: Calendar,
  Page: () => null,
};
