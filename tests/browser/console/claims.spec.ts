import { completeStep } from "../support/claimConsole";
import { expect, listSeriousViolations, test } from "../support/consoleTest";

test("staff take a claim from submitted to closed", async ({ page, server, staff }) => {
  const { driver, claim } = await server.call("createClaimScenario");
  const slot = await server.call("createSurveySlot");
  await server.call("createInsurerLocation", { kind: "workshop", name: "Bengkel Sinar Jaya" });
  await page.goto("/console/claims");

  await page.getByRole("button", { name: claim.claimNumber }).press("Enter");
  await completeStep(page, "Book survey", async () => {
    await page.getByLabel("Date", { exact: true }).fill(slot.start.slice(0, 10));
    await page.getByLabel("Slot", { exact: true }).selectOption(slot.id);
  });
  await completeStep(page, "Mark surveyed");
  await completeStep(page, "Approve", () => page.getByLabel("Approved amount").fill("4.850.000"));
  await completeStep(page, "Start repair", () =>
    page.getByLabel("Workshop", { exact: true }).selectOption({ label: "Bengkel Sinar Jaya" }),
  );
  await completeStep(page, "Mark repair done");
  await completeStep(page, "Close claim");

  await expect(page.getByRole("listitem").filter({ hasText: "Closed" })).toContainText(staff.name);
  expect(await server.requestAs(driver, "GET", `/claims/${claim.id}`)).toMatchObject({
    status: "closed",
    approvedAmount: 4_850_000,
    workshop: { name: "Bengkel Sinar Jaya" },
  });
});

test("a colleague's change causes a conflict message and keeps the input", async ({ page, server, staff: _staff }) => {
  const { staff: colleague, claim } = await server.call("createClaimScenario", { status: "surveyed" });
  await page.goto(`/console/claims?claim=${claim.id}`);
  await page.getByRole("button", { name: "Reject", exact: true }).click();
  await page.getByLabel("Reason").fill("Not covered");
  const approval = { version: claim.version, status: "approved", approvedAmount: 1_000_000 };
  await server.requestAs(colleague, "POST", `/staff/claims/${claim.id}/transitions`, approval);

  await page.getByRole("button", { name: "Reject", exact: true }).click();

  await expect(page.getByRole("alert")).toContainText("Someone else changed this claim");
  await expect(page.getByText("Approved · Rp1,000,000")).toBeVisible();
  await expect(page.getByLabel("Reason")).toHaveValue("Not covered");
});

test("a document request goes to the driver and the photo comes back", async ({ page, server, staff }) => {
  const { driver, claim } = await server.call("createClaimScenario", { status: "surveyed" });
  await page.goto(`/console/claims?claim=${claim.id}`);
  await page.getByRole("button", { name: "Documents", exact: true }).click();

  await page.getByLabel("Police report").check();
  await page.getByRole("button", { name: "Send request" }).click();
  await page.getByText("Waiting for the driver").waitFor();
  const { documents } = await server.requestAs(driver, "GET", `/claims/${claim.id}`);
  const photoId = await server.call("createPhoto", driver.id);
  await server.requestAs(driver, "PUT", `/claims/${claim.id}/documents/${documents[0].id}`, { photoId });
  await page.getByRole("button", { name: "Accept" }).click();

  await expect(page.getByText(`Accepted by ${staff.name}`)).toBeVisible();
});

test("a driver's message is read and answered as typed", async ({ page, server, staff: _staff }) => {
  const body = `<script>alert("hi")</script> 'quoted'`;
  const { driver, claim } = await server.call("createClaimScenario");
  await server.call("createClaimMessage", { claimId: claim.id, userId: driver.id, body });
  await page.goto("/console/claims?view=unread");

  await page.getByRole("button", { name: claim.claimNumber }).click();
  await page.getByRole("button", { name: "Messages · 1 unread" }).click();
  await page.getByRole("button", { name: "Messages", exact: true }).waitFor();
  await page.getByLabel("Message to the driver").fill(body);
  await page.getByRole("button", { name: "Send message" }).click();

  await expect(page.getByRole("list", { name: "Messages" }).getByText(body)).toHaveCount(2);
  expect((await server.requestAs(driver, "GET", `/claims/${claim.id}/messages`)).items).toMatchObject([
    { body, isRead: false },
    { body, isRead: true },
  ]);
});

test("the queue filters by who acts next and shows marks", async ({ page, server, staff: _staff }) => {
  await server.call("createClaimScenario");
  const { claim } = await server.call("createClaimScenario", { status: "surveyed", hasInjuries: true });
  await page.goto("/console/claims");

  await page.getByRole("button", { name: "Our turn" }).click();

  await expect(page.locator("tbody tr")).toHaveText([new RegExp(`${claim.claimNumber}.*Injuries`)]);
});

test("the drawer has no serious accessibility violation", async ({ page, server, staff: _staff }) => {
  const { claim } = await server.call("createClaimScenario", { status: "surveyed", isLateNotice: true });
  await page.goto(`/console/claims?claim=${claim.id}`);

  await page.getByRole("button", { name: "Approve", exact: true }).click();

  expect(await listSeriousViolations(page)).toEqual([]);
});
