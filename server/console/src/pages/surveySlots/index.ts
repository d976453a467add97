import { Calendar } from "react-feather";
import type { Section } from "../section";
import { SurveySlotsPage } from "./SurveySlotsPage";

export const surveySlotsSection: Section = {
  path: "/survey-slots",
  label: "Survey slots",
  icon: Calendar,
  Page: SurveySlotsPage,
};
