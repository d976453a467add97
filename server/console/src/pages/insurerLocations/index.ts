import { MapPin } from "react-feather";
import type { Section } from "../section";
import { LocationsPage } from "./LocationsPage";

export const insurerLocationsSection: Section = {
  path: "/locations",
  label: "Locations",
  icon: MapPin,
  Page: LocationsPage,
};
