import { MapPin } from "react-feather";
import type { Section } from "../section";

export const insurerLocationsSection: Section = {
  path: "/locations",
  label: "Locations",
  icon: MapPin,
  Page: () => null,
};
