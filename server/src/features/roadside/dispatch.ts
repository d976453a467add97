import { and, eq, inArray } from "drizzle-orm";
import { ApiError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { users } from "../account/tables";
import { notifyUser } from "../notifications/service";
import { buildNotificationText } from "./notificationText";
import type { RoadsideCommand } from "./schemas";
import { ROADSIDE_STATES, roadsideEvents, roadsideRequests } from "./tables";
import { getCommandChanges, STAFF_ACTIONS_BY_STATE } from "./transitions";

/** `context.db` must be a transaction. */
export async function applyStaffCommand(
  context: Pick<Context, "db" | "now"> & { staffId: string },
  requestId: string,
  command: RoadsideCommand,
): Promise<void> {
  const { db, now, staffId } = context;
  const { action } = command;
  // Account deletion locks the user and then the request. The same order here prevents a deadlock.
  const [driver] = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(roadsideRequests, eq(roadsideRequests.userId, users.id))
    .where(eq(roadsideRequests.id, requestId))
    .for("no key update", { of: users });
  if (!driver) throw createNotFoundError("Roadside request", requestId);

  const changes = getCommandChanges(command, now);
  const sourceStates = ROADSIDE_STATES.filter((state) => STAFF_ACTIONS_BY_STATE[state].includes(action));
  const [request] = await db
    .update(roadsideRequests)
    .set({ ...changes, updatedAt: now })
    .where(and(eq(roadsideRequests.id, requestId), inArray(roadsideRequests.state, sourceStates)))
    .returning();
  if (!request) {
    throw new ApiError(409, "invalid_transition", `Roadside state does not allow action=${action}: id=${requestId}`);
  }

  const { unitName, etaMinutes, cancelReason: reason } = changes;
  await db.insert(roadsideEvents).values({ requestId, type: action, at: now, unitName, etaMinutes, reason, staffId });
  await notifyUser(context, {
    userId: driver.id,
    kind: "roadside",
    targetId: requestId,
    text: buildNotificationText(action, request),
  });
}
