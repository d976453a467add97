import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** Runs a server in its own process and waits until it is ready. `stdout` takes its log. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
  stdout: "ignore" | number = "ignore",
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", stdout, "inherit"],
    env: {
      NODE_ENV: "production",
      PUBLIC_URL: url,
      SECRET_KEY: "secret-key-of-a-temporary-server-process",
      MAIL_FROM: "no-reply@kemudi.test",
      ...environment,
      PORT: port,
    },
  });
  const killChild = (): void => void child.kill("SIGKILL");
  process.once("exit", killChild);
  const exit = once(child, "exit").finally(() => process.off("exit", killChild));
  const isReady = (): Promise<boolean> =>
    fetch(`${url}/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (child.exitCode !== null) throw new Error(`Server process exited: exitCode=${child.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    pid: child.pid ?? 0,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
