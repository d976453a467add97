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

beforeEach(() => setTime(server, "2021-03-10T08:00:00+07:00"));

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
  await confirmDate("2021-03-17");
  await pressControl("30 days");
  await pressControl("1 day");
  await pressControl("Save");
  await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(1));

  phone.notifications.fireDue(new Date("2021-03-10T08:59:59+07:00"));
  expect(phone.notifications.shown).toEqual([]);
  phone.notifications.fireDue(new Date("2021-03-10T09:00:00+07:00"));
  expect(phone.notifications.shown).toMatchObject([{ body: "Due in 7 days, on 17 Mar 2021" }]);

  act(() => phone.notifications.openNotification(phone.notifications.shown[0]));
  await screen.findByText("Due 17 Mar 2021");
  await pressControl("Renewed");

  expect(await screen.findByText("Due 17 Mar 2022")).toBeOnTheScreen();
  expect(phone.notifications.scheduled).toMatchObject([{ fireAt: new Date("2022-03-10T09:00:00+07:00") }]);
  await waitForServerReminders(driver, [{ type: "registration", dueDate: "2022-03-17", noticeDays: [7] }]);
});

describe("Renewed", () => {
  it("can be undone", async () => {
    await renewFromHome({ dueDate: "2021-03-17" });
    await screen.findByText("Due 17 Mar 2022");

    await pressControl("Undo");

    expect(await screen.findByText("Due 17 Mar 2021")).toBeOnTheScreen();
  });

  it("offers to change the new date", async () => {
    const driver = await renewFromHome({ dueDate: "2021-03-17" });

    await pressControl("Change date");
    await confirmDate("2022-04-02");

    await waitForServerReminders(driver, [{ dueDate: "2022-04-02", anchorDay: 2 }]);
  });

  it("asks for a date when the reminder does not repeat", async () => {
    const driver = await renewFromHome({ type: "parking", repeatMonths: null });

    await pressControl(/^New due date/);
    await confirmDate("2021-09-01");
    await pressControl("Confirm date");

    await waitForServerReminders(driver, [{ dueDate: "2021-09-01" }]);
  });

  it("asks to confirm a license date that runs from today", async () => {
    const driver = await renewFromHome({ type: "license", dueDate: "2021-03-25", repeatMonths: 60 });

    await pressControl("Confirm date");

    await waitForServerReminders(driver, [{ dueDate: "2026-03-10" }]);
  });

  it("does not move a linked policy's date past the registry's", async () => {
    const driver = await server.call("createPolicyholder", { endDate: "2021-03-20" });
    await server.call("refreshPolicyReminder", driver.policy.id);
    await launchApp(createPhone(server, driver));
    await pressControl(/^Insurance policy B 1234 KMD,/);

    await pressControl("Renewed");
    await pressControl("Check again");

    expect(await screen.findByText("No renewal is recorded yet.")).toBeOnTheScreen();
    expect(screen.getByText("Due 20 Mar 2021")).toBeOnTheScreen();
  });
});

it("shows the next three reminders on Home, an overdue one in words", async () => {
  const dueDates = ["2021-12-01", "2021-03-08", "2021-03-17", "2021-04-30"];
  const { phone } = await createPhoneWithReminders(dueDates.map((dueDate) => ({ title: "Tax", dueDate })));

  await launchApp(phone);

  const rows = await screen.findAllByLabelText(/^Tax,/);
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Tax, 2 days overdue, 8 Mar 2021",
    "Tax, In 7 days, 17 Mar 2021",
    "Tax, In 51 days, 30 Apr 2021",
  ]);
});

it("keeps 30 reminders inside the iOS limit, and schedules the rest as notices fire", async () => {
  const { phone } = await createPhoneWithReminders(Array(30).fill({ dueDate: "2021-04-10" }));
  await launchApp(phone);
  await waitFor(() => expect(phone.notifications.scheduled).toHaveLength(60));
  const countFinalNotices = () => phone.notifications.scheduled.filter(({ body }) => body.includes("tomorrow")).length;
  expect(countFinalNotices()).toBe(0);

  await setTime(server, "2021-03-11T12:00:00+07:00");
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
  const { driver, phone } = await createPhoneWithReminders([{ dueDate: "2021-06-01" }]);
  await launchApp(phone);
  await pressControl(/^Vehicle tax/);

  await pressControl(/^Plate replacement/);
  await pressControl("2024");
  await pressControl("Save");

  await waitForServerReminders(driver, [{}, { type: "plate_replacement", dueDate: "2024-06-01", repeatMonths: 60 }]);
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
