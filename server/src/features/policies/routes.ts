import { and, eq, isNull, or, sql } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow } from "../../db/database";
import { ApiError } from "../../http/errors";
import { defineRoute } from "../../http/route";
import { createTextSchema, plateSchema } from "../../http/schemas";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../rateLimits/service";
import { publishPolicyChanges } from "./changes";
import { attachPeriods } from "./periods";
import { policySchema } from "./schemas";
import { policies } from "./tables";

const FAILURES_PER_USER: RateLimit = { name: "policy_link_user", maxAttempts: 5, windowSeconds: 900 };
// Anyone can read a plate, so this limit stops several accounts from guessing one car's policy number.
const FAILURES_PER_PLATE: RateLimit = { name: "policy_link_plate", maxAttempts: 20, windowSeconds: 3600 };

const listPolicies = defineRoute({
  operationId: "listPolicies",
  method: "get",
  path: "/policies",
  access: "driver",
  result: z.array(policySchema),
  async handle(context) {
    const { db, userId } = context;
    const rows = await db.select().from(policies).where(eq(policies.userId, userId)).orderBy(policies.policyNumber);
    return attachPeriods(context, rows);
  },
});

const linkPolicy = defineRoute({
  operationId: "linkPolicy",
  method: "post",
  path: "/policy-links",
  access: "driver",
  body: z.object({ policyNumber: createTextSchema(60), plate: plateSchema }),
  result: policySchema,
  async handle(context) {
    const { userId, body } = context;
    await consumeRateLimit(context, FAILURES_PER_USER, userId);
    await consumeRateLimit(context, FAILURES_PER_PLATE, body.plate);

    const linkedPolicy = await context.db.transaction(async (db) => {
      const numberWithoutSeparators = body.policyNumber.toUpperCase().replace(/[^A-Z0-9]/g, "");
      const [policy] = await db
        .select()
        .from(policies)
        .where(
          and(
            eq(policies.plate, body.plate),
            eq(sql`regexp_replace(${policies.policyNumber}, '[^A-Z0-9]', '', 'g')`, numberWithoutSeparators),
            or(isNull(policies.userId), eq(policies.userId, userId)),
          ),
        )
        .for("no key update");
      if (!policy) throw new ApiError(422, "policy_link_failed", "No linkable policy matches policyNumber and plate");
      await db.update(policies).set({ userId }).where(eq(policies.id, policy.id));
      await publishPolicyChanges({ ...context, db }, [{ id: policy.id, userId }]);
      return policy;
    });

    await refundRateLimit(context, FAILURES_PER_USER, userId);
    await refundRateLimit(context, FAILURES_PER_PLATE, body.plate);
    return getOnlyRow(await attachPeriods(context, [linkedPolicy]));
  },
});

export const policyRoutes = [listPolicies, linkPolicy];
