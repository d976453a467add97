import { z } from "zod";
import { normalizePhone } from "../../domain/phone";
import { createTextSchema, latitudeSchema, longitudeSchema } from "../../http/schemas";
import { StartupError } from "../../startup";
import { CATEGORY_DEFINITIONS, PROVIDER_CATEGORIES, type ProviderCategory } from "./categories";
import { getBoundingBox, type Coordinates } from "./geometry";
import type { ProviderPlace } from "./tables";

export type SkipReason = "invalid feature" | "unsupported tags" | "no name" | "invalid geometry" | "duplicate";

export interface OsmExport {
  places: ProviderPlace[];
  skippedFeatures: { label: string; reason: SkipReason }[];
}

const collectionSchema = z.object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) });

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: z.unknown().optional(),
});

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number()).transform(([lng, lat]) => ({ lat, lng }));
const lineSchema = z.array(positionSchema).min(1);
const polygonSchema = z.array(lineSchema).min(1);

// Exporters write an unclosed or unrecognized outline as a LineString.
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
  z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
]);

const tagValueSchema = createTextSchema(1000);
const osmIdSchema = z.string().regex(/^(node|way|relation)\/\d{1,20}$/);

type Tags = Record<string, unknown>;

/** Returns the value of the first of `keys` that has one. */
function findTag(tags: Tags, ...keys: string[]): string | undefined {
  for (const key of keys) {
    const value = tags[key] === undefined ? undefined : tagValueSchema.safeParse(tags[key]).data;
    if (value) return value;
  }
  return undefined;
}

function findCategory(tags: Tags): ProviderCategory | undefined {
  const hasTag = (tag: string): boolean => {
    const [key = "", value = ""] = tag.split("=");
    const values = findTag(tags, key)?.split(/\s*;\s*/);
    return values?.includes(value) ?? false;
  };
  return PROVIDER_CATEGORIES.find((category) => CATEGORY_DEFINITIONS[category].osmTags.some(hasTag));
}

function findAddress(tags: Tags): string | null {
  const street = findTag(tags, "addr:street");
  const streetLine = street && [street, findTag(tags, "addr:housenumber")].filter(Boolean).join(" ");
  return findTag(tags, "addr:full") ?? ([streetLine, findTag(tags, "addr:city")].filter(Boolean).join(", ") || null);
}

/** A phone tag can list several numbers. */
function findPhone(tags: Tags): string | null {
  const numbers = findTag(tags, "phone", "contact:phone")?.split(/[;,/]/) ?? [];
  return numbers.map(normalizePhone).find(Boolean) ?? null;
}

/** The center of the bounding box, as Overpass computes it for `out center`. */
function findCenter(geometry: unknown): Coordinates | undefined {
  const coordinates = geometrySchema.safeParse(geometry).data?.coordinates;
  if (!coordinates) return undefined;
  const { south, north, west, east } = getBoundingBox([coordinates].flat(3));
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

function convertFeature(
  feature: z.output<typeof featureSchema>,
  osmId: string | undefined,
): ProviderPlace | SkipReason {
  const tags = feature.properties;
  const category = findCategory(tags);
  if (!category) return "unsupported tags";
  const name = findTag(tags, "name", "name:id", "name:en", "official_name", "brand", "operator");
  if (!name) return "no name";
  const center = findCenter(feature.geometry);
  if (!center) return "invalid geometry";

  // Without an element ID, the position keeps a second import from adding the place again.
  const id = osmId ?? `${category}/${center.lat.toFixed(7)},${center.lng.toFixed(7)}`;
  return { id, category, name, address: findAddress(tags), phone: findPhone(tags), ...center };
}

function parseFeatures(content: Uint8Array): unknown[] {
  let document: unknown;
  try {
    document = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(content));
  } catch (error) {
    throw new StartupError(`The file is not JSON in UTF-8: ${(error as Error).message}`);
  }
  const collection = collectionSchema.safeParse(document).data;
  if (!collection) throw new StartupError("The file is not a GeoJSON FeatureCollection. Export it as GeoJSON.");
  return collection.features;
}

/** Reads a GeoJSON FeatureCollection whose properties are OpenStreetMap tags. */
export function parseOsmExport(content: Uint8Array): OsmExport {
  const placesById = new Map<string, ProviderPlace>();
  const skippedFeatures: OsmExport["skippedFeatures"] = [];
  for (const [index, input] of parseFeatures(content).entries()) {
    const feature = featureSchema.safeParse(input).data;
    const osmId = osmIdSchema.safeParse(feature?.properties["@id"] ?? feature?.id).data;
    const label = osmId ?? `feature ${index + 1}`;
    const result = feature ? convertFeature(feature, osmId) : "invalid feature";
    if (typeof result === "string") skippedFeatures.push({ label, reason: result });
    else if (placesById.has(result.id)) skippedFeatures.push({ label, reason: "duplicate" });
    else placesById.set(result.id, result);
  }
  return { places: [...placesById.values()], skippedFeatures };
}
