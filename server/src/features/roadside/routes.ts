import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, instantInputSchema } from "../../http/schemas";
import { roadsideRequestInputSchema, roadsideRequestSchema } from "./schemas";
import { cancelRequest, createRequest, getOwnRequest } from "./service";
import { isOpenCondition, roadsideRequests, type RoadsideRequest } from "./tables";
import { getStaleTime } from "./transitions";

function toDriverView(request: RoadsideRequest, now: Date): z.input<typeof roadsideRequestSchema> {
  return { ...request, isCancellable: request.state === "pending", staleAt: getStaleTime(request), serverTime: now };
}

const listRoadsideRequests = defineRoute({
  operationId: "listRoadsideRequests",
  method: "get",
  path: "/roadside-requests",
  access: "driver",
  query: createPageQuerySchema(instantInputSchema),
  result: createPageSchema(roadsideRequestSchema),
  async handle({ db, now, userId, query }) {
    const { id, createdAt } = roadsideRequests;
    const requests = await db
      .select()
      .from(roadsideRequests)
      .where(and(eq(roadsideRequests.userId, userId), buildCursorCondition(query.cursor, createdAt, id, "desc")))
      .orderBy(desc(createdAt), desc(id))
      .limit(query.limit + 1);
    const items = requests.map((request) => toDriverView(request, now));
    return buildPage(items, query.limit, (request) => request.createdAt);
  },
});

const getOpenRoadsideRequest = defineRoute({
  operationId: "getOpenRoadsideRequest",
  method: "get",
  path: "/roadside-requests/open",
  access: "driver",
  result: z.object({ request: z.union([roadsideRequestSchema, z.null()]) }),
  async handle({ db, now, userId }) {
    const [request] = await db
      .select()
      .from(roadsideRequests)
      .where(and(eq(roadsideRequests.userId, userId), isOpenCondition));
    return { request: request ? toDriverView(request, now) : null };
  },
});

const getRoadsideRequest = defineRoute({
  operationId: "getRoadsideRequest",
  method: "get",
  path: "/roadside-requests/:id",
  access: "driver",
  params: idParamsSchema,
  result: roadsideRequestSchema,
  handle: async ({ db, now, userId, params }) => toDriverView(await getOwnRequest(db, userId, params.id), now),
});

const createRoadsideRequest = defineRoute({
  operationId: "createRoadsideRequest",
  method: "post",
  path: "/roadside-requests",
  access: "driver",
  body: roadsideRequestInputSchema,
  result: roadsideRequestSchema,
  status: 201,
  handle: async (context) => toDriverView(await createRequest(context, context.body), context.now),
});

const cancelRoadsideRequest = defineRoute({
  operationId: "cancelRoadsideRequest",
  method: "post",
  path: "/roadside-requests/:id/cancel",
  access: "driver",
  params: idParamsSchema,
  result: roadsideRequestSchema,
  handle: async (context) => toDriverView(await cancelRequest(context, context.params.id), context.now),
});

export const roadsideRoutes = [
  listRoadsideRequests,
  // Before `/:id`, which also matches this path.
  getOpenRoadsideRequest,
  getRoadsideRequest,
  createRoadsideRequest,
  cancelRoadsideRequest,
];
