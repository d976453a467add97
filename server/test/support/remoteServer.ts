import { eq } from "drizzle-orm";
import { loadSampleData } from "../../dev/sampleData";
import { users } from "../../src/features/account/tables";
import { issueAccessToken } from "../../src/features/auth/accessTokens";
import * as fixtures from "../fixtures";
import { startTemporaryServer } from "./temporaryServer";

// The entry point that the app's acceptance and browser tests fork. They call these commands and every fixture over IPC.
const server = await startTemporaryServer();

const commands: Record<string, (...parameters: never[]) => unknown> = {
  ...Object.fromEntries(Object.entries(fixtures).map(([name, fixture]) => [name, fixture.bind(null, server)])),
  setTime: server.clock.setTime,
  advanceTime: server.clock.advanceTime,
  resetTime: server.clock.resetTime,
  listEmails: () => server.sentEmails,
  loadSampleData: () => loadSampleData(server),
  async signInDriver(email: string) {
    const [user] = await server.db.select().from(users).where(eq(users.email, email));
    return { ...user, accessToken: await issueAccessToken(server.getContext(), user.id) };
  },
};

process.on("message", async ({ id, command, parameters }: { id: number; command: string; parameters: never[] }) => {
  try {
    process.send?.({ id, result: await commands[command](...parameters) });
  } catch (error) {
    process.send?.({ id, error: `Command failed: command=${command} cause=${(error as Error).cause ?? error}` });
  }
});
process.once("disconnect", () => void server.stop().finally(() => process.exit()));
process.send?.({ url: server.url });
