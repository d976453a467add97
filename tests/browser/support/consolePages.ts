import type { Page } from "@playwright/test";
import { formatISO, nextWednesday } from "date-fns";

const slotDate = formatISO(nextWednesday(new Date()), { representation: "date" });

/** Each console page, at a path where the sample data has rows, and the API path of its table. */
export const CONSOLE_PAGES = [
  { name: "claims", path: "/claims", apiPath: "/staff/claims" },
  { name: "roadside", path: "/roadside", apiPath: "/staff/roadside-requests" },
  { name: "quotes", path: "/quotes", apiPath: "/staff/quotes" },
  { name: "survey-slots", path: `/survey-slots?date=${slotDate}`, apiPath: "/staff/survey-slots" },
  { name: "policies", path: "/policies", apiPath: "/staff/policies" },
  { name: "locations", path: "/locations", apiPath: "/staff/locations" },
  { name: "content", path: "/content", apiPath: "/staff/content" },
  { name: "feedback", path: "/feedback", apiPath: "/staff/feedback" },
];

export const TABLET_VIEWPORT = { width: 820, height: 1100 };

export const getRowButtons = (page: Page) => page.locator("main .row-button");

export async function waitForDrawer(page: Page) {
  await page.getByRole("dialog").waitFor();
  await page.getByRole("dialog").getByRole("status", { name: "Loading" }).waitFor({ state: "hidden" });
}

export async function openFirstDrawer(page: Page) {
  await getRowButtons(page).first().click();
  await waitForDrawer(page);
}
