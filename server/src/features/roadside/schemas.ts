import { z } from "zod";
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema, phoneSchema } from "../../http/schemas";
import { ROADSIDE_ACTIONS, ROADSIDE_EVENT_TYPES, ROADSIDE_PROBLEMS, ROADSIDE_STATES } from "./tables";

const MAX_ETA_MINUTES = 600;
const MAX_ACCURACY_METERS = 1_000_000;

export const roadsideRequestInputSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    problem: z.enum(ROADSIDE_PROBLEMS),
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyMeters: z.number().min(0).max(MAX_ACCURACY_METERS).nullable(),
    note: createTextSchema(500).nullable(),
    callbackPhone: phoneSchema,
  })
  .meta({ id: "RoadsideRequestInput" });

export type RoadsideRequestInput = z.output<typeof roadsideRequestInputSchema>;

const requestShape = {
  id: z.string(),
  vehiclePlate: z.string(),
  vehicleName: z.string(),
  callbackPhone: z.string(),
  problem: z.enum(ROADSIDE_PROBLEMS),
  lat: z.number(),
  lng: z.number(),
  accuracyMeters: z.number().nullable(),
  note: z.string().nullable(),
  state: z.enum(ROADSIDE_STATES),
  unitName: z.string().nullable(),
  etaMinutes: z.number().nullable(),
  etaAt: z.date().nullable(),
  cancelReason: z.string().nullable(),
  createdAt: z.date(),
  updatedAt: z.date(),
};

export const roadsideRequestSchema = z
  .object({
    ...requestShape,
    isCancellable: z.boolean(),
    /** When the request starts to wait for an update. Null once it is finished. */
    staleAt: z.date().nullable(),
    /** Lets a phone with a wrong clock count down correctly. */
    serverTime: z.date(),
  })
  .meta({ id: "RoadsideRequest" });

export const roadsideQueueItemSchema = z
  .object({
    ...requestShape,
    driverName: z.string(),
    policyNumber: z.string(),
    policyPlate: z.string(),
    isPlateMismatch: z.boolean(),
    isStale: z.boolean(),
  })
  .meta({ id: "RoadsideQueueItem" });

export const roadsideQueueDetailSchema = z
  .object({
    ...roadsideQueueItemSchema.shape,
    allowedActions: z.array(z.enum(ROADSIDE_ACTIONS)),
    events: z.array(
      z.object({
        type: z.enum(ROADSIDE_EVENT_TYPES),
        at: z.date(),
        unitName: z.string().nullable(),
        etaMinutes: z.number().nullable(),
        reason: z.string().nullable(),
        staffName: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: "RoadsideQueueDetail" });

const etaMinutesSchema = z.int().min(1).max(MAX_ETA_MINUTES);

export const roadsideCommandSchema = z
  .discriminatedUnion("action", [
    z.object({ action: z.enum(["assign", "reassign"]), unitName: createTextSchema(60), etaMinutes: etaMinutesSchema }),
    z.object({ action: z.literal("update_eta"), etaMinutes: etaMinutesSchema }),
    z.object({ action: z.enum(["depart", "arrive", "complete"]) }),
    z.object({ action: z.literal("cancel"), reason: createTextSchema(300) }),
  ])
  .meta({ id: "RoadsideCommand" });

export type RoadsideCommand = z.output<typeof roadsideCommandSchema>;
