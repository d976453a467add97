import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { MARKUP, openFromMore } from "./support/accountSteps";
import { describeIncident, startReportAtScene } from "./support/claimWizard";
import { createPhone, fillField, launchApp, pressControl, setUpServer } from "./support/harness";

const server = setUpServer();
const password = "correct horse battery";

describe("settings", () => {
  it("shows an edited name as typed", async () => {
    await openFromMore(server, await server.call("createDriver"), /^Settings/);
    await pressControl(/^Profile/);

    await fillField("Full name", MARKUP);
    await pressControl("Save");

    expect(await screen.findByLabelText(`Profile, ${MARKUP}`)).toBeOnTheScreen();
  });

  it("changes the password", async () => {
    await openFromMore(server, await server.call("createDriver", { password }), /^Settings/);
    await pressControl(/^Change password/);

    await fillField("Current password", password);
    await fillField("New password", "a newer passphrase");
    await pressControl("Save");

    expect(await screen.findByText(/^Password changed/)).toBeOnTheScreen();
  });

  it("saves a notification toggle", async () => {
    const driver = await server.call("createDriver");
    await openFromMore(server, driver, /^Settings/);

    fireEvent(await screen.findByLabelText("Quotes"), "valueChange", false);

    await waitFor(async () =>
      expect(await server.requestAs(driver, "GET", "/me")).toMatchObject({ isQuoteAlertEnabled: false }),
    );
  });

  it("restores a toggle that could not be saved", async () => {
    const phone = await openFromMore(server, await server.call("createDriver"), /^Settings/);
    phone.setOnline(false);

    fireEvent(await screen.findByLabelText("Quotes"), "valueChange", false);

    await screen.findByText(/^No connection/);
    // The native switches of iOS and Android name their value differently, so this reads the component's.
    await waitFor(() => expect(screen.UNSAFE_getAllByProps({ "aria-label": "Quotes" })[0].props.value).toBe(true));
  });

  it("saves a language that was chosen offline once the connection returns", async () => {
    const driver = await server.call("createDriver");
    const phone = await openFromMore(server, driver, /^Settings/);
    phone.setOnline(false);
    await pressControl("Indonesia");
    await screen.findByText("Ubah kata sandi");

    phone.setOnline(true);

    await waitFor(async () => expect(await server.requestAs(driver, "GET", "/me")).toMatchObject({ language: "id" }));
  });

  it("sends feedback to staff", async () => {
    await openFromMore(server, await server.call("createDriver"), /^Settings/);
    await pressControl(/^Send feedback/);

    await fillField("Subject", "Toll roads");
    await fillField("Message", MARKUP);
    await pressControl("Send");

    await screen.findByText("Thank you");
    expect((await server.requestAs(await server.call("createStaff"), "GET", "/staff/feedback")).items).toMatchObject([
      { subject: "Toll roads", text: MARKUP },
    ]);
  });
});

describe("the Reminders toggle", () => {
  async function turnOffReminders() {
    const driver = await server.call("createDriver");
    await server.call("createReminder", { userId: driver.id, dueDate: `${new Date().getFullYear() + 2}-01-15` });
    const phone = await openFromMore(server, driver, /^Settings/);
    await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(3));
    fireEvent(await screen.findByLabelText("Reminders"), "valueChange", false);
    return phone;
  }

  it("cancels the scheduled notifications", async () => {
    const phone = await turnOffReminders();

    await waitFor(() => expect(phone.notifications.scheduled).toEqual([]));
  });

  it("stays off after a restart, until the Reminders tab restores the notifications", async () => {
    const phone = await turnOffReminders();
    await launchApp(phone);
    await pressControl("Reminders");

    await pressControl("Turn on");

    await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(3));
  });
});

describe("sign-out", () => {
  it("returns to Sign in and revokes the token", async () => {
    const driver = await server.call("createDriver");
    await openFromMore(server, driver, /^Settings/);

    await pressControl("Sign out");
    await pressControl("Sign out");

    expect(await screen.findByText("Forgot password?")).toBeOnTheScreen();
    await waitFor(() => expect(server.requestAs(driver, "GET", "/me")).rejects.toThrow('"status":401'));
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
