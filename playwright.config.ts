import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome", {
    encoding: "utf8",
  }).trim();

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: "75%",
  reporter: "list",
  forbidOnly: true,
  use: {
    actionTimeout: 30_000,
    timezoneId: "Asia/Jakarta",
    launchOptions: { executablePath, args: ["--disable-quic", "--disable-background-networking"] },
  },
  projects: [
    { name: "console", testDir: "tests/browser/console", use: { viewport: { width: 1360, height: 900 } } },
    { name: "screenshots", testDir: "tests/browser/screenshots", fullyParallel: true },
  ],
});
