import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  addTwoPhotos,
  chooseSlot,
  CLAIM_NUMBER_PATTERN,
  createNearbySlot,
  describeIncident,
  fillReportUntilSurvey,
  startReportAtScene,
} from "./support/claimWizard";
import { confirmDate, createPhone, fillField, launchApp, pressControl, setTime, setUpServer } from "./support/harness";

const server = setUpServer();

async function launchAsPolicyholder(policyValues: object = {}) {
  const driver = await server.call("createPolicyholder", policyValues);
  const phone = createPhone(server, driver);
  await launchApp(phone);
  return { driver, phone };
}

it("acceptance check 6: a claim with 2 photos and a slot 3 days ahead is booked with priority", async () => {
  const { driver, phone } = await launchAsPolicyholder();
  const slot = await createNearbySlot(server, phone, { daysAhead: 3 });

  await fillReportUntilSurvey();
  await chooseSlot();
  await pressControl("Submit claim");

  expect(await screen.findByText(CLAIM_NUMBER_PATTERN)).toBeOnTheScreen();
  expect(screen.getByText("Priority")).toBeOnTheScreen();
  expect(await server.call("listStoredClaims", driver.id)).toMatchObject([
    { status: "survey_scheduled", photoCount: 2 },
  ]);
  expect(await server.call("getBookedCount", slot.id)).toBe(1);
});

it("acceptance check 7: a policy that ended before the incident date blocks the claim", async () => {
  await setTime(server, "2027-01-03T10:00:00+07:00");
  const { driver } = await launchAsPolicyholder({ endDate: "2026-12-31" });

  await startReportAtScene();
  await describeIncident();

  expect(screen.getAllByText("Policy not active on incident date.")[0]).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 2 of 5")).toBeOnTheScreen();
  expect(await server.call("listStoredClaims", driver.id)).toEqual([]);
});

it("accepts an earlier incident on the policy's last day", async () => {
  await setTime(server, "2027-01-02T10:00:00+07:00");
  await launchAsPolicyholder({ endDate: "2026-12-31" });
  await pressControl("Claim");
  await pressControl(/^It happened earlier/);
  await pressControl(/^B 1234 KMD, KMD-/);
  await pressControl("Continue");

  await pressControl(/^Date:/);
  await confirmDate("2026-12-31");
  await pressControl(/^Time \(WIB\):/);
  await act(async () =>
    screen.UNSAFE_getByProps({ use24HourClock: true, visible: true }).props.onConfirm({ hours: 23, minutes: 30 }),
  );
  await pressControl("Use my location");
  await describeIncident();

  expect(screen.getByLabelText("Step 3 of 5")).toBeOnTheScreen();
});

it("dials each emergency number with one tap", async () => {
  const { phone } = await launchAsPolicyholder();
  await pressControl("Claim");
  await pressControl("It just happened");

  for (const service of ["Emergency", "Police", "Ambulance", "Toll roads"])
    await pressControl(new RegExp(`^Call ${service}`));

  expect(phone.openedUrls).toEqual(["tel:112", "tel:110", "tel:119", "tel:14080"]);
});

it("explains the policy's limits before Submit, without blocking it", async () => {
  await launchAsPolicyholder({ coverage: "total_loss_only", deductible: 500_000 });

  await fillReportUntilSurvey("Flood");
  await pressControl("Book later");

  for (const note of ["Own risk Rp500,000", "No flood extension", "Total loss only"])
    expect(screen.getByText(note)).toBeOnTheScreen();
  expect(screen.getByLabelText("Submit claim")).toBeEnabled();
});

it("shows markup and quotes in the description as typed", async () => {
  const description = `<script>alert("x")</script> O'Neil's {{count}}`;
  await launchAsPolicyholder();

  await fillReportUntilSurvey("Collision", description);
  await pressControl("Book later");

  expect(screen.getByText(description)).toBeOnTheScreen();
});

