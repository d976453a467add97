import { Truck } from "react-feather";
import type { Section } from "../section";

export const roadsideSection: Section = { path: "/roadside", label: "Roadside", icon: Truck, Page: () => null };
