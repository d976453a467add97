import { act, fireEvent, screen } from "@testing-library/react-native";
import { addExpense, createExpenseSteps, fillNewExpense } from "./support/expenseSteps";
import { confirmDate, fillField, launchApp, pressControl, resumeApp, setTime, setUpServer } from "./support/harness";

const server = setUpServer();
const { openExpenses, waitForServerExpenses } = createExpenseSteps(server);

beforeEach(() => setTime(server, "2027-01-15T10:00:00+07:00"));

it("acceptance check 2: two full tanks, 400 km and 40 l apart, show 10.0 km/l", async () => {
  await openExpenses();

  await addExpense({ Amount: "350.000", Odometer: "10.000" });
  await addExpense({ Amount: "520.000", Liters: "40", Odometer: "10.400" });

  expect(await screen.findByLabelText(/^Fuel · 40 l.*10\.0 km\/l/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Economy: 10.0 km/l")).toBeOnTheScreen();
});

it("shows the values as understood, the price per liter and the last reading", async () => {
  await openExpenses({ odometerKm: 48_000 });

  await fillNewExpense({ Amount: "Rp 417.950,-", Liters: "32.150" });

  expect(screen.getByText("Rp417,950")).toBeOnTheScreen();
  expect(screen.getByText("32.15 l · Rp13,000 per liter")).toBeOnTheScreen();
  expect(screen.getByText("Last reading 48,000 km")).toBeOnTheScreen();
});

it("asks for an amount above zero", async () => {
  await openExpenses();

  await addExpense({ Amount: "0" });

  expect(await screen.findByText("Enter an amount above 0, up to 1,000,000,000.")).toBeOnTheScreen();
});

it("warns about a lower reading, saves it, and says why it has no economy", async () => {
  await openExpenses({ date: "2027-01-10", odometerKm: 10_500 });

  await addExpense({ Amount: "390000", Liters: "30", Odometer: "9000" });
  expect(await screen.findByText(/^9,000 km is less than the previous entry, 10,500 km/)).toBeOnTheScreen();
  await pressControl("Save anyway");

  expect(await screen.findByText("The odometer isn't above the last full tank.")).toBeOnTheScreen();
});

it("saves a backdated reading without a warning, and keeps the vehicle's odometer", async () => {
  await openExpenses({ date: "2027-01-11", odometerKm: 5100 });
  await fillNewExpense({ Amount: "1000", Odometer: "5050" });
  await pressControl(/^Date/);
  await confirmDate("2027-01-10");

  await pressControl("Save");

  await screen.findByText("10 Jan · 5,050 km");
  await pressControl("Home");
  expect(await screen.findByLabelText("Odometer: 5,100 km")).toBeOnTheScreen();
});

it("corrects the vehicle's odometer with a corrected typo", async () => {
  await openExpenses({ odometerKm: 51_000 });

  await pressControl(/^Fuel, Rp400,000/);
  await fillField("Odometer", "5100");
  await pressControl("Save");

  await pressControl("Home");
  expect(await screen.findByLabelText("Odometer: 5,100 km")).toBeOnTheScreen();
});

it("saves a fill-up at 06:30 WIB on 1 March under 1 March", async () => {
  await setTime(server, "2027-03-01T06:30:00+07:00");
  const { driver } = await openExpenses();

  await addExpense({ Amount: "150000" });

  await waitForServerExpenses(driver.id, [{ date: "2027-03-01" }]);
});

it("stores a missed fill-up", async () => {
  const { driver } = await openExpenses();
  await fillNewExpense({ Amount: "150000" });

  await act(async () => fireEvent(screen.getByLabelText(/^I missed logging/), "valueChange", true));
  await pressControl("Save");

  await waitForServerExpenses(driver.id, [{ isPreviousFillMissed: true }]);
});

it("restores a deleted expense with Undo", async () => {
  const note = `<script>"Oil" & 'filter'</script>`;
  const { driver } = await openExpenses({ category: "service", note });
  await pressControl(/^<script>/);
  await pressControl("Delete expense");
  await waitForServerExpenses(driver.id, []);

  await pressControl("Undo");

  expect(await screen.findByText(note)).toBeOnTheScreen();
  await waitForServerExpenses(driver.id, [{ note }]);
});

it("lists the month that is tapped in the chart", async () => {
  await openExpenses({ category: "wash" }, { category: "service", note: "Brakes", date: "2026-12-20" });

  await pressControl("December 2026: Rp400,000. Service Rp400,000");

  expect(await screen.findByText("Brakes")).toBeOnTheScreen();
  expect(screen.queryByText("Wash")).toBeNull();
});

it("renders only the visible rows of a long month", async () => {
  const { owner } = await openExpenses();
  await server.call("createExpenseHistory", { ...owner, date: "2027-01-10" }, 500);

  resumeApp();

  expect((await screen.findAllByText("Fuel · 32 l")).length).toBeLessThan(100);
});

it("restores the form and its photo after Android ended the app behind the camera", async () => {
  const { phone } = await openExpenses();
  const photoPicker = {
    pickImages: () => new Promise<never>(() => {}),
    getPendingImages: async () => ["file:///a.jpg"],
  };
  await launchApp(phone, { photoPicker });
  await pressControl("Add fuel");
  await fillField("Amount", "150000");
  await pressControl("Take a photo");

  await launchApp(phone, { photoPicker });
  await pressControl("Add fuel");

  expect(await screen.findByLabelText("Remove receipt")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("150000");
});
