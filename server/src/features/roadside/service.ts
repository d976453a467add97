import { and, eq } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { lockUser } from "../account/lock";
import { users } from "../account/tables";
import { attachPeriods } from "../policies/periods";
import { policies } from "../policies/tables";
import { vehicles } from "../vehicles/tables";
import type { RoadsideRequestInput } from "./schemas";
import { roadsideEvents, roadsideRequests, type RoadsideRequest } from "./tables";

type DriverContext = Pick<Context, "db" | "now"> & { userId: string };

const REPEAT_COMPARED_FIELDS = ["problem", "lat", "lng", "accuracyMeters", "note", "callbackPhone"] as const;

export async function getOwnRequest(db: Database, userId: string, id: string): Promise<RoadsideRequest> {
  const [request] = await db
    .select()
    .from(roadsideRequests)
    .where(and(eq(roadsideRequests.id, id), eq(roadsideRequests.userId, userId)));
  if (!request) throw createNotFoundError("Roadside request", id);
  return request;
}

/** Returns the request that an earlier call stored from the same user and input. */
async function findRepeatedRequest(
  { db, userId }: DriverContext,
  input: RoadsideRequestInput,
): Promise<RoadsideRequest | undefined> {
  const [request] = await db.select().from(roadsideRequests).where(eq(roadsideRequests.id, input.id));
  if (!request) return undefined;
  const isRepeat =
    request.userId === userId &&
    (request.vehicleId === null || request.vehicleId === input.vehicleId) &&
    REPEAT_COMPARED_FIELDS.every((field) => request[field] === input[field]);
  if (!isRepeat) throw createIdConflictError("Roadside request", input.id);
  return request;
}

/** Prefers the policy for `plate`. Any other active policy also gives access, and the console marks the mismatch. */
async function getActivePolicyId(context: DriverContext, plate: string): Promise<string> {
  const { db, userId } = context;
  const linkedPolicies = await db.select().from(policies).where(eq(policies.userId, userId));
  const activePolicies = (await attachPeriods(context, linkedPolicies)).filter(({ status }) => status === "active");
  const policy = activePolicies.find((activePolicy) => activePolicy.plate === plate) ?? activePolicies[0];
  if (!policy) throw new ApiError(422, "no_active_policy", `User has no linked active policy: userId=${userId}`);
  return policy.id;
}

/** Returns undefined if the ID is in use or the user has an open request. */
async function insertRequest(
  context: DriverContext,
  input: RoadsideRequestInput,
): Promise<RoadsideRequest | undefined> {
  const { db, now, userId } = context;
  await lockUser(db, userId);
  const [vehicle] = await db
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, input.vehicleId), eq(vehicles.userId, userId)));
  if (!vehicle) throw createNotFoundError("Vehicle", input.vehicleId);
  const user = getOnlyRow(await db.select({ name: users.name }).from(users).where(eq(users.id, userId)));

  const [request] = await db
    .insert(roadsideRequests)
    .values({
      ...input,
      userId,
      driverName: user.name,
      vehiclePlate: vehicle.plate,
      vehicleName: `${vehicle.make} ${vehicle.model}`,
      policyId: await getActivePolicyId(context, vehicle.plate),
      state: "pending",
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (request) await db.insert(roadsideEvents).values({ requestId: request.id, type: "request", at: now });
  return request;
}

export async function createRequest(context: DriverContext, input: RoadsideRequestInput): Promise<RoadsideRequest> {
  const request =
    (await findRepeatedRequest(context, input)) ??
    (await context.db.transaction((db) => insertRequest({ ...context, db }, input))) ??
    // A concurrent repeat can commit between the first lookup and the insert.
    (await findRepeatedRequest(context, input));
  if (!request) {
    throw new ApiError(409, "roadside_already_open", `User has an open roadside request: userId=${context.userId}`);
  }
  return request;
}

/** Cancelling a cancelled request changes nothing, so the app can repeat the call after a timeout. */
export async function cancelRequest({ db, now, userId }: DriverContext, id: string): Promise<RoadsideRequest> {
  await db.transaction(async (transaction) => {
    const [cancelledRequest] = await transaction
      .update(roadsideRequests)
      .set({ state: "cancelled", updatedAt: now })
      .where(
        and(eq(roadsideRequests.id, id), eq(roadsideRequests.userId, userId), eq(roadsideRequests.state, "pending")),
      )
      .returning({ id: roadsideRequests.id });
    if (cancelledRequest) await transaction.insert(roadsideEvents).values({ requestId: id, type: "cancel", at: now });
  });

  const request = await getOwnRequest(db, userId, id);
  if (request.state !== "cancelled") {
    throw new ApiError(409, "roadside_not_cancellable", `Roadside request is not pending: state=${request.state}`);
  }
  return request;
}
