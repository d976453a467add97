import type { Page } from "@playwright/test";

/** Presses a control that opens the photo picker, and answers with a rendering of `svg`. */
export async function choosePhoto(page: Page, label: string, svg: string) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(svg);
  const buffer = await drawingPage.locator("svg").screenshot();
  await drawingPage.close();
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), page.getByLabel(label).click()]);
  await fileChooser.setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}
