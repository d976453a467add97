import { createApiClient, REQUEST_TIMEOUT_MS } from "./client";
import { serializeCache } from "./queryClient";

function createClient(fetch, onUnauthenticated = jest.fn()) {
  return createApiClient(
    { settings: { apiUrl: "https://api.test" }, fetch },
    { accessToken: "secret", onUnauthenticated },
  );
}

afterEach(() => jest.useRealTimers());

it("sends the bearer token", async () => {
  const fetch = jest.fn(async () => Response.json([]));

  await createClient(fetch).GET("/vehicles");

  expect(fetch.mock.calls[0][1].headers.Authorization).toBe("Bearer secret");
});

it("times out after 15 s", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const fetch = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  const outcome = createClient(fetch)
    .GET("/vehicles")
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ status: 0, code: "timeout" });
});

it("reports a 401", async () => {
  const onUnauthenticated = jest.fn();
  const client = createClient(
    async () => Response.json({ code: "unauthenticated" }, { status: 401 }),
    onUnauthenticated,
  );

  await expect(client.GET("/vehicles")).rejects.toMatchObject({ status: 401 });
  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it("converts a proxy's error page to an ApiError", async () => {
  const client = createClient(async () => new Response("<html>Bad gateway</html>", { status: 502 }));

  await expect(client.GET("/vehicles")).rejects.toMatchObject({ status: 502, code: "internal_error" });
});

it("drops the oldest queries when the cache exceeds one storage entry", () => {
  const queries = [1, 2, 3].map((dataUpdatedAt) => ({
    queryKey: [dataUpdatedAt],
    state: { dataUpdatedAt, data: "x".repeat(250_000) },
  }));

  const saved = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(saved.clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual([3, 2]);
});
