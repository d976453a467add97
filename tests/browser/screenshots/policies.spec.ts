import { test } from "../support/screenshotTest";

test("Policies", async ({ app, page, server }) => {
  await app.open();
  await app.press("Policies");
  await app.press("Link a policy");
  await app.capture("policy-link");
  await app.fill("Policy number", "KMD-2027-0001");
  await app.press("Link policy");
  await page.getByText(/couldn't link/).waitFor();
  await app.capture("policy-link-refused");

  const { id: userId } = await server.call("signInDriver", "ayu@kemudi.test");
  await server.call("createPolicy", {
    userId,
    policyNumber: "KMD-2023-0118",
    plate: "B 2871 SRY",
    endDate: "2024-03-31",
    coverage: "total_loss_only",
  });
  await app.open();
  await app.press("Policies");
  await app.capture("policies");
  await app.press(/^KMD-2025-0412/);
  await app.capture("policy-card");
  await page.getByText("Other periods").scrollIntoViewIfNeeded();
  await app.capture("policy-card-end");
  await app.open();
  await app.press("Policies");
  await app.press(/^KMD-2023-0118/);
  await page.context().setOffline(true);
  await app.capture("policy-card-expired-offline");
});

test("Policies without content", async ({ app, server }) => {
  const driver = await server.call("createDriver");
  for (const [state, failure] of [["empty"], ["loading", "hang"], ["error", "error"]] as const) {
    if (failure) await app.breakRequests("/policies", failure);
    await app.open(driver);
    await app.press("Policies");
    await app.capture(`policies-${state}`);
  }
});

test("Policy registry", async ({ staffConsole, page }) => {
  await staffConsole.open("/policies");
  await staffConsole.capture("policies");
  await page.getByRole("button", { name: "KMD-2025-0412" }).click();
  await staffConsole.capture("policy");
  await staffConsole.open("/policies?action=add");
  await staffConsole.capture("policy-new");
  await staffConsole.open("/policies?action=import");
  const rows = [
    "Policy number;Holder;Plate;Start date;End date;Coverage;Sum insured;Own risk;Extensions",
    "KMD-2027-0104;Kartika Sari;AB 1620 KS;01/02/2027;31/01/2028;Comprehensive;210.000.000;300.000;Flood",
    "KMD-2025-0918;Joko Siregar;BK 1376 AAJ;01/01/2040;31/12/2040;Comprehensive;220.000.000;300.000;",
    "KMD-2027-0105;Made Wirawan;DK 1902 QA;01/02/2027;31/02/2028;TLO;95.000.000;0;",
  ];
  await page
    .getByLabel("CSV file")
    .setInputFiles({ name: "policies.csv", mimeType: "text/csv", buffer: Buffer.from(rows.join("\n")) });
  await page.getByText("Rejected rows").first().waitFor();
  await staffConsole.capture("policy-import");
  await staffConsole.open("/policies?search=nobody");
  await staffConsole.capture("policies-empty");
});
