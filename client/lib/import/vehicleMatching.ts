import type { ImportRow } from "./types";

function normalizeName(text: string): string {
  return text.replace(/\s/g, "").toUpperCase();
}

export function listVehicleNames(rows: ImportRow[]): string[] {
  return [...new Set(rows.map((row) => row.vehicleName))];
}

/** Preselects by plate. A file with one vehicle falls back to `activeVehicleId`; any other name waits for the driver. */
export function matchVehicles(
  vehicleNames: string[],
  vehicles: { id: string; plate: string }[],
  activeVehicleId: string | undefined,
): Map<string, string | null> {
  // "B 12 AB" also occurs in the name of "B 12 ABC", so the longest plate is tried first.
  const candidates = [...vehicles].sort((left, right) => right.plate.length - left.plate.length);
  const fallbackId = vehicleNames.length === 1 ? activeVehicleId : undefined;
  return new Map(
    vehicleNames.map((name) => [
      name,
      candidates.find(({ plate }) => normalizeName(name).includes(normalizeName(plate)))?.id ?? fallbackId ?? null,
    ]),
  );
}
