import createClient, { type Client } from "openapi-fetch";
import type { Adapters } from "@/lib/adapters/types";
import { ApiError, parseProblem } from "./errors";
import type { paths } from "./schema";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Its methods reject with an `ApiError` unless the response is a success. */
export type ApiClient = Client<paths>;

export interface Credentials {
  accessToken: string;
  onUnauthenticated(): void;
}

export function getAuthorizationHeaders(credentials?: Credentials): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};
}

/** Runs one HTTP exchange and converts every failure to an `ApiError`. `restartTimeout` reports progress. */
export async function runRequest<Result extends { status: number; body: string }>(
  { timeoutMs, credentials }: { timeoutMs: number; credentials?: Credentials },
  exchange: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  // Hermes has no AbortSignal.timeout.
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimeout();
  const result = await exchange(controller.signal, restartTimeout)
    .catch(() => {
      throw new ApiError(0, controller.signal.aborted ? "timeout" : "network");
    })
    .finally(() => clearTimeout(timer));
  if (result.status === 401) credentials?.onUnauthenticated();
  if (result.status >= 300) throw parseProblem(result.status, result.body);
  return result;
}

export function createApiClient(adapters: Pick<Adapters, "settings" | "fetch">, credentials?: Credentials): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const init = {
      method: request.method,
      headers: { ...Object.fromEntries(request.headers.entries()), ...getAuthorizationHeaders(credentials) },
      body: (await request.text()) || undefined,
    };
    // The body is read inside the timeout, because a weak connection can stall after the headers.
    const { status, body } = await runRequest({ timeoutMs: REQUEST_TIMEOUT_MS, credentials }, async (signal) => {
      const response = await adapters.fetch(request.url, { ...init, signal });
      return { status: response.status, body: await response.text() };
    });
    return new Response(body || null, { status });
  }

  return createClient<paths>({ baseUrl: adapters.settings.apiUrl, fetch: sendRequest });
}

export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}
