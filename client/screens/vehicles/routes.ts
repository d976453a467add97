import type { RouteTable } from "@/navigation/types";
import { VehicleFormScreen } from "./VehicleFormScreen";
import { VehicleListScreen } from "./VehicleListScreen";

export type VehiclesRouteParams = {
  VehicleList: undefined;
  VehicleForm: { vehicleId: string } | undefined;
};

export const vehiclesRoutes: RouteTable<VehiclesRouteParams> = {
  VehicleList: { component: VehicleListScreen },
  VehicleForm: { component: VehicleFormScreen },
};
