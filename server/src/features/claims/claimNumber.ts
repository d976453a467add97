import { sql } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { getCalendarDate } from "../../domain/calendar";
import { claimNumberSequence } from "./tables";

/** Returns a number such as `CLM-2027-000042`. */
export async function generateClaimNumber(db: Database, now: Date): Promise<string> {
  const { rows } = await db.execute<{ serial: string }>(sql`select nextval(${claimNumberSequence.seqName}) as serial`);
  const year = getCalendarDate(now, "WIB").slice(0, 4);
  return `CLM-${year}-${getOnlyRow(rows).serial.padStart(6, "0")}`;
}
