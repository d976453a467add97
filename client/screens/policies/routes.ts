import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type PoliciesRouteParams = {
  PolicyList: undefined;
  PolicyLink: undefined;
  PolicyDetail: { policyId: string };
};

export const policiesRoutes: RouteTable<PoliciesRouteParams> = {
  PolicyList: { component: Pending },
  PolicyLink: { component: Pending },
  PolicyDetail: { component: Pending },
};
