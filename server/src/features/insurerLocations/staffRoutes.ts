import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow } from "../../db/database";
import { ApiError, createNotFoundError } from "../../http/errors";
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
  body: insurerLocationInputSchema.extend({ version: z.int().min(1).max(1_000_000_000) }),
  result: insurerLocationSchema,
  async handle({ db, params, body }) {
    const isLocation = eq(insurerLocations.id, params.id);
    const [location] = await db
      .update(insurerLocations)
      .set({ ...body, version: body.version + 1 })
      .where(and(isLocation, eq(insurerLocations.version, body.version)))
      .returning();
    if (location) return location;
    if ((await db.$count(insurerLocations, isLocation)) === 0) throw createNotFoundError("Insurer location", params.id);
    throw new ApiError(
      409,
      "version_conflict",
      `Insurer location has changed: id=${params.id} version=${body.version}`,
    );
  },
});

export const insurerLocationStaffRoutes = [listInsurerLocations, createInsurerLocation, updateInsurerLocation];
