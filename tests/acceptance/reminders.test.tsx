import { act, screen, waitFor } from "@testing-library/react-native";
import {
  confirmDate,
  createPhone,
  fillField,
  launchApp,
  pressControl,
  resumeApp,
  setTime,
  setUpServer,
} from "./support/harness";

const server = setUpServer();

beforeEach(() => setTime(server, "2031-03-10T08:00:00+07:00"));

/** Returns a policyholder's phone. Each element of `reminders` overrides a yearly vehicle tax reminder. */
async function createPhoneWithReminders(reminders: object[]) {
  const driver = await server.call("createPolicyholder");
  for (const values of reminders) await server.call("createReminder", { userId: driver.id, ...values });
  return { driver, phone: createPhone(server, driver) };
}

function waitForServerReminders(driver: { id: string }, expected: object[]) {
  return waitFor(async () => expect(await server.call("listReminders", driver.id)).toMatchObject(expected));
}

async function renewFromHome(values: object) {
  const { driver, phone } = await createPhoneWithReminders([{ title: "Renewal", ...values }]);
  await launchApp(phone);
  await pressControl(/^Renewal,/);
  await pressControl("Renewed");
  return driver;
}

it("acceptance check 4: a registration reminder notifies at 09:00, and Renewed adds 12 months", async () => {
  const { driver, phone } = await createPhoneWithReminders([]);
  await launchApp(phone);
  await pressControl("Reminders");
  await pressControl("Add reminder");
  await pressControl(/^Due date/);
  await confirmDate("2031-03-17");
  await pressControl("30 days before");
  await pressControl("1 day before");
  await pressControl("Save");
  await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(1));

  phone.notifications.fireDue(new Date("2031-03-10T08:59:59+07:00"));
  expect(phone.notifications.shown).toEqual([]);
  phone.notifications.fireDue(new Date("2031-03-10T09:00:00+07:00"));
  expect(phone.notifications.shown).toMatchObject([{ body: "Due in 7 days, on 17 Mar 2031" }]);

  act(() => phone.notifications.openNotification(phone.notifications.shown[0]));
  await screen.findByText("Due 17 Mar 2031");
  await pressControl("Renewed");

  expect(await screen.findByText("Due 17 Mar 2032")).toBeOnTheScreen();
  expect(phone.notifications.scheduled).toMatchObject([{ fireAt: new Date("2032-03-10T09:00:00+07:00") }]);
  await waitForServerReminders(driver, [{ type: "registration", dueDate: "2032-03-17", noticeDays: [7] }]);
});

describe("Renewed", () => {
  it("can be undone", async () => {
    await renewFromHome({ dueDate: "2031-03-17" });
    await screen.findByText("Due 17 Mar 2032");

    await pressControl("Undo");

    expect(await screen.findByText("Due 17 Mar 2031")).toBeOnTheScreen();
  });

  it("offers to change the new date", async () => {
    const driver = await renewFromHome({ dueDate: "2031-03-17" });

    await pressControl("Change date");
    await confirmDate("2032-04-02");

    await waitForServerReminders(driver, [{ dueDate: "2032-04-02", anchorDay: 2 }]);
  });

  it("asks for a date when the reminder does not repeat", async () => {
    const driver = await renewFromHome({ type: "parking", repeatMonths: null });

    await pressControl(/^New due date/);
    await confirmDate("2031-09-01");
    await pressControl("Confirm date");

    await waitForServerReminders(driver, [{ dueDate: "2031-09-01" }]);
  });

  it("asks to confirm a license date that runs from today", async () => {
    const driver = await renewFromHome({ type: "license", dueDate: "2031-03-25", repeatMonths: 60 });

    await pressControl("Confirm date");

    await waitForServerReminders(driver, [{ dueDate: "2036-03-10" }]);
  });

  it("does not move a linked policy's date past the registry's", async () => {
    const driver = await server.call("createPolicyholder", { endDate: "2031-03-20" });
    await server.call("refreshPolicyReminder", driver.policy.id);
    await launchApp(createPhone(server, driver));
    await pressControl(/^Insurance policy B 1234 KMD,/);

    await pressControl("Renewed");
    await pressControl("Check again");

    expect(await screen.findByText("No renewal is recorded yet.")).toBeOnTheScreen();
    expect(screen.getByText("Due 20 Mar 2031")).toBeOnTheScreen();
  });
});

it("shows the next three reminders on Home, an overdue one in words", async () => {
  const dueDates = ["2031-12-01", "2031-03-08", "2031-03-17", "2031-04-30"];
  const { phone } = await createPhoneWithReminders(dueDates.map((dueDate) => ({ title: "Tax", dueDate })));

  await launchApp(phone);

  const rows = await screen.findAllByLabelText(/^Tax,/);
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Tax, 2 days overdue, 8 Mar 2031",
    "Tax, In 7 days, 17 Mar 2031",
    "Tax, In 51 days, 30 Apr 2031",
  ]);
});

it("keeps 30 reminders inside the iOS limit, and schedules the rest as notices fire", async () => {
  const { phone } = await createPhoneWithReminders(Array(30).fill({ dueDate: "2031-06-01" }));
  await launchApp(phone);
  await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(60));
  const countFinalNotices = () => phone.notifications.scheduled.filter(({ body }) => body.includes("tomorrow")).length;
  expect(countFinalNotices()).toBe(0);

  await setTime(server, "2031-05-03T12:00:00+07:00");
  resumeApp();

  await waitFor(() => expect(countFinalNotices()).toBe(30));
});

it("offers the system's settings when notifications are refused", async () => {
  const { phone } = await createPhoneWithReminders([{}]);
  phone.notifications.permission = "blocked";
  await launchApp(phone);
  await pressControl("Reminders");

  await pressControl("Turn on");

  expect(phone.openedUrls).toEqual(["app-settings:"]);
});

it("offers the plate replacement on a tax date", async () => {
  const { driver, phone } = await createPhoneWithReminders([{ dueDate: "2031-06-01" }]);
  await launchApp(phone);
  await pressControl(/^Vehicle tax/);

  await pressControl(/^Plate replacement/);
  await pressControl("2034");
  await pressControl("Save");

  await waitForServerReminders(driver, [{}, { type: "plate_replacement", dueDate: "2034-06-01", repeatMonths: 60 }]);
});

it("shows an offline edit as typed, and as waiting to sync", async () => {
  const title = `<script>"Ayu's"</script>`;
  const { phone } = await createPhoneWithReminders([{}]);
  await launchApp(phone);
  await pressControl(/^Vehicle tax/);
  phone.setOnline(false);

  await pressControl("Edit");
  await fillField("Title", title);
  await pressControl("Save");

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
});

it("cancels the notifications of a deleted reminder", async () => {
  const { phone } = await createPhoneWithReminders([{}]);
  await launchApp(phone);
  await pressControl(/^Vehicle tax/);
  expect(phone.notifications.scheduled).toHaveLength(3);

  await pressControl("Delete reminder");

  await waitFor(() => expect(phone.notifications.scheduled).toEqual([]));
});

it("cancels the notifications of a vehicle that another phone deleted", async () => {
  const { driver, phone } = await createPhoneWithReminders([]);
  await server.call("createReminder", { userId: driver.id, vehicleId: driver.vehicle.id });
  await launchApp(phone);
  await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(3));

  await server.requestAs(driver, "DELETE", `/vehicles/${driver.vehicle.id}`);
  resumeApp();

  await waitFor(() => expect(phone.notifications.scheduled).toEqual([]));
});
