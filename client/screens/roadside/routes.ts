import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type RoadsideRouteParams = {
  Roadside: undefined;
  RoadsideDetail: { requestId: string };
  RoadsideHistory: undefined;
};

export const roadsideRoutes: RouteTable<RoadsideRouteParams> = {
  Roadside: { component: Pending },
  RoadsideDetail: { component: Pending },
  RoadsideHistory: { component: Pending },
};
