import type { Database } from "../../db/database";
import { auditEntries } from "./tables";

export async function recordAuditEntry(db: Database, entry: typeof auditEntries.$inferInsert): Promise<void> {
  await db.insert(auditEntries).values(entry);
}
