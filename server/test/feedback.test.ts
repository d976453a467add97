import { beforeEach, describe, expect, it } from "vitest";
import { feedback } from "../src/features/feedback/tables";
import { createDriver, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const driver = await createDriver(server);
const staff = await createStaff(server);

beforeEach(async () => {
  await server.db.delete(feedback);
});

async function sendFeedback(subject: string, text = "Thank you.") {
  server.clock.advanceTime(1000);
  await server.requestAs(driver).post("/feedback").send({ subject, text }).expect(204);
}

async function listFeedback(query: object = {}) {
  return (await server.requestAs(staff).get("/staff/feedback").query(query)).body;
}

describe("feedback", () => {
  it("reaches staff as typed, with its sender", async () => {
    await sendFeedback(`<script>"it's"</script>`, "First line\nSecond line");

    expect((await listFeedback()).items).toMatchObject([
      {
        subject: `<script>"it's"</script>`,
        text: "First line\nSecond line",
        sender: { name: driver.name, email: driver.email, phone: driver.phone },
      },
    ]);
  });

  it("requires a subject and a text", async () => {
    const response = await server.requestAs(driver).post("/feedback").send({ subject: " ", text: "" });

    expect(response.body.errors).toMatchObject([
      { field: "subject", code: "required" },
      { field: "text", code: "required" },
    ]);
  });

  it("is listed newest first, in pages", async () => {
    for (const subject of ["First", "Second", "Third"]) await sendFeedback(subject);

    const firstPage = await listFeedback({ limit: 2 });
    const secondPage = await listFeedback({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ subject: "Third" }, { subject: "Second" }]);
    expect(secondPage).toMatchObject({ items: [{ subject: "First" }], nextCursor: null });
  });

  it("is searched by subject and text", async () => {
    await sendFeedback("Derek cepat");
    await sendFeedback("Survey");
    await sendFeedback("Thanks", "Mobil derek datang");

    expect((await listFeedback({ search: "DEREK" })).items).toMatchObject([
      { subject: "Thanks" },
      { subject: "Derek cepat" },
    ]);
  });
});
