import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const serverDirectory = path.join(__dirname, "../../server");

/** Starts the real server in a child process, on a temporary database. */
export async function startRemoteServer() {
  const child = fork("test/support/remoteServer.ts", { cwd: serverDirectory, execArgv: ["--import", "tsx"] });
  const url = await new Promise<string>((resolve, reject) => {
    child.once("message", (message: { url: string }) => resolve(message.url));
    child.once("exit", (exitCode) => reject(new Error(`Test server exited: exitCode=${exitCode}`)));
  });
  const pendingCalls = new Map();
  let nextCallId = 0;
  child.on("message", ({ id, result, error }: { id: number; result: unknown; error?: string }) => {
    const { resolve, reject } = pendingCalls.get(id);
    if (error) reject(new Error(error));
    else resolve(result);
  });

  /** Runs a fixture of server/test/fixtures, or a command of server/test/support/remoteServer.ts. Values travel as JSON. */
  function call(command: string, ...parameters: unknown[]): Promise<any> {
    const id = nextCallId++;
    child.send({ id, command, parameters });
    return new Promise((resolve, reject) => pendingCalls.set(id, { resolve, reject }));
  }

  /** Calls the HTTP API as `principal`, a driver or staff fixture, and returns the body of a successful response. */
  async function requestAs(
    principal: { headers: object },
    method: string,
    requestPath: string,
    body?: object,
  ): Promise<any> {
    const response = await fetch(url + requestPath, {
      method,
      headers: { ...principal.headers, "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Request failed: method=${method} path=${requestPath} body=${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async function stop() {
    child.disconnect();
    await once(child, "exit");
  }

  return { url, call, requestAs, stop };
}

export type RemoteServer = Awaited<ReturnType<typeof startRemoteServer>>;
