import { expect, type Page } from "@playwright/test";

/** Opens a step's form, fills it and submits it. The form's submit button has the step's name. */
export async function completeStep(page: Page, name: string, fillForm?: () => Promise<unknown>) {
  await page.getByRole("button", { name, exact: true }).click();
  await fillForm?.();
  await page.getByRole("button", { name, exact: true }).click();
  await expect(page.getByRole("button", { name: "Cancel" })).toBeHidden();
}
