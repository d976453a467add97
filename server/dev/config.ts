import { fileURLToPath } from "node:url";
import { loadConfig, type Config } from "../src/config";

/** The browser preview calls the API from another port. */
export const LOCAL_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export function loadDevConfig(environment: NodeJS.ProcessEnv): Config {
  return loadConfig({
    PUBLIC_URL: "http://localhost:4000",
    SECRET_KEY: "development-only-secret-key-0123456789",
    SMTP_URL: "smtp://localhost:2525",
    MAIL_FROM: "Kemudi <no-reply@kemudi.test>",
    PHOTO_DIRECTORY: fileURLToPath(new URL("../.photos", import.meta.url)),
    LOG_LEVEL: "warn",
    ...environment,
  });
}
