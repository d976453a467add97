import { randomBytes } from "node:crypto";
import { loadDatabaseUrl } from "../config";
import { connectDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { disableStaffAccount, saveStaffAccount } from "../features/staff/service";
import { emailSchema } from "../http/schemas";
import { runEntryPoint, StartupError } from "../startup";

const USAGE = 'Usage: npm run staff -- create <email> "<name>" | disable <email>';

async function runCommand(db: Database, [command, emailArgument, name]: string[]): Promise<string> {
  const context = { db, now: new Date() };
  const email = emailSchema.safeParse(emailArgument).data;
  if (email && command === "create" && name?.trim()) {
    const password = randomBytes(12).toString("base64url");
    await saveStaffAccount(context, { email, name: name.trim(), password });
    return `Saved ${email}. Password, shown once: ${password}`;
  }
  if (email && command === "disable") {
    if (!(await disableStaffAccount(context, email))) throw new StartupError(`No staff account: email=${email}`);
    return `Disabled ${email} and ended its sessions.`;
  }
  throw new StartupError(USAGE);
}

await runEntryPoint(async () => {
  const { pool, db } = await connectDatabase(loadDatabaseUrl(process.env));
  await migrateDatabase(pool);
  console.log(await runCommand(db, process.argv.slice(2)));
  await pool.end();
});
