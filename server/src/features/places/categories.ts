interface CategoryDefinition {
  /** OpenStreetMap tags, as `key=value`. */
  osmTags: string[];
  /** Search terms in English and Indonesian, in lower case. */
  keywords: string[];
}

/** A feature that has the tags of several categories belongs to the first. */
export const CATEGORY_DEFINITIONS = {
  hospital: { osmTags: ["amenity=hospital", "healthcare=hospital"], keywords: ["hospital", "rumah sakit"] },
  gas_station: {
    osmTags: ["amenity=fuel"],
    keywords: ["gas station", "fuel", "petrol", "spbu", "pom bensin", "bensin"],
  },
  supermarket: { osmTags: ["shop=supermarket"], keywords: ["supermarket", "swalayan"] },
  police: { osmTags: ["amenity=police"], keywords: ["police", "polisi", "kantor polisi"] },
  mall: { osmTags: ["shop=mall"], keywords: ["mall", "shopping", "pusat belanja"] },
  clinic: { osmTags: ["amenity=clinic", "amenity=doctors"], keywords: ["clinic", "doctor", "klinik", "dokter"] },
  pharmacy: { osmTags: ["amenity=pharmacy"], keywords: ["pharmacy", "apotek", "apotik"] },
  atm: { osmTags: ["amenity=atm", "amenity=bank"], keywords: ["atm", "bank"] },
  car_repair: {
    osmTags: ["shop=car_repair", "shop=tyres"],
    keywords: ["car repair", "workshop", "tire", "tyre", "bengkel", "tambal ban"],
  },
  car_wash: { osmTags: ["amenity=car_wash"], keywords: ["car wash", "cuci mobil"] },
  charging_station: { osmTags: ["amenity=charging_station"], keywords: ["charging station", "ev charging", "spklu"] },
  parking: { osmTags: ["amenity=parking"], keywords: ["parking", "parkir"] },
  convenience_store: { osmTags: ["shop=convenience"], keywords: ["convenience store", "minimarket"] },
  restaurant: {
    osmTags: ["amenity=restaurant", "amenity=fast_food", "amenity=cafe"],
    keywords: ["restaurant", "food", "cafe", "restoran", "rumah makan", "kafe"],
  },
  hotel: { osmTags: ["tourism=hotel"], keywords: ["hotel", "penginapan"] },
  place_of_worship: { osmTags: ["amenity=place_of_worship"], keywords: ["place of worship", "tempat ibadah"] },
} satisfies Record<string, CategoryDefinition>;

export type ProviderCategory = keyof typeof CATEGORY_DEFINITIONS;

export const PROVIDER_CATEGORIES = Object.keys(CATEGORY_DEFINITIONS) as [ProviderCategory, ...ProviderCategory[]];

const MIN_PREFIX_LENGTH = 3;

/** Returns the categories that `keyword` names, in full or by its first letters, in the singular or the plural. */
export function findCategoriesByKeyword(keyword: string): ProviderCategory[] {
  const text = keyword.toLowerCase();
  if (text.length < MIN_PREFIX_LENGTH) return [];
  return PROVIDER_CATEGORIES.filter((category) =>
    CATEGORY_DEFINITIONS[category].keywords.some((term) => `${term}s`.startsWith(text)),
  );
}
