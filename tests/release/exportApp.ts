import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");

export const RELEASE_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: "production",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  API_URL: "https://api.kemudi.test",
  ASSISTANCE_PHONE: "+62215550100",
};

export function runExpo(parameters: string[], environment = RELEASE_ENVIRONMENT) {
  return execFileSync("npx", ["expo", ...parameters], {
    cwd: ROOT_DIRECTORY,
    env: environment,
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Writes the production bundle and assets of `platform`, and returns their directory. */
export function exportApp(platform: "android" | "ios") {
  const outputDirectory = path.join(EXPORT_DIRECTORY, platform);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(["export", "--platform", platform, "--output-dir", outputDirectory, ...bytecodeOptions]);
  return outputDirectory;
}
