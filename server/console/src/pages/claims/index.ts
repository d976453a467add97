import { FileText } from "react-feather";
import { api, readData } from "../../api/client";
import type { Section } from "../section";
import { ClaimsPage } from "./ClaimsPage";

export const claimsSection: Section = {
  path: "/claims",
  label: "Claims",
  icon: FileText,
  Page: ClaimsPage,
  fetchCount: async () => (await readData(api.GET("/staff/claim-count"))).waitingCount,
};
