const { execSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");

const GENERATED_FILES = ["server/openapi.json", "client/lib/api/schema.d.ts", "server/console/src/api/schema.d.ts"];

function readGeneratedFiles() {
  const migrationFiles = readdirSync("server/migrations").filter((name) => name.endsWith(".sql"));
  const paths = [...GENERATED_FILES, ...migrationFiles.map((name) => `server/migrations/${name}`)];
  return new Map(paths.map((path) => [path, readFileSync(path, "utf8")]));
}

const previousFiles = readGeneratedFiles();
execSync("npm run api:generate && npm run --prefix server db:generate", { stdio: ["ignore", "ignore", "inherit"] });
const changedPaths = [...readGeneratedFiles()]
  .filter(([path, text]) => previousFiles.get(path) !== text)
  .map(([path]) => path);

if (changedPaths.length > 0) {
  console.error(`Generated files were out of date and are now rewritten: ${changedPaths.join(", ")}`);
  process.exitCode = 1;
}
