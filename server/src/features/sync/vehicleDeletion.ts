import { eq, inArray, sql } from "drizzle-orm";
import type { Context } from "../../http/route";
import { releasePhotos } from "../photos/service";
import { photos } from "../photos/tables";
import { expenses } from "./tables";
import { buildVersionReservation, reserveVersions } from "./versions";

/**
 * Replaces the vehicle's expenses and reminders with tombstones, and deletes their receipts.
 * Call this in the transaction that deletes the vehicle, before that locks or deletes the vehicle's row.
 */
export async function deleteVehicleRecords(
  context: Pick<Context, "db" | "now">,
  { userId, vehicleId }: { userId: string; vehicleId: string },
): Promise<void> {
  const { db } = context;
  // Waits for a running push, and keeps the next one out until the vehicle is gone.
  await reserveVersions(db, userId, 0);
  const receiptIds = db.select({ id: expenses.receiptPhotoId }).from(expenses).where(eq(expenses.vehicleId, vehicleId));
  await releasePhotos(context, sql`${eq(photos.userId, userId)} and ${inArray(photos.id, receiptIds)}`);

  // `updated_at` stays as it is, so a change that moves a record to another vehicle still wins.
  await db.execute(sql`
    with deleted_expenses as (
      delete from expenses where user_id = ${userId} and vehicle_id = ${vehicleId} returning 'expense' as kind, id, updated_at
    ), deleted_reminders as (
      delete from reminders where user_id = ${userId} and vehicle_id = ${vehicleId} returning 'reminder' as kind, id, updated_at
    ), deleted as (
      table deleted_expenses union all table deleted_reminders
    ), reserved as (
      ${buildVersionReservation(sql`select ${userId}::uuid, count(*) from deleted`)}
    )
    insert into tombstones (user_id, kind, id, updated_at, version)
    select user_id, kind, id, updated_at, version + 1 - row_number() over () from deleted, reserved`);
}
