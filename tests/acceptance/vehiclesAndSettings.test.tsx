import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { startReportAtScene, describeIncident } from "./support/claimWizard";
import { createPhone, fillField, launchApp, pressControl, setUpServer } from "./support/harness";

const server = setUpServer();
const password = "correct horse battery";
const MARKUP = `<script>alert("it's")</script>`;

async function fetchJson(path: string, { headers }: { headers: Record<string, string> }) {
  return (await fetch(server.url + path, { headers })).json();
}

async function openFromMore(driver: { id: string; accessToken: string }, rowLabel: RegExp) {
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await screen.findByText("Ayu");
  await pressControl(/^More/);
  await pressControl(rowLabel);
  return phone;
}

describe("vehicles", () => {
  async function addVehicle(plate: string) {
    await pressControl("Add vehicle");
    await fillField("Number plate", plate);
    await pressControl("Honda");
    await fillField("Model", "hrv");
    await pressControl("HR-V");
    await fillField("Year", "2022");
    await fillField("Odometer", "48.210");
    await pressControl("Save");
  }

  it("adds a vehicle from suggestions, with its plate normalized", async () => {
    await openFromMore(await server.call("createDriver"), /^Vehicles/);

    await addVehicle("b1234abc");

    expect(await screen.findByLabelText("Edit Honda HR-V")).toBeOnTheScreen();
    expect(screen.getByText("B 1234 ABC")).toBeOnTheScreen();
    expect(screen.getByText("48,210 km")).toBeOnTheScreen();
  });

  it("explains a duplicate plate and keeps the input", async () => {
    await openFromMore(await server.call("createPolicyholder"), /^Vehicles/);

    await addVehicle("B-1234-KMD");

    expect(await screen.findByText("You already have a vehicle with this plate.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Model")).toHaveDisplayValue("HR-V");
  });

  it("shows an edited model as typed", async () => {
    await openFromMore(await server.call("createPolicyholder"), /^Vehicles/);
    await pressControl("Edit Toyota Avanza");

    await fillField("Model", MARKUP);
    await pressControl("Save");

    expect(await screen.findByText(`Toyota ${MARKUP}`)).toBeOnTheScreen();
  });

  it("saves the choice of the active vehicle", async () => {
    const driver = await server.call("createPolicyholder");
    await server.call("createVehicle", { userId: driver.id });
    await openFromMore(driver, /^Vehicles/);

    await pressControl("Make active");

    await waitFor(async () =>
      expect(await fetchJson("/vehicles", driver)).toMatchObject([{ isActive: false }, { isActive: true }]),
    );
  });

  it("offers to export a vehicle's expenses before deleting it", async () => {
    const driver = await server.call("createPolicyholder");
    await server.call("createExpense", { userId: driver.id, vehicleId: driver.vehicle.id });
    const phone = await openFromMore(driver, /^Vehicles/);
    await pressControl("Edit Toyota Avanza");
    await pressControl("Delete vehicle");

    await pressControl("Export the expense first");

    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  });

  it("deletes a vehicle after a confirmation", async () => {
    await openFromMore(await server.call("createPolicyholder"), /^Vehicles/);
    await pressControl("Edit Toyota Avanza");

    await pressControl("Delete vehicle");
    await pressControl("Delete");

    expect(await screen.findByText("No vehicles yet")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  it("shows an edited name as typed", async () => {
    await openFromMore(await server.call("createDriver"), /^Settings/);
    await pressControl(/^Profile/);

    await fillField("Full name", MARKUP);
    await pressControl("Save");

    expect(await screen.findByLabelText(`Profile, ${MARKUP}`)).toBeOnTheScreen();
  });

  it("changes the password", async () => {
    await openFromMore(await server.call("createDriver", { password }), /^Settings/);
    await pressControl(/^Change password/);

    await fillField("Current password", password);
    await fillField("New password", "a newer passphrase");
    await pressControl("Save");

    expect(await screen.findByText(/^Password changed/)).toBeOnTheScreen();
  });

  it("saves a notification toggle", async () => {
    const driver = await server.call("createDriver");
    await openFromMore(driver, /^Settings/);

    fireEvent(await screen.findByLabelText("Quotes"), "valueChange", false);

    await waitFor(async () => expect(await fetchJson("/me", driver)).toMatchObject({ isQuoteAlertEnabled: false }));
  });

  it("restores a toggle that could not be saved", async () => {
    const phone = await openFromMore(await server.call("createDriver"), /^Settings/);
    phone.setOnline(false);

    fireEvent(await screen.findByLabelText("Quotes"), "valueChange", false);

    await screen.findByText(/^No connection/);
    // The native switches of iOS and Android name their value differently, so this reads the component's.
    await waitFor(() => expect(screen.UNSAFE_getAllByProps({ "aria-label": "Quotes" })[0].props.value).toBe(true));
  });

  it("saves a language that was chosen offline once the connection returns", async () => {
    const driver = await server.call("createDriver");
    const phone = await openFromMore(driver, /^Settings/);
    phone.setOnline(false);
    await pressControl("Indonesia");
    await screen.findByText("Ubah kata sandi");

    phone.setOnline(true);

    await waitFor(async () => expect(await fetchJson("/me", driver)).toMatchObject({ language: "id" }));
  });

  it("leads to the reminders, where their notices are chosen", async () => {
    await openFromMore(await server.call("createDriver"), /^Settings/);

    await pressControl(/^Reminders, Turned on or off/);

    expect(await screen.findByText("Never miss a renewal")).toBeOnTheScreen();
  });

  it("sends feedback to staff", async () => {
    await openFromMore(await server.call("createDriver"), /^Settings/);
    await pressControl(/^Send feedback/);

    await fillField("Subject", "Toll roads");
    await fillField("Message", MARKUP);
    await pressControl("Send");

    await screen.findByText("Thank you");
    expect((await fetchJson("/staff/feedback", await server.call("createStaff"))).items).toMatchObject([
      { subject: "Toll roads", text: MARKUP },
    ]);
  });
});

describe("sign-out", () => {
  it("returns to Sign in and revokes the token", async () => {
    const driver = await server.call("createDriver");
    await openFromMore(driver, /^Settings/);

    await pressControl("Sign out");
    await pressControl("Sign out");

    expect(await screen.findByText("Forgot password?")).toBeOnTheScreen();
    await waitFor(async () => expect(await fetchJson("/me", driver)).toMatchObject({ status: 401 }));
  });

  async function openSignOutSheet() {
    await pressControl(/^More/);
    await pressControl(/^Settings/);
    await pressControl("Sign out");
  }

  it("warns about an expense that has not synced", async () => {
    const phone = createPhone(server, await server.call("createPolicyholder"));
    await launchApp(phone);
    await screen.findByText("Toyota Avanza");
    phone.setOnline(false);
    await pressControl("Add fuel");
    await fillField("Amount", "150000");
    await pressControl("Save");

    await openSignOutSheet();

    expect(await screen.findByText("1 expense or reminder")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sign out anyway")).toBeOnTheScreen();
  });

  it("warns about a claim report that was not sent", async () => {
    const phone = createPhone(server, await server.call("createPolicyholder"));
    await launchApp(phone);
    await startReportAtScene();
    await describeIncident();
    await waitFor(() => expect([...phone.storage.entries.values()].join()).toContain("red light"));
    await launchApp(phone);

    await openSignOutSheet();

    expect(await screen.findByText("1 claim report")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  async function openConfirmation(driver: { id: string; accessToken: string }) {
    const phone = await openFromMore(driver, /^Settings/);
    await pressControl(/^Delete account/);
    await screen.findByText("Kept by the insurer");
    await pressControl("Continue");
    return phone;
  }

  async function confirmByCode(email: string) {
    await pressControl("Use an e-mailed code");
    await screen.findByLabelText("6-digit code");
    await fillField("6-digit code", await server.call("readEmailedCode", email));
    await pressControl("Delete my account");
  }

  it("takes the password, and leaves none of the account's data on the phone", async () => {
    const driver = await server.call("createDriver", { password });
    const phone = await openConfirmation(driver);

    await fillField("Password", password);
    await pressControl("Delete my account");

    await screen.findByText("Your account has been deleted.");
    await waitFor(() => expect([...phone.storage.entries.keys()].join()).not.toContain(driver.id));
  });

  it("takes an e-mailed code", async () => {
    const driver = await server.call("createDriver");
    await openConfirmation(driver);

    await confirmByCode(driver.email);

    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  });

  it("waits while a roadside unit is on its way", async () => {
    const driver = await server.call("createPolicyholder");
    await server.call("createRoadsideRequest", driver, { state: "en_route" });
    await openConfirmation(driver);

    await confirmByCode(driver.email);

    expect(await screen.findByText(/^A roadside unit is helping you/)).toBeOnTheScreen();
  });
});
