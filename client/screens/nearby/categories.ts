import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { Place } from "@/hooks/queries/places";

export const CHIP_CATEGORIES = [
  "gas_station",
  "hospital",
  "police",
  "branch",
  "service_center",
  "supermarket",
] as const;

/** The server matches each one's translated name as a keyword. */
export const SUGGESTED_CATEGORIES = [
  "atm",
  "pharmacy",
  "car_repair",
  "car_wash",
  "parking",
  "charging_station",
  "mall",
  "restaurant",
] as const;

export const CATEGORY_STYLES: Record<Place["category"], { icon: IconName; tone: Tone }> = {
  branch: { icon: "briefcase", tone: "primary" },
  service_center: { icon: "tool", tone: "accent" },
  hospital: { icon: "activity", tone: "danger" },
  gas_station: { icon: "fuel", tone: "warning" },
  supermarket: { icon: "shopping-cart", tone: "success" },
  police: { icon: "shield", tone: "primary" },
  mall: { icon: "shopping-bag", tone: "accent" },
  clinic: { icon: "heart", tone: "danger" },
  pharmacy: { icon: "plus-square", tone: "success" },
  atm: { icon: "credit-card", tone: "primary" },
  car_repair: { icon: "tire", tone: "warning" },
  car_wash: { icon: "droplet", tone: "primary" },
  charging_station: { icon: "zap", tone: "success" },
  parking: { icon: "parking", tone: "primary" },
  convenience_store: { icon: "shopping-bag", tone: "success" },
  restaurant: { icon: "coffee", tone: "warning" },
  hotel: { icon: "moon", tone: "accent" },
  place_of_worship: { icon: "home", tone: "success" },
};
