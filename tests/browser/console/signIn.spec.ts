import { expect, listSeriousViolations, test } from "../support/consoleTest";

test("staff sign in with their password", async ({ page, server }) => {
  const { email } = await server.call("createStaff", { password: "correct horse battery" });

  await page.goto("/console");
  await page.getByLabel("Work e-mail").fill(email);
  await page.getByLabel("Password").fill("correct horse battery");
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("navigation", { name: "Sections" })).toBeVisible();
});

test("a wrong password shows an error and keeps the address", async ({ page }) => {
  await page.goto("/console");
  await page.getByLabel("Work e-mail").fill("nobody@example.test");
  await page.getByLabel("Password").fill("wrong password");
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("alert")).toHaveText("The e-mail or password is wrong.");
  await expect(page.getByLabel("Work e-mail")).toHaveValue("nobody@example.test");
});

test("signing out returns to the sign-in page", async ({ page, staff }) => {
  await page.goto("/console");
  await expect(page.getByText(staff.name)).toBeVisible();

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the sign-in page has no serious accessibility violation in either scheme", async ({ page }) => {
  await page.goto("/console");
  await page.getByLabel("Password").waitFor();
  const lightViolations = await listSeriousViolations(page);
  await page.emulateMedia({ colorScheme: "dark" });

  expect([...lightViolations, ...(await listSeriousViolations(page))]).toEqual([]);
});
