import { Shield } from "react-feather";
import type { Section } from "../section";

export const policiesSection: Section = { path: "/policies", label: "Policies", icon: Shield, Page: () => null };
