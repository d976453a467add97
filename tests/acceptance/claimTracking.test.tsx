import { act, screen, waitFor } from "@testing-library/react-native";
import { FakePushGateway } from "../../dev/FakePushGateway";
import {
  createPhone,
  fillField,
  launchApp,
  pressControl,
  setTime,
  setUpServer,
  waitForCachedText,
  waitForPushSubscription,
} from "./support/harness";

const server = setUpServer();
const HOUR_MS = 3_600_000;
const MARKUP = `<script>alert("hi")</script> 'quoted'`;

/** Launches the app for a driver who has one claim. `callConsole` calls a staff route of that claim. */
async function launchWithClaim(claimValues: object, adapterOverrides = {}) {
  const { driver, staff, claim } = await server.call("createClaimScenario", claimValues);
  const phone = createPhone(server, driver);
  await launchApp(phone, adapterOverrides);
  if (!("pushGateway" in adapterOverrides)) await waitForPushSubscription(phone);
  const callConsole = (method: string, path: string, body?: object) =>
    server.requestAs(staff, method, `/staff/claims/${claim.id}${path}`, body);
  const changeStatus = (body: object) => callConsole("POST", "/transitions", { version: claim.version, ...body });
  return { phone, staff, claim, callConsole, changeStatus };
}

describe("status", () => {
  it("acceptance check 8: a claim moved to in_repair is pushed, and its detail shows the step and workshop", async () => {
    const workshop = await server.call("createInsurerLocation", { kind: "workshop", name: "Bengkel Sinar Jaya" });
    const { phone, changeStatus } = await launchWithClaim({ status: "approved" });

    await changeStatus({ status: "in_repair", workshopId: workshop.id });
    await waitFor(() => expect(phone.notifications.shown).toMatchObject([{ body: "Your car is being repaired." }]));
    act(() => phone.notifications.openNotification(phone.notifications.shown[0]));

    expect(await screen.findByLabelText(/^In repair, current step/)).toBeOnTheScreen();
    expect(screen.getByText("Bengkel Sinar Jaya")).toBeOnTheScreen();
  });

  it("shows the amount and own risk on an open detail when a scripted push reports the approval", async () => {
    const pushGateway = new FakePushGateway();
    const { claim, changeStatus } = await launchWithClaim({ status: "surveyed" }, { pushGateway });
    await pressControl(/^We're reviewing your claim/);
    await screen.findByText("Our turn");

    await changeStatus({ status: "approved", approvedAmount: 4_850_000 });
    act(() => pushGateway.emitClaimStatus({ claimId: claim.id, title: "Claim", body: "Approved" }));

    expect(await screen.findByLabelText("Approved amount: Rp4,850,000")).toBeOnTheScreen();
    expect(screen.getByLabelText("Own risk, paid by you: Rp300,000")).toBeOnTheScreen();
  });

  it("shows a rejection's reason as typed and leads to the thread", async () => {
    const { changeStatus } = await launchWithClaim({ status: "surveyed" });

    await changeStatus({ status: "rejected", note: MARKUP });
    await pressControl(/^Your claim was rejected/);
    await screen.findByText(MARKUP);
    await pressControl("Message us about it");

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
  });

  it("adds the terms note once the repair is done", async () => {
    const { changeStatus } = await launchWithClaim({ status: "in_repair" });
    await pressControl(/^Your car is in repair/);
    await screen.findByText("With the workshop");
    expect(screen.queryByText(/covers only our partner workshops/)).toBeNull();

    await changeStatus({ status: "repair_done" });

    expect(await screen.findByText(/covers only our partner workshops/)).toBeOnTheScreen();
  });

  it("opens a saved claim from My claims after an offline restart", async () => {
    const { phone, claim } = await launchWithClaim({ status: "surveyed" });
    await pressControl(/^We're reviewing your claim/);
    await waitForCachedText(phone, claim.description);
    phone.setOnline(false);
    await launchApp(phone);

    await pressControl(/^More/);
    await pressControl(/^My claims/);
    await pressControl(new RegExp(`^${claim.claimNumber}`));

    expect(await screen.findByText(claim.description)).toBeOnTheScreen();
  });
});

describe("survey", () => {
  it("is moved from the detail", async () => {
    const slot = await server.call("createSurveySlot", { capacity: 1 });
    await server.call("createSurveySlot", { locationId: slot.locationId, daysAhead: 5 });
    await launchWithClaim({ surveySlotId: slot.id });
    await pressControl(/^Your survey is booked/);

    await pressControl(/^Change the time/);
    await pressControl(/^10:00 WIB/);
    await pressControl(/^Book .*10:00 WIB/);

    expect(await screen.findByLabelText(/^Survey moved, current step/)).toBeOnTheScreen();
  });

  it("leads to the thread once it is too close to move", async () => {
    const slot = await server.call("createSurveySlot");
    await setTime(server, new Date(Date.parse(slot.start) - 23 * HOUR_MS));
    await launchWithClaim({ surveySlotId: slot.id });

    await pressControl(/^Your survey is booked/);

    expect(await screen.findByText("Need another time?")).toBeOnTheScreen();
    expect(screen.queryByText("Change the time")).toBeNull();
  });
});

describe("documents", () => {
  async function requestLicense() {
    const scenario = await launchWithClaim({ status: "surveyed" });
    await scenario.callConsole("POST", "/documents", { kinds: ["driver_license"] });
    await pressControl(/^We need documents/);
    await pressControl("Driver's license (SIM), Photo needed");
    await pressControl("Take a photo");
    return scenario;
  }

  it("go from the console to the phone and back", async () => {
    const { callConsole } = await requestLicense();

    await pressControl("Send photo");
    await screen.findByText("Sent. We're checking it.");
    const [{ id, photoId }] = (await callConsole("GET", "")).documents;
    await callConsole("PUT", `/documents/${id}`, { status: "accepted", photoId });

    expect(await screen.findByLabelText("Driver's license (SIM), Accepted")).toBeOnTheScreen();
  });

  it("show why staff ask again", async () => {
    const { callConsole } = await requestLicense();
    await pressControl("Send photo");
    await screen.findByText("Photo sent");
    const [{ id, photoId }] = (await callConsole("GET", "")).documents;

    await callConsole("PUT", `/documents/${id}`, { status: "requested", photoId, retakeReason: "It is blurred" });

    expect(await screen.findByText("Please send it again: It is blurred")).toBeOnTheScreen();
  });

  it("keep an unsent photo when the driver closes the sheet and then declines to discard", async () => {
    await requestLicense();
    await screen.findByText("Send photo");
    await pressControl("Close");

    await pressControl("Keep photo");

    expect(screen.getByText("Send photo")).toBeOnTheScreen();
  });

  it("delete an unsent photo when the driver confirms the discard", async () => {
    const { phone } = await requestLicense();
    await screen.findByText("Send photo");
    await pressControl("Close");

    await pressControl("Discard");

    expect(phone.photoFileNames.size).toBe(0);
  });

  it("keep the photo through a failed upload, and delete it once sent", async () => {
    const { phone } = await requestLicense();
    phone.setOnline(false);
    await pressControl("Send photo");
    await screen.findByText(/^No connection/);
    phone.setOnline(true);

    await pressControl("Send photo");

    await screen.findByText("Photo sent");
    await waitFor(() => expect(phone.photoFileNames.size).toBe(0));
  });
});

describe("messages", () => {
  async function openThread() {
    const scenario = await launchWithClaim({});
    await pressControl(/^Book your survey/);
    await pressControl("Ask our claims team anything");
    await fillField("Write a message", "Any news?");
    return scenario;
  }

  it("go from the console to the phone and back, as typed", async () => {
    const { claim, staff, callConsole } = await launchWithClaim({});

    await server.call("createClaimMessage", { claimId: claim.id, staffId: staff.id, body: MARKUP });
    await pressControl(/^Book your survey.*1 new message/);
    await pressControl("1 new message");
    await screen.findByText(MARKUP);
    await fillField("Write a message", "Thank you");
    await pressControl("Send");

    await waitFor(async () =>
      expect((await callConsole("GET", "/messages")).items).toMatchObject([
        { body: "Thank you", isRead: false },
        { body: MARKUP, isRead: true },
      ]),
    );
  });

  it("can be retried after a failure", async () => {
    const { phone, callConsole } = await openThread();
    phone.setOnline(false);
    await pressControl("Send");
    await screen.findByText("Not sent. Tap to try again.");
    phone.setOnline(true);

    await pressControl(/^Not sent/);

    await waitFor(async () => expect((await callConsole("GET", "/messages")).items).toHaveLength(1));
  });

  it("appear once when the response is lost", async () => {
    const { phone } = await openThread();
    phone.interceptRequest = async (_url, { method }, send) => {
      const response = await send();
      if (method === "POST") throw new TypeError("Network request failed");
      return response;
    };

    await pressControl("Send");

    await waitFor(() => expect(screen.queryByText(/^Sending|^Not sent/)).toBeNull());
    expect(screen.getAllByText("Any news?")).toHaveLength(1);
  });
});
