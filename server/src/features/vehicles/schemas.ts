import { z } from "zod";
import { createTextSchema, plateSchema } from "../../http/schemas";

export const vehicleInputSchema = z
  .object({
    plate: plateSchema,
    make: createTextSchema(40),
    model: createTextSchema(60),
    year: z.number().int().min(1900).max(2199),
    odometerKm: z.number().int().min(0).max(9_999_999),
  })
  .meta({ id: "VehicleInput" });

export type VehicleInput = z.output<typeof vehicleInputSchema>;

export const vehicleSchema = z
  .object({
    id: z.string(),
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.number(),
    odometerKm: z.number(),
    isActive: z.boolean(),
  })
  .meta({ id: "Vehicle" });
