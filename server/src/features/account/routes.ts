import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import { defineRoute } from "../../http/route";
import { profileSchema } from "./schemas";
import { users } from "./tables";

const getProfile = defineRoute({
  operationId: "getProfile",
  method: "get",
  path: "/me",
  access: "driver",
  result: profileSchema,
  handle: async ({ db, userId }) => getOnlyRow(await db.select().from(users).where(eq(users.id, userId))),
});

export const accountRoutes = [getProfile];
