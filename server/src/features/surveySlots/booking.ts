import { subHours } from "date-fns";
import { and, eq, lt, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { surveySlots } from "./tables";

const RESCHEDULE_CUTOFF_HOURS = 24;

/** The last instant at which the driver can move a survey that begins at `start`. */
export function getRescheduleDeadline(start: Date): Date {
  return subHours(start, RESCHEDULE_CUTOFF_HOURS);
}

/** Takes one seat in a single statement. Returns false if the slot is full, cancelled or unknown. */
export async function reserveSlot(db: Database, slotId: string): Promise<boolean> {
  const reserved = await db
    .update(surveySlots)
    .set({ booked: sql`${surveySlots.booked} + 1` })
    .where(
      and(eq(surveySlots.id, slotId), eq(surveySlots.isCancelled, false), lt(surveySlots.booked, surveySlots.capacity)),
    )
    .returning({ id: surveySlots.id });
  return reserved.length > 0;
}

/** Returns one seat. In the same transaction, the caller locks the claim first and clears its `surveySlotId`. */
export async function releaseSlot(db: Database, slotId: string): Promise<void> {
  await db
    .update(surveySlots)
    .set({ booked: sql`${surveySlots.booked} - 1` })
    .where(eq(surveySlots.id, slotId));
}
