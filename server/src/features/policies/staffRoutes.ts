import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow, type Database } from "../../db/database";
import { createNotFoundError } from "../../http/errors";
import { buildCursorCondition, buildPage, createPageQuerySchema, createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { idParamsSchema, idSchema, instantInputSchema, searchSchema } from "../../http/schemas";
import { users } from "../account/tables";
import { attachPeriods } from "./periods";
import { addPeriod, createPolicy, deletePeriod, unlinkPolicy, updatePeriod, updatePolicy } from "./registry";
import {
  newPolicySchema,
  periodEditSchema,
  periodInputSchema,
  policyEditSchema,
  registryPolicySchema,
} from "./schemas";
import { buildSearchCondition } from "../../db/search";
import { policies } from "./tables";

const periodParamsSchema = idParamsSchema.extend({ periodId: idSchema });

const selectPoliciesWithAccount = (db: Database) =>
  db
    .select({ ...getTableColumns(policies), account: { name: users.name, email: users.email } })
    .from(policies)
    .leftJoin(users, eq(users.id, policies.userId));

/** A complete policy number selects that policy alone. Its trigrams are too common for the search index to be fast. */
async function buildPolicySearchCondition(db: Database, search: string | undefined): Promise<SQL | undefined> {
  if (!search) return undefined;
  const hasExactNumber = eq(policies.policyNumber, search.toUpperCase());
  return (await db.$count(policies, hasExactNumber)) > 0
    ? hasExactNumber
    : buildSearchCondition(policies.searchText, search);
}

const listRegistryPolicies = defineRoute({
  operationId: "listRegistryPolicies",
  method: "get",
  path: "/staff/policies",
  access: "staff",
  query: createPageQuerySchema(instantInputSchema).extend({ search: searchSchema }),
  result: createPageSchema(registryPolicySchema),
  async handle(context) {
    const { search, cursor, limit } = context.query;
    const rows = await selectPoliciesWithAccount(context.db)
      .where(
        and(
          await buildPolicySearchCondition(context.db, search),
          buildCursorCondition(cursor, policies.createdAt, policies.id, "desc"),
        ),
      )
      .orderBy(desc(policies.createdAt), desc(policies.id))
      .limit(limit + 1);
    return buildPage(await attachPeriods(context, rows), limit, (row) => row.createdAt);
  },
});

const getRegistryPolicy = defineRoute({
  operationId: "getRegistryPolicy",
  method: "get",
  path: "/staff/policies/:id",
  access: "staff",
  params: idParamsSchema,
  result: registryPolicySchema,
  async handle(context) {
    const { id } = context.params;
    const rows = await selectPoliciesWithAccount(context.db).where(eq(policies.id, id));
    if (rows.length === 0) throw createNotFoundError("Policy", id);
    return getOnlyRow(await attachPeriods(context, rows));
  },
});

const createRegistryPolicy = defineRoute({
  operationId: "createRegistryPolicy",
  method: "post",
  path: "/staff/policies",
  access: "staff",
  body: newPolicySchema,
  result: z.object({ id: z.string() }),
  status: 201,
  handle: (context) => createPolicy(context, context.body),
});

const updateRegistryPolicy = defineRoute({
  operationId: "updateRegistryPolicy",
  method: "put",
  path: "/staff/policies/:id",
  access: "staff",
  params: idParamsSchema,
  body: policyEditSchema,
  handle: (context) => updatePolicy(context, context.params.id, context.body),
});

const unlinkRegistryPolicy = defineRoute({
  operationId: "unlinkRegistryPolicy",
  method: "delete",
  path: "/staff/policies/:id/link",
  access: "staff",
  params: idParamsSchema,
  handle: (context) => unlinkPolicy(context, context.params.id),
});

const addPolicyPeriod = defineRoute({
  operationId: "addPolicyPeriod",
  method: "post",
  path: "/staff/policies/:id/periods",
  access: "staff",
  params: idParamsSchema,
  body: periodInputSchema,
  handle: (context) => addPeriod(context, context.params.id, context.body),
});

const updatePolicyPeriod = defineRoute({
  operationId: "updatePolicyPeriod",
  method: "put",
  path: "/staff/policies/:id/periods/:periodId",
  access: "staff",
  params: periodParamsSchema,
  body: periodEditSchema,
  handle: (context) => updatePeriod(context, context.params, context.body),
});

const deletePolicyPeriod = defineRoute({
  operationId: "deletePolicyPeriod",
  method: "delete",
  path: "/staff/policies/:id/periods/:periodId",
  access: "staff",
  params: periodParamsSchema,
  handle: (context) => deletePeriod(context, context.params),
});

export const policyStaffRoutes = [
  listRegistryPolicies,
  getRegistryPolicy,
  createRegistryPolicy,
  updateRegistryPolicy,
  unlinkRegistryPolicy,
  addPolicyPeriod,
  updatePolicyPeriod,
  deletePolicyPeriod,
];
