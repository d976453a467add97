import { defineRoute } from "../../http/route";
import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import { pullQuerySchema, pullResultSchema, pushBodySchema, pushResultSchema } from "./schemas";

const pullRecords = defineRoute({
  operationId: "pullRecords",
  method: "get",
  path: "/sync",
  access: "driver",
  query: pullQuerySchema,
  result: pullResultSchema,
  handle: ({ db, now, userId, query }) => pullChanges({ db, now }, { userId, ...query }),
});

const pushRecords = defineRoute({
  operationId: "pushRecords",
  method: "post",
  path: "/sync",
  access: "driver",
  body: pushBodySchema,
  bodyLimitBytes: 2_000_000,
  result: pushResultSchema,
  handle: async ({ db, now, userId, body }) => ({
    results: await db.transaction((transaction) => pushChanges({ db: transaction, now }, { userId, ...body })),
  }),
});

export const syncRoutes = [pullRecords, pushRecords];
