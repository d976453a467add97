import type { RouteTable } from "@/navigation/types";
import { RoadsideDetailScreen } from "./RoadsideDetailScreen";
import { RoadsideHistoryScreen } from "./RoadsideHistoryScreen";
import { RoadsideScreen } from "./RoadsideScreen";

export type RoadsideRouteParams = {
  Roadside: undefined;
  RoadsideDetail: { requestId: string };
  RoadsideHistory: undefined;
};

export const roadsideRoutes: RouteTable<RoadsideRouteParams> = {
  Roadside: { component: RoadsideScreen },
  RoadsideDetail: { component: RoadsideDetailScreen, options: { headerShown: false } },
  RoadsideHistory: { component: RoadsideHistoryScreen },
};
