import { readFile } from "node:fs/promises";
import path from "node:path";
import { loadDatabaseUrl } from "../config";
import { connectDatabase } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { importPlaces } from "../features/places/importer";
import { parseOsmExport } from "../features/places/osmExport";
import { runEntryPoint, StartupError } from "../startup";

const REPLACE_ALL_FLAG = "--replace-all";
const USAGE = `Usage: npm run places:import -- <file.geojson> [${REPLACE_ALL_FLAG}]`;

function readExportFile(filePath: string): Promise<Buffer> {
  // npm runs a script in the package's directory, and sets INIT_CWD to the caller's.
  return readFile(path.resolve(process.env.INIT_CWD ?? "", filePath)).catch((error: Error) => {
    throw new StartupError(`Cannot read the file: ${error.message}`);
  });
}

await runEntryPoint(async () => {
  const commandArguments = process.argv.slice(2);
  const [filePath, ...extraArguments] = commandArguments.filter((argument) => argument !== REPLACE_ALL_FLAG);
  if (!filePath || extraArguments.length > 0) throw new StartupError(USAGE);

  const { places, skippedFeatures } = parseOsmExport(await readExportFile(filePath));
  for (const { label, reason } of skippedFeatures) console.log(`Skipped ${label}: ${reason}`);
  if (places.length === 0)
    throw new StartupError("No feature has a name, a geometry and supported OpenStreetMap tags.");

  const { pool, db } = await connectDatabase(loadDatabaseUrl(process.env));
  await migrateDatabase(pool);
  const summary = await importPlaces(db, places, { isReplacingAll: commandArguments.includes(REPLACE_ALL_FLAG) });
  await pool.end();
  console.log(
    `Added ${summary.addedCount}, updated ${summary.updatedCount}, skipped ${skippedFeatures.length}. ` +
      `Seed places replaced: ${summary.replacedSeedCount}.`,
  );
});
