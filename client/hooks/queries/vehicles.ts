import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

export type Vehicle = Schemas["Vehicle"];

export const VEHICLES_QUERY_KEY = ["vehicles"];

export function useVehicles() {
  const { api } = useAccount();
  return useQuery({ queryKey: VEHICLES_QUERY_KEY, queryFn: () => readData(api.GET("/vehicles")) });
}

export function useActiveVehicle(): Vehicle | undefined {
  const { data: vehicles = [] } = useVehicles();
  const chosenVehicleId = useStore(useAccount().activeVehicleStore, (state) => state.chosenVehicleId);
  return vehicles.find(({ id }) => id === chosenVehicleId) ?? vehicles.find(({ isActive }) => isActive) ?? vehicles[0];
}

/** The choice applies at once. Offline, it stays on this phone. */
export function useChooseActiveVehicle(): (vehicleId: string) => void {
  const { api, activeVehicleStore } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.PUT("/vehicles/{id}/active", { params: { path: { id } } }),
    scope: { id: "activeVehicle" },
    meta: { isErrorHandled: true },
    onMutate: (id) => activeVehicleStore.setState({ chosenVehicleId: id }),
    onSuccess(_response, id) {
      queryClient.setQueryData<Vehicle[]>(VEHICLES_QUERY_KEY, (vehicles) =>
        vehicles?.map((vehicle) => ({ ...vehicle, isActive: vehicle.id === id })),
      );
      if (activeVehicleStore.getState().chosenVehicleId === id) activeVehicleStore.setState({ chosenVehicleId: null });
    },
  }).mutate;
}
