import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useAccount } from "@/hooks/useServices";
import { useSyncEngine } from "@/hooks/useSyncedRecords";
import { readData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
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

/** Shows `update` at once, and reloads the list behind it. */
function useVehicleListUpdate(): (update: (vehicles: Vehicle[]) => Vehicle[]) => void {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData<Vehicle[]>(VEHICLES_QUERY_KEY, (vehicles = []) => update(vehicles));
    void queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY });
  };
}

/** Adds a vehicle, or edits the one with `id`. */
export function useSaveVehicle(id: string | undefined) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const updateList = useVehicleListUpdate();
  return useMutation({
    mutationFn: (body: Schemas["VehicleInput"]) =>
      readData(id ? api.PUT("/vehicles/{id}", { params: { path: { id } }, body }) : api.POST("/vehicles", { body })),
    onSuccess: (saved) =>
      updateList((vehicles) =>
        vehicles.some((vehicle) => vehicle.id === saved.id)
          ? vehicles.map((vehicle) => (vehicle.id === saved.id ? saved : vehicle))
          : [...vehicles, saved],
      ),
    // After a timeout, the server may have saved the vehicle.
    onError: () => void queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY }),
  });
}

export function useDeleteVehicle(id: string) {
  const { api } = useAccount();
  const syncEngine = useSyncEngine();
  const updateList = useVehicleListUpdate();
  return useMutation({
    async mutationFn() {
      await api.DELETE("/vehicles/{id}", { params: { path: { id } } }).catch((error: unknown) => {
        // An earlier attempt or another phone has already deleted it.
        if (!hasErrorCode(error, "not_found")) throw error;
      });
      await syncEngine.discardVehicleChanges(id);
    },
    onSuccess: () => updateList((vehicles) => vehicles.filter((vehicle) => vehicle.id !== id)),
  });
}
