import { useForm, type UseFormReturn } from "react-hook-form";
import type { Vehicle } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";

export type VehicleForm = UseFormReturn<Record<"plate" | "make" | "model" | "year" | "odometerKm", string>>;

export function useVehicleForm(vehicle: Vehicle | undefined): VehicleForm {
  const { formatNumber } = useFormat();
  return useForm({
    defaultValues: {
      plate: vehicle?.plate ?? "",
      make: vehicle?.make ?? "",
      model: vehicle?.model ?? "",
      year: String(vehicle?.year ?? ""),
      odometerKm: vehicle?.odometerKm ? formatNumber(vehicle.odometerKm) : "",
    },
  });
}
