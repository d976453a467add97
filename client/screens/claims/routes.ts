import type { RouteTable } from "@/navigation/types";
import { ClaimDetailScreen } from "./ClaimDetailScreen";
import { ClaimListScreen } from "./ClaimListScreen";
import { ClaimMessagesScreen } from "./ClaimMessagesScreen";

export type ClaimsRouteParams = {
  ClaimList: undefined;
  ClaimDetail: { claimId: string };
  ClaimMessages: { claimId: string };
};

export const claimsRoutes: RouteTable<ClaimsRouteParams> = {
  ClaimList: { component: ClaimListScreen },
  ClaimDetail: { component: ClaimDetailScreen },
  ClaimMessages: { component: ClaimMessagesScreen },
};
