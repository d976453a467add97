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

  // `with (force)` fails for a role that is not a superuser while autovacuum is connected.
  async function drop() {
    await executeAdminStatement(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
    );
    await executeAdminStatement(`drop database ${name}`);
  }

  return { name, url: url.href, drop };
}
