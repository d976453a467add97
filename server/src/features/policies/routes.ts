import { eq } from "drizzle-orm";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { attachPeriods } from "./periods";
import { policySchema } from "./schemas";
import { policies } from "./tables";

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

export const policyRoutes = [listPolicies];
