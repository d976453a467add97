import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type VehiclesRouteParams = {
  VehicleList: undefined;
  VehicleForm: { vehicleId: string } | undefined;
};

export const vehiclesRoutes: RouteTable<VehiclesRouteParams> = {
  VehicleList: { component: Pending },
  VehicleForm: { component: Pending },
};
