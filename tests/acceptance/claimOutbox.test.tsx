import { screen, waitFor } from "@testing-library/react-native";
import { SESSION_KEY } from "@/lib/stores/session";
import {
  chooseSlot,
  CLAIM_NUMBER_PATTERN,
  createNearbySlot,
  fillReportUntilSurvey,
  NOT_SENT_TEXT,
  submitWithoutSlot,
  waitForEmptyOutbox,
} from "./support/claimWizard";
import type { FakePhone } from "./support/FakePhone";
import { createPhone, launchApp, pressControl, setTime, setUpServer, waitForCachedText } from "./support/harness";

const server = setUpServer();

const isUpload = (url: string, { method }: RequestInit) => method === "PUT" && url.includes("/photos/");
const isReport = (url: string, { method }: RequestInit) => method === "POST" && url.endsWith("/claims");

/** Caches the policy on one launch, then cold-starts in airplane mode. */
async function launchOffline(policyValues: object = {}) {
  const driver = await server.call("createPolicyholder", policyValues);
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await waitForCachedText(phone, driver.policy.policyNumber);
  phone.setOnline(false);
  await launchApp(phone);
  return { driver, phone };
}

/** Cuts the submission's request at `requestIndex`, and every later one, until `restore` is called. */
function cutConnection(phone: FakePhone, requestIndex: number, moment: string) {
  const connection = {
    requestCount: 0,
    isCut: false,
    restore: () => void (phone.interceptRequest = (_url, _init, send) => send()),
  };
  phone.interceptRequest = async (url, init, send) => {
    if (!isUpload(url, init) && !isReport(url, init)) return send();
    const index = connection.requestCount++;
    if (index < requestIndex) return send();
    if (index === requestIndex && moment === "after") await send();
    connection.isCut = true;
    throw new TypeError("Network request failed");
  };
  return connection;
}

it("offline claim: a report completed offline survives a restart and arrives once with all its photos", async () => {
  const { driver, phone } = await launchOffline();
  await fillReportUntilSurvey();
  await submitWithoutSlot();
  expect(screen.getAllByText(NOT_SENT_TEXT)[0]).toBeOnTheScreen();

  await launchApp(phone);
  await screen.findByText(NOT_SENT_TEXT);
  phone.setOnline(true);

  expect(await screen.findByText(/^Report sent as CLM-.* Book your survey next/)).toBeOnTheScreen();
  expect(await server.call("listStoredClaims", driver.id)).toMatchObject([{ status: "submitted", photoCount: 2 }]);
});

it.each([
  ["before", "the first photo", 0],
  ["after", "the first photo", 0],
  ["before", "the second photo", 1],
  ["after", "the second photo", 1],
  ["before", "the report", 2],
  ["after", "the report", 2],
])(
  "offline claim: a cut %s the server commits %s ends with one claim, one booking and every photo",
  async (moment, _request, requestIndex) => {
    const driver = await server.call("createPolicyholder");
    const phone = createPhone(server, driver);
    const slot = await createNearbySlot(server, phone);
    const connection = cutConnection(phone, requestIndex, moment);
    await launchApp(phone);
    await fillReportUntilSurvey();
    await chooseSlot();
    await pressControl("Submit claim");
    await waitFor(() => expect(connection.isCut).toBe(true));

    connection.restore();
    await launchApp(phone);
    await waitForEmptyOutbox(phone);

    expect(await server.call("listStoredClaims", driver.id)).toMatchObject([{ surveySlotId: slot.id, photoCount: 2 }]);
    expect(await server.call("getBookedCount", slot.id)).toBe(1);
  },
);

it("offline claim: a report survives a 401 and is sent after the next sign-in", async () => {
  const { driver, phone } = await launchOffline();
  await fillReportUntilSurvey();
  await submitWithoutSlot();
  await server.requestAs(driver, "DELETE", "/auth/session");
  phone.setOnline(true);
  await waitFor(() => expect(phone.secureStorage.entries.has(SESSION_KEY)).toBe(false));

  const { accessToken } = await server.call("signInDriver", driver.email);
  phone.secureStorage.entries.set(SESSION_KEY, JSON.stringify({ userId: driver.id, accessToken }));
  await launchApp(phone);

  expect(await screen.findAllByText(CLAIM_NUMBER_PATTERN)).not.toHaveLength(0);
  expect(await server.call("listStoredClaims", driver.id)).toMatchObject([{ photoCount: 2 }]);
});

it("offline claim: a date outside the saved period only warns, and the server's refusal reopens the draft", async () => {
  await setTime(server, "2027-01-03T10:00:00+07:00");
  const { phone } = await launchOffline({ endDate: "2026-12-31" });
  await fillReportUntilSurvey();
  await pressControl("Book later");
  expect(screen.getByText("This date may not be covered")).toBeOnTheScreen();
  await pressControl("Submit claim");

  phone.setOnline(true);

  expect(
    await screen.findByText("We couldn't accept this report. Policy not active on incident date."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 2 of 5")).toBeOnTheScreen();
});

it("offline claim: a report whose policy was unlinked meanwhile asks for a policy again", async () => {
  const { driver, phone } = await launchOffline();
  await fillReportUntilSurvey();
  await submitWithoutSlot();
  await server.requestAs(await server.call("createStaff"), "DELETE", `/staff/policies/${driver.policy.id}/link`);

  phone.setOnline(true);

  await screen.findByText("Link your policy first");
  expect(screen.queryByLabelText("Continue")).toBeNull();
});
