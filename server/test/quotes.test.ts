import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { notifications } from "../src/features/notifications/tables";
import { createDriver, createPolicyholder, createQuote, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staff = server.requestAs(await createStaff(server, { name: "Rina Hartono" }));

async function prepareRequest() {
  const driver = await createPolicyholder(server);
  const input = {
    id: randomUUID(),
    vehicleId: driver.vehicle.id,
    sumInsured: 150_000_000,
    coverage: "comprehensive",
    city: "Bandung",
    phone: "0812-3456-7890",
  };
  return { client: server.requestAs(driver), input };
}

async function prepareQuote(values: { premiumOffer?: number } = {}) {
  const driver = await createPolicyholder(server);
  const quote = await createQuote(server, { userId: driver.id, vehicleId: driver.vehicle.id, ...values });
  const client = server.requestAs(driver);
  return {
    client,
    quote,
    respond: (driverResponse: string) => client.put(`/quotes/${quote.id}/response`).send({ driverResponse }),
    transition: (body: object) =>
      staff.post(`/staff/quotes/${quote.id}/transitions`).send({ version: quote.version, ...body }),
  };
}

async function listAwaitingQuoteIds(): Promise<string[]> {
  const { body } = await staff.get("/staff/quotes").query({ limit: 100 });
  return body.items.map(({ id }: { id: string }) => id);
}

describe("estimate", () => {
  it.each([
    ["B 1234 ABC", 150_000_000, "comprehensive", 3_705_000, 4_080_000],
    ["B 1234 ABC", 150_000_000, "total_loss_only", 660_000, 795_000],
    ["B 1234 ABC", 125_000_000, "comprehensive", 4_075_000, 4_487_500],
    ["B 1234 ABC", 125_000_001, "comprehensive", 3_087_500, 3_400_000],
    ["BK 1 AA", 100_000_000, "comprehensive", 3_820_000, 4_200_000],
    ["DK 1 AA", 100_000_000, "comprehensive", 2_530_000, 2_780_000],
    ["AB 1 AA", 1_000_000_000, "comprehensive", 10_500_000, 11_600_000],
  ])("for %s at %i, %s, is %i to %i", async (plate, sumInsured, coverage, min, max) => {
    const client = server.requestAs(await createDriver(server));

    const response = await client.get("/premium-estimate").query({ plate, sumInsured });

    expect(response.body[coverage]).toEqual({ min, max });
  });
});

describe("request", () => {
  it("appears as sent in the driver's list", async () => {
    const { client, input } = await prepareRequest();

    await client.post("/quotes").send(input);

    expect((await client.get("/quotes")).body.items).toMatchObject([
      { id: input.id, state: "sent", phone: "+6281234567890", premiumOffer: null },
    ]);
  });

  it("gives one quote when it is sent several times in parallel", async () => {
    const { client, input } = await prepareRequest();

    const responses = await Promise.all([1, 2, 3].map(() => client.post("/quotes").send(input)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await client.get("/quotes")).body.items).toHaveLength(1);
  });

  it("refuses the same ID with another body", async () => {
    const { client, input } = await prepareRequest();
    await client.post("/quotes").send(input);

    expect((await client.post("/quotes").send({ ...input, city: "Bogor" })).status).toBe(409);
  });

  it("refuses another user's vehicle", async () => {
    const { input } = await prepareRequest();
    const otherClient = server.requestAs(await createDriver(server));

    expect((await otherClient.post("/quotes").send(input)).status).toBe(404);
  });

  it("outlives its vehicle", async () => {
    const { client, quote } = await prepareQuote();

    await client.delete(`/vehicles/${quote.vehicleId}`).expect(204);

    expect((await client.get(`/quotes/${quote.id}`)).body).toMatchObject({ plate: "B 1234 KMD", model: "Avanza" });
  });

  it("is hidden from another user", async () => {
    const { quote } = await prepareQuote();
    const otherClient = server.requestAs(await createDriver(server));

    expect((await otherClient.get(`/quotes/${quote.id}`)).status).toBe(404);
  });
});

describe("staff", () => {
  it("push an offer to the driver", async () => {
    const { quote, transition } = await prepareQuote();

    await transition({ state: "offered", premiumOffer: 3_900_000 });

    expect(await server.db.select().from(notifications).where(eq(notifications.targetId, quote.id))).toMatchObject([
      { userId: quote.userId, kind: "quote", isSilent: false, body: "Rp3,900,000 a year for your Toyota Avanza." },
    ]);
  });

  it("are named in the history", async () => {
    const { quote, transition } = await prepareQuote();

    await transition({ state: "in_review" });

    expect((await staff.get(`/staff/quotes/${quote.id}`)).body.events).toMatchObject([
      { type: "sent", staffName: null },
      { type: "in_review", staffName: "Rina Hartono" },
    ]);
  });

  it("get a conflict when the quote changed since they opened it", async () => {
    const { transition } = await prepareQuote();
    await transition({ state: "offered", premiumOffer: 3_900_000 });

    expect((await transition({ state: "offered", premiumOffer: 4_000_000 })).body.code).toBe("version_conflict");
  });

  it("cannot reopen a closed quote", async () => {
    const { transition } = await prepareQuote();
    await transition({ state: "closed" });

    expect((await transition({ state: "in_review", version: 2 })).body.code).toBe("invalid_transition");
  });

  it("cannot offer more than the sum insured", async () => {
    const { transition } = await prepareQuote();

    expect((await transition({ state: "offered", premiumOffer: 150_000_001 })).body.code).toBe("premium_too_large");
  });

  it("have no work on an unanswered offer", async () => {
    const { quote } = await prepareQuote({ premiumOffer: 3_900_000 });

    expect(await listAwaitingQuoteIds()).not.toContain(quote.id);
  });

  it("count the quotes that wait for them", async () => {
    await prepareQuote();

    expect((await staff.get("/staff/quote-count")).body.count).toBe((await listAwaitingQuoteIds()).length);
  });
});

describe("driver response", () => {
  it("returns the quote to the staff queue on contact_me", async () => {
    const { quote, respond } = await prepareQuote({ premiumOffer: 3_900_000 });

    await respond("contact_me");

    expect(await listAwaitingQuoteIds()).toContain(quote.id);
  });

  it("closes the quote on no_thanks", async () => {
    const { respond } = await prepareQuote({ premiumOffer: 3_900_000 });

    expect((await respond("no_thanks")).body).toMatchObject({ state: "closed", driverResponse: "no_thanks" });
  });

  it("can be repeated", async () => {
    const { respond } = await prepareQuote({ premiumOffer: 3_900_000 });
    await respond("no_thanks");

    expect((await respond("no_thanks")).status).toBe(200);
  });

  it("needs an offer", async () => {
    const { respond } = await prepareQuote();

    expect((await respond("contact_me")).body.code).toBe("quote_not_offered");
  });

  it("is refused from another user", async () => {
    const { quote } = await prepareQuote({ premiumOffer: 3_900_000 });
    const otherClient = server.requestAs(await createDriver(server));

    const response = await otherClient.put(`/quotes/${quote.id}/response`).send({ driverResponse: "no_thanks" });

    expect(response.status).toBe(404);
  });
});
