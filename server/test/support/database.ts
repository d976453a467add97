import { randomUUID } from "node:crypto";
import { loadDatabaseUrl } from "../../src/config";
import { connectDatabase } from "../../src/db/database";

async function executeAdminStatement(statement: string) {
  const { pool } = await connectDatabase(loadDatabaseUrl(process.env));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Creates a database on the server that DATABASE_URL names, empty or as a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = "template0") {
  const name = `kemudi_test_${randomUUID().replaceAll("-", "")}`;
  await executeAdminStatement(`create database ${name} template ${templateName}`);
  const url = new URL(loadDatabaseUrl(process.env));
  url.pathname = name;
  return { name, url: url.href, drop: () => executeAdminStatement(`drop database ${name} with (force)`) };
}
