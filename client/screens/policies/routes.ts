import type { RouteTable } from "@/navigation/types";
import { PolicyDetailScreen } from "./PolicyDetailScreen";
import { PolicyLinkScreen } from "./PolicyLinkScreen";
import { PolicyListScreen } from "./PolicyListScreen";

export type PoliciesRouteParams = {
  PolicyList: undefined;
  PolicyLink: undefined;
  PolicyDetail: { policyId: string };
};

export const policiesRoutes: RouteTable<PoliciesRouteParams> = {
  PolicyList: { component: PolicyListScreen },
  PolicyLink: { component: PolicyLinkScreen },
  PolicyDetail: { component: PolicyDetailScreen },
};
