import { loadDatabaseUrl } from "../src/config";
import { connectDatabase } from "../src/db/database";
import { runEntryPoint } from "../src/startup";

// Runs before the dev servers and the tests, so that a bad DATABASE_URL stops them with one line.
await runEntryPoint(async () => {
  const { pool } = await connectDatabase(loadDatabaseUrl(process.env));
  await pool.end();
});
