import { z } from "zod";
import { createTextSchema, latitudeSchema, longitudeSchema } from "../../http/schemas";
import { PROVIDER_CATEGORIES } from "./categories";

const INSURER_CATEGORIES = ["branch", "service_center"] as const;

// Number("") is 0, which would place an empty parameter on the equator.
const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const placeQuerySchema = z
  .object({
    lat: numberParameterSchema.pipe(latitudeSchema).meta({ type: "number" }),
    lng: numberParameterSchema.pipe(longitudeSchema).meta({ type: "number" }),
    category: z.enum([...INSURER_CATEGORIES, "hospital", "gas_station", "supermarket", "police", "other"]),
    /** In meters. */
    radius: z.coerce.number().min(1).max(25_000).default(5000),
    keyword: createTextSchema(100).optional(),
  })
  .refine((query) => query.category !== "other" || query.keyword !== undefined, {
    path: ["keyword"],
    error: "keyword is required when category=other",
    params: { code: "required" },
  });

export const placeSchema = z
  .object({
    id: z.string(),
    source: z.enum(["insurer", "provider"]),
    category: z.enum([...INSURER_CATEGORIES, ...PROVIDER_CATEGORIES]),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    distanceMeters: z.number(),
    isApproximate: z.boolean().describe("True for a seed place, whose position is known to 300 m."),
  })
  .meta({ id: "Place" });

export const citySchema = z
  .object({ id: z.number(), name: z.string(), province: z.string().nullable(), lat: z.number(), lng: z.number() })
  .meta({ id: "City" });

export type PlaceQuery = z.output<typeof placeQuerySchema>;
export type Place = z.output<typeof placeSchema>;
export type City = z.output<typeof citySchema>;
