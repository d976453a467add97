import { subMinutes } from "date-fns";
import { and, asc, desc, eq, getTableColumns, lt, not, or, sql } from "drizzle-orm";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute, type Context } from "../../http/route";
import { idParamsSchema, instantInputSchema, searchSchema } from "../../http/schemas";
import { buildSearchCondition } from "../../db/search";
import { policies } from "../policies/tables";
import { staffAccounts } from "../staff/tables";
import { applyStaffCommand } from "./dispatch";
import { roadsideCommandSchema, roadsideQueueDetailSchema, roadsideQueueItemSchema } from "./schemas";
import { isOpenCondition, roadsideEvents, roadsideRequests } from "./tables";
import { STAFF_ACTIONS_BY_STATE, STALE_AFTER_MINUTES } from "./transitions";

const MAX_WAITING_COUNT = 100;

const isPendingCondition = eq(roadsideRequests.state, "pending");

const QUEUE_CONDITIONS = {
  open: isOpenCondition,
  unassigned: and(isOpenCondition, isPendingCondition),
  finished: not(isOpenCondition),
};

const buildStaleCondition = (now: Date) =>
  sql<boolean>`(${isOpenCondition} and ${lt(roadsideRequests.updatedAt, subMinutes(now, STALE_AFTER_MINUTES))})`;

function selectQueueItems({ db, now }: Context) {
  return db
    .select({
      ...getTableColumns(roadsideRequests),
      policyNumber: policies.policyNumber,
      policyPlate: policies.plate,
      isPlateMismatch: sql<boolean>`${policies.plate} <> ${roadsideRequests.vehiclePlate}`,
      isStale: buildStaleCondition(now),
    })
    .from(roadsideRequests)
    .innerJoin(policies, eq(policies.id, roadsideRequests.policyId));
}

const listRoadsideQueue = defineRoute({
  operationId: "listRoadsideQueue",
  method: "get",
  path: "/staff/roadside-requests",
  access: "staff",
  query: createPageQuerySchema(instantInputSchema).extend({
    filter: z.enum(["open", "unassigned", "finished"]).default("open"),
    search: searchSchema,
  }),
  result: createPageSchema(roadsideQueueItemSchema),
  async handle(context) {
    const { filter, search, cursor, limit } = context.query;
    const { id, createdAt, searchText } = roadsideRequests;
    const direction = filter === "finished" ? "desc" : "asc";
    const sortBy = { asc, desc }[direction];
    const items = await selectQueueItems(context)
      .where(
        and(
          QUEUE_CONDITIONS[filter],
          buildSearchCondition(searchText, search),
          buildCursorCondition(cursor, createdAt, id, direction),
        ),
      )
      .orderBy(sortBy(createdAt), sortBy(id))
      .limit(limit + 1);
    return buildPage(items, limit, (item) => item.createdAt);
  },
});

const countWaitingRoadsideRequests = defineRoute({
  operationId: "countWaitingRoadsideRequests",
  method: "get",
  path: "/staff/roadside-requests/count",
  access: "staff",
  result: z.object({ count: z.number() }),
  async handle({ db, now }) {
    const waitingRequests = await db
      .select({ id: roadsideRequests.id })
      .from(roadsideRequests)
      .where(and(isOpenCondition, or(isPendingCondition, buildStaleCondition(now))))
      // The order makes the planner read the index of open requests.
      .orderBy(roadsideRequests.createdAt)
      .limit(MAX_WAITING_COUNT);
    return { count: waitingRequests.length };
  },
});

const getRoadsideQueueDetail = defineRoute({
  operationId: "getRoadsideQueueDetail",
  method: "get",
  path: "/staff/roadside-requests/:id",
  access: "staff",
  params: idParamsSchema,
  result: roadsideQueueDetailSchema,
  async handle(context) {
    const { db, params } = context;
    const [item] = await selectQueueItems(context).where(eq(roadsideRequests.id, params.id));
    if (!item) throw createNotFoundError("Roadside request", params.id);
    const events = await db
      .select({ ...getTableColumns(roadsideEvents), staffName: staffAccounts.name })
      .from(roadsideEvents)
      .leftJoin(staffAccounts, eq(staffAccounts.id, roadsideEvents.staffId))
      .where(eq(roadsideEvents.requestId, item.id))
      .orderBy(roadsideEvents.id);
    return { ...item, allowedActions: STAFF_ACTIONS_BY_STATE[item.state], events };
  },
});

const applyRoadsideCommand = defineRoute({
  operationId: "applyRoadsideCommand",
  method: "post",
  path: "/staff/roadside-requests/:id/commands",
  access: "staff",
  params: idParamsSchema,
  body: roadsideCommandSchema,
  handle: (context) => applyStaffCommand(context, context.params.id, context.body),
});

export const roadsideStaffRoutes = [
  listRoadsideQueue,
  // Before `/:id`, which also matches this path.
  countWaitingRoadsideRequests,
  getRoadsideQueueDetail,
  applyRoadsideCommand,
];
