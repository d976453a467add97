import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { Context } from "../../http/route";
import { users } from "../account/tables";
import { isOpenCondition, roadsideRequests } from "./tables";

/** Call this in the transaction that deletes the vehicle, after `lockUser`, which excludes a concurrent new request. */
export async function assertVehicleHasNoOpenRequest(db: Database, vehicleId: string): Promise<void> {
  if (await db.$count(roadsideRequests, and(eq(roadsideRequests.vehicleId, vehicleId), isOpenCondition))) {
    throw new ApiError(409, "vehicle_has_open_request", `Vehicle has an open roadside request: id=${vehicleId}`);
  }
}

/** Call this in the transaction that deletes the account. Its row lock excludes a new request and an assignment. */
export async function closeRequestsForAccountDeletion(
  { db, now }: Pick<Context, "db" | "now">,
  userId: string,
): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
  const isOwnRequest = eq(roadsideRequests.userId, userId);
  await db
    .update(roadsideRequests)
    .set({ state: "cancelled", updatedAt: now })
    .where(and(isOwnRequest, eq(roadsideRequests.state, "pending")));
  if (await db.$count(roadsideRequests, and(isOwnRequest, isOpenCondition))) {
    throw new ApiError(409, "roadside_in_progress", `A roadside unit is serving the user: userId=${userId}`);
  }
}
