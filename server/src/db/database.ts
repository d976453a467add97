import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { StartupError } from "../startup";

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export async function connectDatabase(
  databaseUrl: string,
  { poolSize, logger }: { poolSize?: number; logger?: Logger } = {},
): Promise<{ pool: pg.Pool; db: Database }> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a dropped idle or checked-out connection ends the process.
  const logConnectionError = (error: Error): void =>
    logger?.warn({ reason: error.message }, "Database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  try {
    await pool.query("select 1");
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to DATABASE_URL (${host}${pathname}): ${message || code}.`);
  }
  return { pool, db: drizzle(pool, { casing: "snake_case" }) };
}

/** Builds a prepared query once per pool or transaction. For the most frequent queries. */
export function definePreparedQuery<Query>(buildQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}

/** Returns the row of a statement that always yields one, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected one row: rowCount=${rows.length}`);
  return row;
}
