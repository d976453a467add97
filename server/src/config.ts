import path from "node:path";
import { z } from "zod";
import { StartupError } from "./startup";

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: "must be a PostgreSQL address such as postgres://user:password@localhost:5432/kemudi",
});

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be the server's public address" }),
  SECRET_KEY: z.string({ error: "must be set" }).min(32, "must have at least 32 characters"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string({ error: "must be the sender address of e-mail" }).min(3),
  PHOTO_DIRECTORY: z.string({ error: "must be a directory path" }).min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CLAIM_NOTICE_DAYS: z.coerce.number().int().min(1).default(5),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Config = z.infer<typeof environmentSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
    throw new StartupError(`Invalid configuration: ${problems.join("; ")}.`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseEnvironment(environmentSchema, environment);
  return { ...config, PHOTO_DIRECTORY: path.resolve(config.PHOTO_DIRECTORY) };
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
