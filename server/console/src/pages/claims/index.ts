import { FileText } from "react-feather";
import type { Section } from "../section";

export const claimsSection: Section = { path: "/claims", label: "Claims", icon: FileText, Page: () => null };
