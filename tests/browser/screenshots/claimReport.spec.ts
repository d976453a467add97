import type { Page } from "@playwright/test";
import { drawCloseUp, drawWholeCar } from "../../../server/dev/sampleData/claimDrawings";
import { choosePhoto } from "../support/photoChooser";
import { test } from "../support/screenshotTest";

const HOUR_MS = 3_600_000;

const scrollTo = (page: Page, text: string) => page.getByText(text).last().scrollIntoViewIfNeeded();

test("Reporting a claim", async ({ app, page }) => {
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
  await scrollTo(page, "Type of incident");
  await app.capture("claim-step2-error");
  await scrollTo(page, "Their name");
  await app.capture("claim-step2-details");
  await app.fill("Description", "A motorcycle hit the rear bumper while I waited at the red light.");
  await app.press("Continue");
  await choosePhoto(page, "Take photo: Whole car", drawWholeCar("silver", false));
  await page.getByLabel("Remove photo: Whole car").waitFor();
  await choosePhoto(page, "Take photo: Close-up", drawCloseUp("silver"));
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
  await page.getByRole("heading", { name: "We have your report" }).waitFor();
  await app.capture("claim-sent");
});

test("Reporting without coverage, slots or a policy", async ({ app, page, server }) => {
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
  await choosePhoto(page, "Choose from gallery", drawWholeCar("silver", true));
  await page.getByLabel(/^Remove photo/).waitFor();
  await page.context().setOffline(true);
  await app.press("Continue");
  await app.capture("claim-step4-offline");
  await app.press("Book later");
  await app.capture("claim-step5-warnings");
  await page.context().setOffline(false);
  await app.press("Submit claim");
  await page.getByRole("heading", { name: "We have your report" }).waitFor();
  await app.capture("claim-sent-unbooked");
  await app.press("Book survey");
  await app.press(/^10:00 WIB/);
  await app.capture("claim-survey-booking");
});

test("Rescheduling, and an expired policy", async ({ app, page, server }) => {
  const driver = await server.call("createPolicyholder", { endDate: "2025-12-31" });
  const slot = await server.call("createSurveySlot", { daysAhead: 4 });
  await server.call("createClaim", { userId: driver.id, policyId: driver.policy.id, surveySlotId: slot.id });
  await app.open(driver);
  await app.press(/10:00 WIB/);
  await app.press(/^Change the time/);
  await page.getByText("Day and time").waitFor();
  await app.capture("claim-survey-reschedule");
  await app.press(/^Choose a location/);
  await app.capture("claim-survey-locations");

  await app.open(driver);
  await page.getByText("Toyota Avanza").waitFor();
  await app.press("Claim");
  await app.press("It just happened");
  await app.press("I'm safe, start the report");
  await app.press("Continue");
  await scrollTo(page, "Policy not active on incident date.");
  await app.capture("claim-step2-uncovered");
  await app.press("Close the report");
  await app.capture("claim-close-sheet");
});

test("The wizard while loading, after an error and after a refusal", async ({ app, page, server }) => {
  const driver = await server.call("createPolicyholder");
  async function startReport() {
    await app.open(driver);
    await app.press("Claim");
    await app.press("It just happened");
    await app.press("I'm safe, start the report");
  }

  await app.breakRequests("/policies", "hang");
  await startReport();
  await app.capture("claim-step1-loading");
  await app.breakRequests("/policies", "error");
  await startReport();
  await page.getByText("This didn't load").waitFor();
  await app.capture("claim-step1-error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await app.press("Retry");
  await app.press("Continue");
  await app.press("Collision");
  await app.fill("Description", "A gate scraped the rear door.");
  await app.press("Continue");
  await choosePhoto(page, "Take photo: Close-up", drawCloseUp("silver"));
  await page.getByLabel(/^Remove photo/).waitFor();
  await app.breakRequests("/survey-slots", "hang");
  await app.press("Continue");
  await app.capture("claim-step4-loading");
  await app.breakRequests("/survey-slots", "error");
  await app.press("Back");
  await app.press("Continue");
  await page.getByText("This didn't load").waitFor();
  await app.capture("claim-step4-error");

  await app.press("Book later");
  await page.context().setOffline(true);
  await app.press("Submit claim");
  await app.press("Back to Home");
  await server.requestAs(await server.call("createStaff"), "DELETE", `/staff/policies/${driver.policy.id}/link`);
  await page.context().setOffline(false);
  await page.getByRole("alert").waitFor();
  await app.capture("home-refused-claim");
  await app.press(/^Your report needs/);
  await page.getByRole("alert").waitFor({ state: "detached" });
  await app.capture("claim-refused");
});

test("A survey that is too close to move", async ({ app, page, server }) => {
  const slot = await server.call("createSurveySlot", { daysAhead: 4 });
  const { driver } = await server.call("createClaimScenario", { surveySlotId: slot.id });
  await app.open(driver);
  await app.press(/^Your survey is booked/);
  await app.press(/^Change the time/);
  await app.press(/^\d\d:\d\d WIB/);
  await server.call("setTime", new Date(Date.parse(slot.start) - HOUR_MS));
  await app.press(/^Book /);
  await page.getByText("This survey can't be changed here").waitFor();
  await page.getByRole("alert").waitFor({ state: "detached" });
  await app.capture("claim-survey-locked");
  await app.press("Back");
  await page.getByText("Need another time?").waitFor();
  await app.capture("claim-survey-too-close");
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
