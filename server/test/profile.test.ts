import { describe, expect, it } from "vitest";
import { createDriver } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

async function updateProfile(changes: object) {
  const driver = await createDriver(server, { phone: "+6281100000000" });
  return server.requestAs(driver).patch("/me").send(changes);
}

describe("profile", () => {
  it("changes only the given properties", async () => {
    const { body } = await updateProfile({ language: "id", isQuoteAlertEnabled: false });

    expect(body).toMatchObject({
      language: "id",
      isQuoteAlertEnabled: false,
      name: "Ayu Lestari",
      isClaimAlertEnabled: true,
    });
  });

  it.each(["0812-3456-7890", "+62 812 3456 7890"])("stores %s in E.164", async (phone) => {
    expect((await updateProfile({ phone })).body.phone).toBe("+6281234567890");
  });

  it("refuses an invalid phone number", async () => {
    expect((await updateProfile({ phone: "0812" })).body.errors).toMatchObject([
      { field: "phone", code: "invalid_phone" },
    ]);
  });

  it("does not change the e-mail address", async () => {
    const { body } = await updateProfile({ name: "Sari", email: "other@example.test" });

    expect(body.email).toMatch(/^driver-/);
  });

  it("refuses a request with no change", async () => {
    expect((await updateProfile({})).status).toBe(422);
  });
});
