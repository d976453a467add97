import { pino } from "pino";
import pretty from "pino-pretty";
import { systemClock } from "../src/dependencies";
import { startServer, stopOnSignal } from "../src/server";
import { runEntryPoint } from "../src/startup";
import { LOCAL_ORIGINS, loadDevConfig } from "./config";
import { loadSampleData } from "./sampleData";
import { terminalMailer } from "./terminalMailer";

await runEntryPoint(async () => {
  const config = loadDevConfig(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    mailer: terminalMailer,
    logger: pino({ level: config.LOG_LEVEL }, pretty()),
    allowedOrigins: LOCAL_ORIGINS,
  });
  stopOnSignal(server);
  await loadSampleData(server.dependencies);
  console.log(`API:           http://localhost:${server.port}`);
  console.log(`Staff console: http://localhost:${server.port}/console`);
  console.log("App preview:   http://localhost:8081");
  console.log("Test logins:   dev/README.md");
});
