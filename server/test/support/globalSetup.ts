import type { TestProject } from "vitest/node";
import { connectDatabase } from "../../src/db/database";
import { migrateDatabase } from "../../src/db/migrate";
import { createTemporaryDatabase } from "./database";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  const { pool } = await connectDatabase(template.url);
  await migrateDatabase(pool);
  await pool.end();
  project.provide("templateDatabaseName", template.name);
  return template.drop;
}
