import { z } from "zod";
import { defineRoute } from "../../http/route";
import { idParamsSchema } from "../../http/schemas";
import { vehicleInputSchema, vehicleSchema } from "./schemas";
import { addVehicle, chooseActiveVehicle, editVehicle, listVehicles, removeVehicle } from "./service";

export const vehicleRoutes = [
  defineRoute({
    operationId: "listVehicles",
    method: "get",
    path: "/vehicles",
    access: "driver",
    result: z.array(vehicleSchema),
    handle: ({ db, userId }) => listVehicles(db, userId),
  }),
  defineRoute({
    operationId: "createVehicle",
    method: "post",
    path: "/vehicles",
    access: "driver",
    body: vehicleInputSchema,
    result: vehicleSchema,
    status: 201,
    handle: (context) => addVehicle(context, context.body),
  }),
  defineRoute({
    operationId: "updateVehicle",
    method: "put",
    path: "/vehicles/:id",
    access: "driver",
    params: idParamsSchema,
    body: vehicleInputSchema,
    result: vehicleSchema,
    handle: (context) => editVehicle(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: "deleteVehicle",
    method: "delete",
    path: "/vehicles/:id",
    access: "driver",
    params: idParamsSchema,
    handle: (context) => removeVehicle(context, context.params.id),
  }),
  defineRoute({
    operationId: "activateVehicle",
    method: "put",
    path: "/vehicles/:id/active",
    access: "driver",
    params: idParamsSchema,
    handle: (context) => chooseActiveVehicle(context, context.params.id),
  }),
];