it("asks the driver to book when the chosen slot fills before Submit", async () => {
  const { phone } = await launchAsPolicyholder();
  const slot = await createNearbySlot(server, phone, { capacity: 1 });
  await fillReportUntilSurvey();
  await chooseSlot();
  await server.call("createClaim", { userId: (await server.call("createDriver")).id, surveySlotId: slot.id });
  const otherSlot = await server.call("createSurveySlot", { locationId: slot.locationId, daysAhead: 5 });

  await pressControl("Submit claim");
  await screen.findByText(/no longer free/);
  await pressControl("Book survey");
  await pressControl(/^10:00 WIB/);
  await pressControl(/^Book .*10:00 WIB/);

  expect(await screen.findByText(/^Survey booked for/)).toBeOnTheScreen();
  expect(await server.call("getBookedCount", otherSlot.id)).toBe(1);
});

it("returns to the review after a change made from it", async () => {
  await launchAsPolicyholder();
  await fillReportUntilSurvey();
  await pressControl("Book later");

  await pressControl(/^Collision/);
  await describeIncident("Flood");

  expect(screen.getByLabelText("Step 5 of 5")).toBeOnTheScreen();
});

it("moves a booked survey to another time", async () => {
  const driver = await server.call("createPolicyholder");
  const oldSlot = await server.call("createSurveySlot", { daysAhead: 4, capacity: 1 });
  const newSlot = await server.call("createSurveySlot", { daysAhead: 6, locationId: oldSlot.locationId });
  await server.call("createClaim", { userId: driver.id, surveySlotId: oldSlot.id });
  await launchApp(createPhone(server, driver));
  await pressControl(/10:00 WIB/);

  await pressControl(/^Change the time/);
  await pressControl(/^10:00 WIB/);
  await pressControl(/^Book .*10:00 WIB/);

  await screen.findByText(/^Survey booked for/);
  expect(await server.call("listStoredClaims", driver.id)).toMatchObject([{ surveySlotId: newSlot.id }]);
});

describe("a draft", () => {
  it("continues at its step with its photos after a restart", async () => {
    const { phone } = await launchAsPolicyholder();
    await startReportAtScene();
    await describeIncident();
    await addTwoPhotos();

    await launchApp(phone);
    await pressControl(/^Finish your claim report/);

    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(2);
  });

  it("recovers a photo that was taken while the system had ended the app", async () => {
    const phone = createPhone(server, await server.call("createPolicyholder"));
    const pickImages = jest.fn(() => new Promise<string[]>(() => {}));
    await launchApp(phone, { photoPicker: { pickImages, getPendingImages: async () => [] } });
    await startReportAtScene();
    await describeIncident();
    // pressControl would wait for the camera, which never returns here.
    fireEvent.press(screen.getByLabelText("Take photo: Close-up"));
    await waitFor(() => expect(pickImages).toHaveBeenCalled());

    await launchApp(phone, {
      photoPicker: { pickImages, getPendingImages: async () => ["file:///cache/pending.jpg"] },
    });
    await pressControl(/^Finish your claim report/);

    expect(await screen.findByLabelText("Remove photo: Close-up")).toBeOnTheScreen();
  });

  it("selects a policy that is linked from its first step", async () => {
    const { policyNumber, plate } = await server.call("createPolicy", {});
    await launchApp(createPhone(server, await server.call("createDriver")));
    await pressControl("Claim");
    await pressControl(/^It happened earlier/);
    await pressControl("Link a policy");
    await fillField("Policy number", policyNumber);
    await fillField("Plate", plate);

    await pressControl("Link policy");
    await pressControl("Continue");

    expect(await screen.findByLabelText("Step 2 of 5")).toBeOnTheScreen();
  });

  it("shows the days left on Home and schedules one reminder", async () => {
    await setTime(server, "2027-01-01T10:00:00+07:00");
    const { phone } = await launchAsPolicyholder();
    await startReportAtScene();
    await setTime(server, "2027-01-03T10:00:00+07:00");

    await launchApp(phone);

    expect(await screen.findByText("3 days left to report")).toBeOnTheScreen();
    expect(phone.notifications.scheduled.filter(({ kind }) => kind === "claim_draft")).toMatchObject([
      { fireAt: new Date("2027-01-05T09:00:00+07:00") },
    ]);
  });

  it("is deleted with its photo files", async () => {
    const { phone } = await launchAsPolicyholder();
    await fillReportUntilSurvey();

    await pressControl("Close the report");
    await pressControl("Delete draft and photos");

    expect(screen.queryByText("Finish your claim report")).toBeNull();
    expect(phone.photoFileNames.size).toBe(0);
  });
});
