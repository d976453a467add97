import { drawCloseUp, drawDocument, drawWholeCar } from "../../../server/dev/sampleData/claimDrawings";
import { completeStep } from "../support/claimConsole";
import { signInToConsole } from "../support/consoleTest";
import { choosePhoto } from "../support/photoChooser";
import { expect, test } from "../support/screenshotTest";

const EMAIL = "gita@example.test";

test("a new driver's claim goes from sign-up to closed", async ({ app, page, server, browser }) => {
  test.slow();
  const staffPage = await browser.newPage({ viewport: { width: 1360, height: 900 } });
  const expectOnPhone = (text: string | RegExp) =>
    expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();

  await test.step("the driver signs up with the e-mailed code", async () => {
    await app.open(null);
    await app.press("Create account");
    await app.fill("E-mail", EMAIL);
    await app.press("Send code");
    await expectOnPhone("Check your e-mail");
    await app.fill("6-digit code", await server.call("readEmailedCode", EMAIL));
    await app.fill("Full name", "Gita Permata");
    await app.fill("Phone number", "0812 3456 7890");
    await app.fill("Password", "correct horse battery");
    await app.press("Create account");
    await expectOnPhone("Add your car");
  });

  await test.step("the driver adds a car and links its policy", async () => {
    await app.press("Add vehicle");
    await app.fill("Number plate", "b1500new");
    await app.press("Toyota");
    await app.press("Avanza");
    await app.fill("Year", "2024");
    await app.fill("Odometer", "12500");
    await app.press("Save");
    await expectOnPhone("Toyota Avanza saved");
    await app.press("Policies");
    await app.press("Link a policy");
    await app.fill("Policy number", "KMD-2027-0001");
    await app.press("Link policy");
    await app.press(/^KMD-2027-0001, B 1500 NEW, Active/);
  });

  await test.step("the driver submits a claim with two photos and a slot", async () => {
    await app.press("Report a claim");
    await app.press("It just happened");
    await app.press("I'm safe, start the report");
    await app.press("Continue");
    await app.press("Collision");
    await app.fill("Description", "A motorcycle hit the rear door at a red light.");
    await expectOnPhone(/^GPS, within/);
    await app.press("Continue");
    await choosePhoto(page, "Take photo: Whole car", drawWholeCar("silver", false));
    await page.getByLabel("Remove photo: Whole car").waitFor();
    await choosePhoto(page, "Take photo: Close-up", drawCloseUp("silver"));
    await page.getByLabel("Remove photo: Close-up").waitFor();
    await app.press("Continue");
    await app.press(/^\d\d:\d\d WIB/);
    await app.press("Continue");
    await app.press("Submit claim");
    await expectOnPhone("We have your report");
    await app.press("View claim");
    await expectOnPhone("Your survey is booked");
    await app.capture("journey-1-booked");
  });

  await test.step("staff open the claim and record the survey", async () => {
    await signInToConsole(staffPage, server);
    await staffPage.goto(`${server.url}/console/claims`);
    await staffPage.getByText("Gita Permata").click();
    await completeStep(staffPage, "Mark surveyed");
    await expectOnPhone("We're reviewing your claim");
  });

  await test.step("a requested document goes to the console and is accepted", async () => {
    await staffPage.getByRole("button", { name: "Documents", exact: true }).click();
    await staffPage.getByLabel("Police report").check();
    await staffPage.getByRole("button", { name: "Send request" }).click();
    await expectOnPhone("We need documents");
    await app.press("Police report, Photo needed");
    await choosePhoto(page, "Take a photo", drawDocument());
    await app.press("Send photo");
    await expectOnPhone("We're checking your documents");
    await staffPage.getByRole("button", { name: "Accept" }).click();
    await expect(page.getByLabel("Police report, Accepted")).toBeVisible();
  });

  await test.step("a message is answered", async () => {
    await staffPage.getByRole("button", { name: "Messages", exact: true }).click();
    await staffPage.getByLabel("Message to the driver").fill("Is a workshop in South Jakarta convenient?");
    await staffPage.getByRole("button", { name: "Send message" }).click();
    await app.press("1 new message");
    await expectOnPhone("Is a workshop in South Jakarta convenient?");
    await app.fill("Write a message", "Yes, that is close to my office.");
    await app.press("Send");
    await expect(staffPage.getByText("Yes, that is close to my office.")).toBeVisible();
    await app.capture("journey-2-messages");
    await app.press("Back");
  });

  await test.step("the phone follows the claim through repair to closed", async () => {
    await staffPage.getByRole("button", { name: "Overview" }).click();
    await completeStep(staffPage, "Approve", () => staffPage.getByLabel("Approved amount").fill("4.850.000"));
    await expectOnPhone("Rp4,850,000");
    await app.capture("journey-3-approved");
    await completeStep(staffPage, "Start repair", () =>
      staffPage.getByLabel("Workshop", { exact: true }).selectOption({ label: "Bengkel Sinar Jaya" }),
    );
    await expectOnPhone("Bengkel Sinar Jaya");
    await completeStep(staffPage, "Mark repair done");
    await expectOnPhone("Your car is ready");
    await app.capture("journey-4-ready");
    await completeStep(staffPage, "Close claim");
    await expectOnPhone("This claim is closed");
  });

  await staffPage.close();
});
