import type { TimeZone } from "../../src/domain/calendar";
import { insurerLocations } from "../../src/features/insurerLocations/tables";
import type { Context } from "../../src/http/route";

type Kind = (typeof insurerLocations.$inferInsert)["kind"];
type SampleLocation = [kind: Kind, name: string, address: string, lat: number, lng: number, timeZone: TimeZone];

const SAMPLE_LOCATIONS: SampleLocation[] = [
  ["branch", "Branch Kemang", "Jl. Kemang Raya 5, Jakarta Selatan", -6.2607, 106.8137, "WIB"],
  ["branch", "Branch Sudirman", "Jl. Jend. Sudirman Kav. 21, Jakarta", -6.2115, 106.8218, "WIB"],
  ["branch", "Branch Blok M", "Jl. Melawai Raya 18, Jakarta Selatan", -6.2452, 106.8012, "WIB"],
  ["branch", "Branch Kelapa Gading", "Jl. Boulevard Raya 12, Jakarta Utara", -6.1589, 106.9071, "WIB"],
  ["branch", "Branch Bandung", "Jl. Asia Afrika 88, Bandung", -6.9217, 107.6101, "WIB"],
  ["branch", "Branch Denpasar", "Jl. Teuku Umar 120, Denpasar", -8.6742, 115.2065, "WITA"],
  ["branch", "Branch Jayapura", "Jl. Ahmad Yani 14, Jayapura", -2.5416, 140.7045, "WIT"],
  ["service_center", "Service Center Mampang", "Jl. Mampang Prapatan 66, Jakarta", -6.2489, 106.8262, "WIB"],
  ["service_center", "Service Center Fatmawati", "Jl. RS Fatmawati 39, Jakarta", -6.2778, 106.7971, "WIB"],
  ["service_center", "Service Center Tebet", "Jl. Prof. Dr. Soepomo 45, Jakarta", -6.2334, 106.8447, "WIB"],
  ["workshop", "Bengkel Sinar Jaya", "Jl. Ampera Raya 27, Jakarta Selatan", -6.2803, 106.8196, "WIB"],
  ["workshop", "Bengkel Karya Motor", "Jl. Panjang 101, Jakarta Barat", -6.1924, 106.7693, "WIB"],
  ["workshop", "Prima Body Repair", "Jl. Pemuda 58, Jakarta Timur", -6.1931, 106.8912, "WIB"],
];

export async function insertSampleInsurerLocations({ db }: Context): Promise<void> {
  await db.insert(insurerLocations).values(
    SAMPLE_LOCATIONS.map(([kind, name, address, lat, lng, timeZone], index) => ({
      kind,
      name,
      address,
      lat,
      lng,
      timeZone,
      phone: `+62215550${123 + index}`,
    })),
  );
}
