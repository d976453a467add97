import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type ClaimReportRouteParams = {
  ClaimStart: undefined;
  SurveyBooking: { claimId: string };
};

export const claimReportRoutes: RouteTable<ClaimReportRouteParams> = {
  ClaimStart: { component: Pending },
  SurveyBooking: { component: Pending },
};
