import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type ClaimsRouteParams = {
  ClaimList: undefined;
  ClaimDetail: { claimId: string };
};

export const claimsRoutes: RouteTable<ClaimsRouteParams> = {
  ClaimList: { component: Pending },
  ClaimDetail: { component: Pending },
};
