import type { Page } from "@playwright/test";
import { test } from "../support/screenshotTest";

async function choosePhotos(page: Page, pressControl: () => Promise<void>, files: object[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressControl()]);
  await fileChooser.setFiles(files);
}

const scrollTo = (page: Page, text: string) => page.getByText(text).last().scrollIntoViewIfNeeded();

test("Reporting a claim", async ({ app, page, server }) => {
  const photo = { name: "damage.jpg", mimeType: "image/jpeg", buffer: Buffer.from(await server.call("drawDamagePhoto"), "base64") };
  await app.open();
  await page.getByText("Toyota Avanza").waitFor();
  await app.press("Claim");
  await app.capture("claim-start");
  await app.press("It just happened");
  await app.capture("claim-scene");
  await app.press("I'm safe, start the report");
  await app.capture("claim-step1");
  await app.press("Continue");
  await app.press("Collision");
  await app.capture("claim-step2");
  await app.press("Someone was hurt");
  await app.press(/^Add the other party/);
  await app.fill("Their plate", "B 4821 TQA");
  await app.fill("Landmark", "Jl. Kemang Raya, by the bridge");
  await app.press("Continue");
  await scrollTo(page, "Their name");
  await app.capture("claim-step2-error");
  await app.fill("Description", "A motorcycle hit the rear bumper while I waited at the red light.");
  await app.press("Continue");
  await choosePhotos(page, () => app.press("Take photo: Whole car"), [photo]);
  await page.getByLabel("Remove photo: Whole car").waitFor();
  await choosePhotos(page, () => app.press("Take photo: Close-up"), [photo]);
  await page.getByRole("alert").waitFor({ state: "detached" });
  await app.capture("claim-step3");
  await app.press("Continue");
  await app.press(/^10:00 WIB/);
  await app.capture("claim-step4");
  await app.press("Continue");
  await app.capture("claim-step5");
  await page.context().setOffline(true);
  await app.press("Submit claim");
  await app.capture("claim-unsent");
  await app.press("Back to Home");
  await app.capture("home-unsent-claim");
  await app.press(/^Saved on this phone/);
  await page.context().setOffline(false);
  await page.getByText("We have your report").waitFor();
  await app.capture("claim-sent");
});

test("Reporting without coverage, slots or a policy", async ({ app, page, server }) => {
  const photo = { name: "damage.jpg", mimeType: "image/jpeg", buffer: Buffer.from(await server.call("drawDamagePhoto"), "base64") };
  await app.open(await server.call("createDriver"));
  await app.press("Claim");
  await app.press(/^It happened earlier/);
  await app.capture("claim-step1-empty");

  await app.open(await server.call("createPolicyholder", { coverage: "total_loss_only" }));
  await page.getByText("Toyota Avanza").waitFor();
  await app.press("Claim");
  await app.press("It just happened");
  await app.press("I'm safe, start the report");
  await app.press("Continue");
  await app.press("Flood");
  await app.fill("Description", "Water reached the seats overnight.");
  await app.press("Continue");
  await choosePhotos(page, () => app.press("Choose from gallery"), [photo]);
  await page.getByLabel(/^Remove photo/).waitFor();
  await page.context().setOffline(true);
  await app.press("Continue");
  await app.capture("claim-step4-offline");
  await app.press("Book later");
  await app.capture("claim-step5-warnings");
  await page.context().setOffline(false);
  await app.press("Submit claim");
  await page.getByText("We have your report").waitFor();
  await app.capture("claim-sent-unbooked");
  await app.press("Book survey");
  await app.press(/^10:00 WIB/);
  await app.capture("claim-survey-booking");
});

test("Survey slots in the console", async ({ staffConsole, page }) => {
  await staffConsole.open("/survey-slots");
  await page.getByRole("button", { name: "Next week" }).click();
  await page.getByRole("button", { name: /^Tue/ }).click();
  await staffConsole.capture("survey-slots");
  await page.getByRole("table").getByRole("button").first().click();
  await staffConsole.capture("survey-slots-drawer");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Create slots" }).click();
  await staffConsole.capture("survey-slots-create");
  await staffConsole.open("/survey-slots?date=2020-01-01");
  await staffConsole.capture("survey-slots-empty");
});
