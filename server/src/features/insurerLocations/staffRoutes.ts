import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow } from "../../db/database";
import { createNotFoundError } from "../../http/errors";
import { defineRoute } from "../../http/route";
import { idParamsSchema } from "../../http/schemas";
import { insurerLocationInputSchema, insurerLocationKindSchema, insurerLocationSchema } from "./schemas";
import { insurerLocations } from "./tables";

const listInsurerLocations = defineRoute({
  operationId: "listInsurerLocations",
  method: "get",
  path: "/staff/locations",
  access: "staff",
  query: z.object({
    kind: insurerLocationKindSchema.optional(),
    status: z.enum(["active", "archived", "all"]).default("active"),
  }),
  result: z.array(insurerLocationSchema),
  handle: ({ db, query }) =>
    db
      .select()
      .from(insurerLocations)
      .where(
        and(
          query.kind && eq(insurerLocations.kind, query.kind),
          query.status === "all" ? undefined : eq(insurerLocations.isArchived, query.status === "archived"),
        ),
      )
      .orderBy(insurerLocations.name, insurerLocations.id),
});

const createInsurerLocation = defineRoute({
  operationId: "createInsurerLocation",
  method: "post",
  path: "/staff/locations",
  access: "staff",
  body: insurerLocationInputSchema,
  result: insurerLocationSchema,
  status: 201,
  handle: async ({ db, body }) => getOnlyRow(await db.insert(insurerLocations).values(body).returning()),
});

const updateInsurerLocation = defineRoute({
  operationId: "updateInsurerLocation",
  method: "put",
  path: "/staff/locations/:id",
  access: "staff",
  params: idParamsSchema,
  body: insurerLocationInputSchema,
  result: insurerLocationSchema,
  async handle({ db, params, body }) {
    const [location] = await db
      .update(insurerLocations)
      .set(body)
      .where(eq(insurerLocations.id, params.id))
      .returning();
    if (!location) throw createNotFoundError("Insurer location", params.id);
    return location;
  },
});

export const insurerLocationStaffRoutes = [listInsurerLocations, createInsurerLocation, updateInsurerLocation];
