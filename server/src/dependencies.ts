import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Config } from "./config";
import type { Database } from "./db/database";
import type { Mailer } from "./mail/mailer";

export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export interface Dependencies {
  config: Config;
  pool: Pool;
  db: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}
