import { sql } from "drizzle-orm";
import type { Database } from "../db/database";
import type { Dependencies } from "../dependencies";

export interface Job<Payload> {
  name: string;
  /** A cron expression in UTC. A scheduled job takes no payload. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Call this with the business transaction, so that the job exists only if that commits. */
export async function enqueueJob<Payload>(db: Database, job: Job<Payload>, payload: Payload): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload ?? {})}::json)`);
}
