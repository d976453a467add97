import { createMemoryStorage } from "../../../tests/support/memoryStorage";
import { createSocketPushGateway } from "./socketPushGateway";

function registerGateway() {
  const sockets = [];
  const receivedIds = [];
  const gateway = createSocketPushGateway({
    apiUrl: "https://api.test",
    storage: createMemoryStorage(),
    network: { subscribe: (listener) => (listener(true), () => {}) },
    createSocket: (url) => sockets[sockets.push({ url, send: jest.fn(), close: jest.fn() }) - 1],
  });
  gateway.onReceive(({ id }) => receivedIds.push(id));
  gateway.register("secret");
  const deliverBatch = (ids, cursor) =>
    sockets.at(-1).onmessage({ data: JSON.stringify({ notifications: ids.map((id) => ({ id })), cursor }) });
  return { gateway, sockets, receivedIds, deliverBatch };
}

beforeEach(() => jest.useFakeTimers());

it("keeps the token out of the URL", () => {
  expect(registerGateway().sockets[0].url).toBe("wss://api.test/notifications/socket");
});

it("reconnects with the last cursor", async () => {
  const { sockets, deliverBatch } = registerGateway();
  deliverBatch(["first"], "1.0");

  sockets[0].onclose({ code: 1006 });
  jest.runOnlyPendingTimers();
  await sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"secret","cursor":"1.0"}');
});

it("ignores a duplicate", () => {
  const { receivedIds, deliverBatch } = registerGateway();

  deliverBatch(["first"], "1.0");
  deliverBatch(["first", "second"], "2.0");

  expect(receivedIds).toEqual(["first", "second"]);
});

it("does not reconnect with a revoked token", () => {
  const { sockets } = registerGateway();

  sockets[0].onclose({ code: 4401 });
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it("does not reconnect after unregister", () => {
  const { gateway, sockets } = registerGateway();

  gateway.unregister();
  sockets[0].onclose({ code: 1000 });
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
