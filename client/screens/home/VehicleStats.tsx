import type { Vehicle } from "@/hooks/queries/vehicles";

export function VehicleStats(_props: { vehicle: Vehicle }): null {
  return null;
}
