import { Shield } from "react-feather";
import type { Section } from "../section";
import { PoliciesPage } from "./PoliciesPage";

export const policiesSection: Section = { path: "/policies", label: "Policies", icon: Shield, Page: PoliciesPage };
