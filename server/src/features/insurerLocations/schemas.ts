import { z } from "zod";
import { TIME_ZONES } from "../../domain/calendar";
import { createTextSchema, phoneSchema } from "../../http/schemas";
import { INSURER_LOCATION_KINDS } from "./tables";

export const insurerLocationKindSchema = z.enum(INSURER_LOCATION_KINDS);

export const insurerLocationSchema = z
  .object({
    id: z.string(),
    kind: insurerLocationKindSchema,
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.enum(TIME_ZONES),
    isArchived: z.boolean(),
    version: z.number(),
  })
  .meta({ id: "InsurerLocation" });

export const insurerLocationInputSchema = z.object({
  kind: insurerLocationKindSchema,
  name: createTextSchema(120),
  address: createTextSchema(300),
  phone: phoneSchema.nullable(),
  // Indonesia's bounding box, which rejects swapped coordinates.
  lat: z.number().min(-12).max(7),
  lng: z.number().min(94).max(142),
  timeZone: z.enum(TIME_ZONES),
  isArchived: z.boolean().default(false),
});
