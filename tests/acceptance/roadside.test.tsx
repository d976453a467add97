import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ASSISTANCE_PHONE } from "./support/FakePhone";
import {
  createPhone,
  fillField,
  launchApp,
  pressControl,
  resumeApp,
  setTime,
  setUpServer,
  waitForPushSubscription,
} from "./support/harness";

const server = setUpServer();
const ASSIGNMENT = { action: "assign", unitName: "Unit Selatan 04", etaMinutes: 25 };

async function listRequests(driver: { headers: Record<string, string> }) {
  return (await (await fetch(`${server.url}/roadside-requests`, { headers: driver.headers })).json()).items;
}

async function createPolicyholderPhone() {
  const driver = await server.call("createPolicyholder");
  return { driver, phone: createPhone(server, driver) };
}

async function launchWithPendingRequest() {
  const { driver, phone } = await createPolicyholderPhone();
  const request = await server.call("createRoadsideRequest", driver);
  await launchApp(phone);
  return { driver, phone, request };
}

async function fillRequest(phone: ReturnType<typeof createPhone>) {
  await launchApp(phone);
  await pressControl("Roadside");
  await pressControl("Flat tire");
  await screen.findByText(/GPS, within/);
}

describe("an open request", () => {
  it("acceptance check 9: a second request is refused", async () => {
    await launchWithPendingRequest();

    await pressControl("Roadside");

    expect(await screen.findByText("You already asked for help")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Send request")).toBeNull();
  });

  it("acceptance check 9: cancelling a pending request succeeds", async () => {
    const { driver } = await launchWithPendingRequest();
    await pressControl(/^Request sent/);

    await pressControl("Cancel request");
    await pressControl("Yes, cancel it");

    expect(await screen.findByText("Request cancelled")).toBeOnTheScreen();
    expect(await listRequests(driver)).toMatchObject([{ state: "cancelled" }]);
  });

  it("acceptance check 9: after staff assign it, cancelling is hidden", async () => {
    const { phone, request } = await launchWithPendingRequest();
    await pressControl(/^Request sent/);
    await screen.findByLabelText("Cancel request");
    await waitForPushSubscription(phone);

    await server.call("sendRoadsideCommand", request.id, ASSIGNMENT);

    expect(await screen.findByText("Unit Selatan 04")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Cancel request")).toBeNull();
  });

  it("counts the ETA down, and waits for an update after 10 minutes", async () => {
    const { driver, phone } = await createPolicyholderPhone();
    await server.call("sendRoadsideCommand", (await server.call("createRoadsideRequest", driver)).id, ASSIGNMENT);
    await launchApp(phone);
    await pressControl(/^Unit assigned/);
    await screen.findByText("25 min");

    await setTime(server, new Date(Date.now() + 11 * 60_000));
    resumeApp();

    expect(await screen.findByText("14 min")).toBeOnTheScreen();
    expect(screen.getByText("Waiting for update")).toBeOnTheScreen();
  });
});

describe("requesting help", () => {
  it("takes three taps, with the vehicle, position and callback number filled in", async () => {
    const { driver, phone } = await createPolicyholderPhone();
    await fillRequest(phone);

    await pressControl("Send request");

    expect(await screen.findByText("Finding a unit")).toBeOnTheScreen();
    expect(await listRequests(driver)).toMatchObject([
      { problem: "flat_tire", vehiclePlate: "B 1234 KMD", callbackPhone: driver.phone, ...phone.location.position },
    ]);
  });

  it("shows the note as typed", async () => {
    const note = `<script>alert("km 21")</script> & 'Bogor'`;
    await fillRequest((await createPolicyholderPhone()).phone);

    await fillField("Note for the unit", note);
    await pressControl("Send request");

    expect(await screen.findByText(note)).toBeOnTheScreen();
  });

  it("sends a poor fix only after the driver confirms it", async () => {
    const { driver, phone } = await createPolicyholderPhone();
    phone.location = { position: { lat: -6.26, lng: 106.81, accuracyMeters: 900 } };
    await fillRequest(phone);

    await pressControl("Send request");
    expect(await listRequests(driver)).toEqual([]);
    await pressControl("Yes, send request");

    expect(await screen.findByText("Finding a unit")).toBeOnTheScreen();
  });

  it("sends the pin that the driver moved", async () => {
    const { driver, phone } = await createPolicyholderPhone();
    await fillRequest(phone);

    fireEvent(screen.getByTestId("map"), "mapPress", { lat: -6.3, lng: 106.9 });
    await pressControl("Send request");

    await screen.findByText("Finding a unit");
    expect(await listRequests(driver)).toMatchObject([{ lat: -6.3, lng: 106.9, accuracyMeters: null }]);
  });

  it("shows a refused callback number under its field", async () => {
    await fillRequest((await createPolicyholderPhone()).phone);

    await fillField("Number we can call you on", "12");
    await pressControl("Send request");

    expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  });

  it("opens one request when the response is lost and the driver sends again", async () => {
    const { driver, phone } = await createPolicyholderPhone();
    await fillRequest(phone);
    phone.interceptRequest = (_url, _init, send) => send().then(() => Promise.reject(new TypeError("Connection lost")));
    await pressControl("Send request");
    await screen.findByText(/can't tell whether your request arrived/);
    phone.interceptRequest = (_url, { method }, send) =>
      method === "POST" ? send() : Promise.reject(new TypeError("Connection lost"));

    await pressControl("Send again");

    expect(await screen.findByText("Finding a unit")).toBeOnTheScreen();
    expect(await listRequests(driver)).toHaveLength(1);
  });

  it("offline, shows the coordinates and offers the call in place of Send", async () => {
    const { phone } = await createPolicyholderPhone();
    phone.setOnline(false);
    await launchApp(phone);

    await pressControl("Roadside");
    await screen.findByText("-6.26070, 106.81370");
    await pressControl("Call assistance");

    expect(screen.queryByLabelText("Send request")).toBeNull();
    await waitFor(() => expect(phone.openedUrls).toEqual([`tel:${ASSISTANCE_PHONE}`]));
  });

  it("explains that it needs an active policy", async () => {
    await launchApp(createPhone(server, await server.call("createDriver")));

    await pressControl("Roadside");

    expect(await screen.findByText("This needs an active policy")).toBeOnTheScreen();
  });
});

it("lists past requests", async () => {
  const { driver, phone } = await createPolicyholderPhone();
  await server.call("createRoadsideRequest", driver, { state: "done", problem: "battery" });
  await launchApp(phone);

  await pressControl(/^More/);
  await pressControl(/^Roadside assistance/);

  expect(await screen.findByLabelText(/^Battery.*Done$/)).toBeOnTheScreen();
});
