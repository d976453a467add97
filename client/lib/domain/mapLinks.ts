import type { Coordinates } from "@/lib/adapters/types";

export interface Destination extends Coordinates {
  name: string;
  address: string | null;
  /** The map app then looks the destination up by name and address. */
  isApproximate?: boolean;
}

// Parentheses delimit the label of a geo: URL, and encodeURIComponent keeps them.
function encodeText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, "%28").replace(/\)/g, "%29");
}

/** `platform` is React Native's `Platform.OS`. iOS has no handler for geo: URLs. */
export function buildMapSearchUrl(platform: string, text: string, { lat, lng }: Coordinates): string {
  return platform === "ios"
    ? `https://maps.apple.com/?q=${encodeText(text)}&sll=${lat},${lng}`
    : `geo:${lat},${lng}?q=${encodeText(text)}`;
}

export function buildDirectionsUrl(platform: string, destination: Destination): string {
  const { name, address, lat, lng, isApproximate } = destination;
  const target = isApproximate ? encodeText([name, address].filter(Boolean).join(", ")) : `${lat},${lng}`;
  if (platform === "ios") return `https://maps.apple.com/?daddr=${target}&dirflg=d`;
  return `geo:${lat},${lng}?q=${target}${isApproximate ? "" : `(${encodeText(name)})`}`;
}
