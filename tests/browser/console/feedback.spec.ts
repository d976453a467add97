import { expect, signInToConsole, test } from "../support/consoleTest";

const subject = `<script>alert("it's")</script>`;

test.beforeEach(async ({ page, server, request }) => {
  const { headers } = await server.call("createDriver", { name: "Budi Santoso" });
  await request.post("/feedback", { headers, data: { subject, text: "Please add <b>toll</b> expenses." } });
  await request.post("/feedback", { headers, data: { subject: "Fast towing", text: "Thank you." } });
  await signInToConsole(page, server);
  await page.goto("/console/feedback");
});

test("staff find a driver's feedback and read it as typed", async ({ page }) => {
  await page.getByRole("searchbox").fill("toll");
  await expect(page.getByRole("row")).toHaveCount(2);

  await page.getByRole("button", { name: subject }).click();

  const drawer = page.getByRole("dialog", { name: subject });
  await expect(drawer).toContainText("Please add <b>toll</b> expenses.");
  await expect(drawer).toContainText("Budi Santoso");
});
