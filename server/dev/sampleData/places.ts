import type { ProviderCategory } from "../../src/features/places/categories";
import { places } from "../../src/features/places/tables";
import type { Context } from "../../src/http/route";

type SamplePlace = [category: ProviderCategory, name: string, address: string, lat: number, lng: number];

// Invented, for the categories that the seed list covers thinly or not at all.
const SAMPLE_PLACES: SamplePlace[] = [
  ["gas_station", "SPBU Bangka Raya", "Jl. Bangka Raya 40, Jakarta", -6.2521, 106.8171],
  ["gas_station", "SPBU Ampera", "Jl. Ampera Raya 9, Jakarta", -6.2769, 106.8201],
  ["supermarket", "Segar Swalayan Kemang", "Jl. Kemang Timur 22, Jakarta", -6.2655, 106.8224],
  ["supermarket", "Pasar Raya Melawai", "Jl. Melawai IV 3, Jakarta", -6.2449, 106.8021],
  ["police", "Pos Polisi Kemang", "Jl. Kemang Raya 31, Jakarta", -6.2631, 106.8159],
  ["pharmacy", "Apotek Sehat Bersama", "Jl. Kemang Selatan 8, Jakarta", -6.2683, 106.8149],
  ["pharmacy", "Apotek Wijaya 24 Jam", "Jl. Wijaya I 17, Jakarta", -6.2438, 106.8112],
  ["atm", "ATM Center Kemang", "Jl. Kemang Raya 12, Jakarta", -6.2591, 106.8146],
  ["car_wash", "Kilau Car Wash", "Jl. Pangeran Antasari 55, Jakarta", -6.2664, 106.8079],
  ["car_repair", "Tambal Ban Pak Darto", "Jl. Duren Tiga Raya 4, Jakarta", -6.2548, 106.8302],
  ["charging_station", "SPKLU Prapanca", "Jl. Prapanca Raya 20, Jakarta", -6.2539, 106.8085],
  ["parking", "Gedung Parkir Blok M", "Jl. Sultan Hasanuddin 1, Jakarta", -6.2431, 106.8009],
];

export async function insertSamplePlaces({ db }: Context): Promise<void> {
  await db.insert(places).values(
    SAMPLE_PLACES.map(([category, name, address, lat, lng], index) => ({
      id: `sample/${index}`,
      category,
      name,
      address,
      lat,
      lng,
      phone: index % 2 === 0 ? `+62215550${200 + index}` : null,
    })),
  );
}
