import path from "node:path";
import { test } from "../support/screenshotTest";

const IMAGE_PATH = path.join(__dirname, "../../../assets/icon.png");

test("a claim in repair", async ({ app, page }) => {
  await app.open();
  await app.press("More");
  await app.press(/^My claims/);
  await page.getByText("This claim is closed").waitFor();
  await app.capture("claims");
  await app.press(/This claim is closed/);
  await page.getByText(/^Terms and conditions/).waitFor();
  await app.capture("claim-closed");
  await app.press("Back");
  await app.press(/^CLM.*Your car is in repair/);
  await page.getByText("Bengkel Sinar Jaya").waitFor();
  await app.capture("claim-in-repair");
  await page.getByText("Car and policy").scrollIntoViewIfNeeded();
  await app.capture("claim-report");
  await app.press("Photo 1 of 2");
  await app.capture("claim-photo");
  await app.press("Close");
  await app.press(/^Messages/);
  await page.getByText(/^The bumper has arrived/).waitFor();
  await app.capture("claim-messages");
  await page.context().setOffline(true);
  await app.fill("Write a message", "Can I collect it on Saturday?");
  await app.press("Send");
  await page.getByText(/^Not sent/).waitFor();
  await app.capture("claim-messages-offline");
});

test("claims that need the driver", async ({ app, page }) => {
  const claimsByDriver = [
    { name: "citra", headline: /^Book your survey/, fileName: "claim-submitted" },
    { name: "fajar", headline: /^Your survey is booked/, fileName: "claim-survey-booked" },
    { name: "eka", headline: /^Your claim was rejected/, fileName: "claim-rejected" },
    { name: "dimas", headline: /^We need documents/, fileName: "claim-documents" },
  ];
  for (const { name, headline, fileName } of claimsByDriver) {
    await app.open(`${name}@kemudi.test`);
    await app.press(headline);
    await page.getByText("Your report").waitFor();
    await app.capture(fileName);
  }
  await app.press(/^Police report/);
  await app.capture("claim-document-sheet");
  const fileChooser = page.waitForEvent("filechooser");
  await app.press("Choose from gallery");
  await (await fileChooser).setFiles(IMAGE_PATH);
  await page.getByText("Send photo").waitFor();
  await app.capture("claim-document-preview");
  await app.press("Close");
  await app.capture("claim-document-discard");
  await app.press("Keep photo");
  await app.press("Send photo");
  await page.getByText("Photo sent").waitFor();
  await app.capture("claim-document-sent");
  await app.press("Messages");
  await page.getByText("No messages yet").waitFor();
  await app.capture("claim-messages-empty");
});

test("claims without content", async ({ app, page, server }) => {
  async function openClaimList() {
    await app.open(await server.call("createDriver"));
    await app.press("More");
    await app.press(/^My claims/);
  }

  await openClaimList();
  await page.getByText("No claims").waitFor();
  await app.capture("claims-empty");
  await app.breakRequests("/claims/", "hang");
  await app.open();
  await app.press(/^Your car is in repair/);
  await app.capture("claim-loading");
  await app.breakRequests("/claims", "hang");
  await openClaimList();
  await app.capture("claims-loading");
  await app.breakRequests("/claims", "error");
  await openClaimList();
  await page.getByText("This didn't load").waitFor();
  await app.capture("claims-error");
});

test("the claims queue", async ({ staffConsole, page }) => {
  await staffConsole.open("/claims");
  await page.getByText("Budi Santoso").waitFor();
  await staffConsole.capture("claims");
  await page.getByText("Budi Santoso").click();
  await page.getByRole("button", { name: "Approve", exact: true }).click();
  await staffConsole.capture("claims-approval");
  await page.getByRole("button", { name: /^Documents/ }).click();
  await staffConsole.capture("claims-documents");
  await page.getByRole("button", { name: /^Internal notes/ }).click();
  await staffConsole.capture("claims-notes");
  await page.keyboard.press("Escape");
  await page.getByText("Fajar Nugroho").click();
  await page.getByRole("button", { name: "Rebook survey" }).click();
  await staffConsole.capture("claims-rebooking");
  await page.keyboard.press("Escape");
  await page.getByText("Ayu Lestari").click();
  await page.getByRole("button", { name: /^Messages/ }).click();
  await staffConsole.capture("claims-messages");
  await staffConsole.open("/claims?search=nobody");
  await page.getByText("No claim matches").waitFor();
  await staffConsole.capture("claims-empty");
});
