import { z } from "zod";
import { defineRoute } from "../../http/route";
import { idParamsSchema, instantInputSchema, latitudeSchema, longitudeSchema } from "../../http/schemas";
import { savePosition, startSharing, stopSharing } from "./sharing";

const startLocationSharing = defineRoute({
  operationId: "startLocationSharing",
  method: "put",
  path: "/groups/:id/sharing",
  access: "driver",
  params: idParamsSchema,
  body: z.object({ hours: z.union([z.literal(1), z.literal(4), z.literal(12)]) }),
  result: z.object({ shareUntil: z.date() }),
  async handle(context) {
    const { userId, params, body } = context;
    return { shareUntil: await startSharing(context, { groupId: params.id, userId }, body.hours) };
  },
});

const stopLocationSharing = defineRoute({
  operationId: "stopLocationSharing",
  method: "delete",
  path: "/groups/:id/sharing",
  access: "driver",
  params: idParamsSchema,
  query: z.object({ shareUntil: instantInputSchema }),
  handle: ({ db, userId, params, query }) =>
    stopSharing(db, { groupId: params.id, userId }, new Date(query.shareUntil)),
});

const saveGroupPosition = defineRoute({
  operationId: "saveGroupPosition",
  method: "put",
  path: "/groups/:id/position",
  access: "driver",
  params: idParamsSchema,
  body: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
  handle: (context) => savePosition(context, { groupId: context.params.id, userId: context.userId }, context.body),
});

export const sharingRoutes = [startLocationSharing, stopLocationSharing, saveGroupPosition];
