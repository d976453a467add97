import type { RouteTable } from "@/navigation/types";
import { ClaimReportScreen } from "./ClaimReportScreen";
import { ClaimSceneScreen } from "./ClaimSceneScreen";
import { ClaimStartScreen } from "./ClaimStartScreen";
import { SurveyBookingScreen } from "./SurveyBookingScreen";

export type ClaimReportRouteParams = {
  ClaimStart: undefined;
  ClaimScene: undefined;
  ClaimReport: { draftId: string };
  SurveyBooking: { claimId: string };
};

export const claimReportRoutes: RouteTable<ClaimReportRouteParams> = {
  ClaimStart: { component: ClaimStartScreen },
  ClaimScene: { component: ClaimSceneScreen },
  ClaimReport: { component: ClaimReportScreen },
  SurveyBooking: { component: SurveyBookingScreen },
};
