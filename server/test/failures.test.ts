import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import {
  buildClaimReport,
  createClaim,
  createPolicyholder,
  createStaff,
  createSurveySlot,
  getBookedCount,
  listExpenses,
  listStoredClaims,
} from "./fixtures";
import { createDeployment } from "./support/deployment";

const WRITE_COUNT = 16;
const SLOT_CAPACITY = 10;
const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };

/** Returns functions that each send one claim or one expense, and resolve with whether it was acknowledged. */
async function prepareWrites(deployment, driver, slot) {
  const createWrite = (id, path, body) => ({
    id,
    send: () =>
      deployment
        .requestAs(driver)
        .post(path)
        .send(body)
        .then(
          ({ ok }) => ok,
          () => false,
        ),
  });
  const writes = [];
  for (let index = 0; index < WRITE_COUNT; index++) {
    const report = await buildClaimReport(deployment, driver, { surveySlotId: slot.id });
    const fields = { vehicleId: driver.vehicle.id, category: "wash", date: "2020-01-10", amount: 50_000 };
    const change = { kind: "expense", id: randomUUID(), updatedAt: Date.now(), fields };
    writes.push(createWrite(report.id, "/claims", report), createWrite(change.id, "/sync", { changes: [change] }));
  }
  return writes;
}

async function listStoredIds(deployment, userId) {
  return [...(await listStoredClaims(deployment, userId)), ...(await listExpenses(deployment, userId))].map(
    ({ id }) => id,
  );
}

const FAULTS = {
  "the instance is killed": async (deployment, instance) => {
    await instance.stop("SIGKILL");
    await deployment.startInstance();
  },
  "the database connections are cut": (deployment) => deployment.cutDatabaseConnections(),
};

describe.each(Object.entries(FAULTS))("when %s during claim submissions and sync", (_name, causeFault) => {
  /** Sends all writes at once, and causes the fault as soon as the first is acknowledged. */
  async function interruptWrites() {
    const deployment = await createDeployment();
    const driver = await createPolicyholder(deployment);
    const slot = await createSurveySlot(deployment, { capacity: SLOT_CAPACITY });
    const writes = await prepareWrites(deployment, driver, slot);
    const instance = await deployment.startInstance();
    const outcomes = writes.map(({ send }) => send());
    await Promise.race(outcomes);
    await causeFault(deployment, instance);
    const acknowledgments = await Promise.all(outcomes);
    return {
      deployment,
      driver,
      slot,
      writes,
      acknowledgedIds: writes.filter((_write, index) => acknowledgments[index]).map(({ id }) => id),
    };
  }

  it("keeps every acknowledged write", async () => {
    const { deployment, driver, acknowledgedIds } = await interruptWrites();

    const storedIds = await vi.waitFor(() => listStoredIds(deployment, driver.id), WAIT_OPTIONS);

    expect(acknowledgedIds.length).toBeGreaterThan(0);
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it("stores each write and booking once after the phones resend", async () => {
    const { deployment, driver, slot, writes } = await interruptWrites();

    for (const { send } of writes) await vi.waitUntil(send, WAIT_OPTIONS);

    const bookedClaims = (await listStoredClaims(deployment, driver.id)).filter(
      ({ surveySlotId }) => surveySlotId === slot.id,
    );
    expect((await listStoredIds(deployment, driver.id)).sort()).toEqual(writes.map(({ id }) => id).sort());
    expect([bookedClaims.length, await getBookedCount(deployment, slot.id)]).toEqual([SLOT_CAPACITY, SLOT_CAPACITY]);
  });
});

it("resumes pushes after the database connections are cut", async () => {
  const deployment = await createDeployment();
  const driver = await createPolicyholder(deployment);
  const staff = await createStaff(deployment);
  const claim = await createClaim(deployment, { userId: driver.id });
  await deployment.startInstance();
  const socket = new WebSocket(`${deployment.url}/notifications/socket`).on("error", () => {});
  const receivedTargetIds = [];
  socket.on("message", (data) =>
    receivedTargetIds.push(...JSON.parse(data).notifications.map(({ targetId }) => targetId)),
  );
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken: driver.accessToken }));
  await once(socket, "message");

  await deployment.cutDatabaseConnections();
  const message = { id: randomUUID(), body: "Hello" };
  await vi.waitUntil(
    async () => (await deployment.requestAs(staff).post(`/staff/claims/${claim.id}/messages`).send(message)).ok,
    WAIT_OPTIONS,
  );

  await vi.waitFor(() => expect(receivedTargetIds).toEqual([claim.id]), WAIT_OPTIONS);
});

it("accepts a claim while SMTP is down, and sends its e-mail when SMTP returns", async () => {
  const deployment = await createDeployment();
  const driver = await createPolicyholder(deployment);
  await deployment.startInstance();

  const response = await deployment
    .requestAs(driver)
    .post("/claims")
    .send(await buildClaimReport(deployment, driver));
  await vi.waitUntil(
    async () =>
      (
        await deployment.pool.query(
          "select from graphile_worker.jobs where task_identifier = 'send_email' and last_error is not null",
        )
      ).rowCount,
    WAIT_OPTIONS,
  );
  const recipients = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, acknowledge) {
      recipients.push(envelope.rcptTo[0].address);
      stream.on("end", acknowledge).resume();
    },
  }).on("error", () => {});
  smtpServer.listen(deployment.smtpPort, "127.0.0.1");
  onTestFinished(() => smtpServer.close());

  expect(response.status).toBe(201);
  await vi.waitFor(() => expect(recipients).toEqual([driver.email]), WAIT_OPTIONS);
});

it("exits with code 0 on SIGTERM", async () => {
  const instance = await (await createDeployment()).startInstance();

  expect(await instance.stop("SIGTERM")).toBe(0);
});

it("starts in production on an empty database with no account", async () => {
  const deployment = await createDeployment("template0");

  await deployment.startInstance();

  expect((await deployment.pool.query("select id from users union select id from staff_accounts")).rows).toEqual([]);
});
