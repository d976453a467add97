import { screen, waitFor } from "@testing-library/react-native";
import { addExpense, createExpenseSteps, fillNewExpense, PASSWORD } from "./support/expenseSteps";
import { createPhone, fillField, launchApp, pressControl, setUpServer, waitForCachedText } from "./support/harness";

const UNSYNCED_WARNING = "Not everything is sent yet";

const server = setUpServer();
const { openExpenses, waitForServerExpenses } = createExpenseSteps(server);

async function signInToExpenses({ email }: { email: string }) {
  await fillField("E-mail", email);
  await fillField("Password", PASSWORD);
  await pressControl("Sign in");
  await pressControl("Expenses");
}

/** Leaves one expense on a phone that is online but cannot reach the sync route. */
async function createUnsyncedExpense() {
  const { phone, ...account } = await openExpenses();
  const sendRequest = phone.interceptRequest;
  phone.interceptRequest = (url, _init, send) => (url.includes("/sync") ? Promise.reject(new TypeError()) : send());
  await addExpense({ Amount: "150000" });
  await screen.findByText("Waiting to sync");
  return { ...account, restoreSync: () => void (phone.interceptRequest = sendRequest) };
}

async function startSignOut() {
  await pressControl("More");
  await pressControl(/^Settings/);
  await pressControl(/^Sign out/);
}

it("acceptance check 3: an offline expense shows at once, syncs, and returns on a wiped phone", async () => {
  const { driver, phone } = await openExpenses();

  phone.setOnline(false);
  await addExpense({ Amount: "150000", Liters: "11,5" });
  expect(await screen.findByLabelText(/^Fuel · 11.5 l, Rp150,000.*Waiting to sync/)).toBeOnTheScreen();

  phone.setOnline(true);
  await waitFor(() => expect(screen.queryByText("Waiting to sync")).toBeNull());

  await launchApp(createPhone(server));
  await signInToExpenses(driver);
  expect(await screen.findByLabelText(/^Fuel · 11.5 l, Rp150,000/)).toBeOnTheScreen();
});

it("uploads a receipt that was taken offline after a restart", async () => {
  const { driver, phone } = await openExpenses();
  await waitForCachedText(phone, "Avanza");
  phone.setOnline(false);
  await fillNewExpense({ Amount: "150000" });
  await pressControl("Take a photo");
  await screen.findByLabelText("Remove receipt");
  await pressControl("Save");
  await screen.findByText("Waiting to sync");

  await launchApp(phone);
  phone.setOnline(true);

  await waitForServerExpenses(driver.id, [{ receiptPhotoId: expect.any(String) }]);
});

it("moves an unsynced expense of a vehicle that another phone deleted", async () => {
  const { driver, owner, phone } = await openExpenses();
  const brio = await server.call("createVehicle", { userId: driver.id, make: "Honda", model: "Brio" });
  phone.setOnline(false);
  await addExpense({ Amount: "150000" });
  await server.requestAs(driver, "DELETE", `/vehicles/${owner.vehicleId}`);

  phone.setOnline(true);
  await pressControl("Review");
  expect(await screen.findByText("Its vehicle was deleted.")).toBeOnTheScreen();
  await pressControl("Move to a vehicle");
  await pressControl(/^Honda Brio/);

  await waitForServerExpenses(driver.id, [{ vehicleId: brio.id, amount: 150_000 }]);
});

it("drops an unsynced expense with a vehicle that this phone deletes", async () => {
  const { restoreSync } = await createUnsyncedExpense();
  await pressControl("More");
  await pressControl(/^Vehicles/);
  await pressControl(/^Edit/);

  await pressControl("Delete vehicle");
  await pressControl("Delete");
  restoreSync();

  await screen.findByText("Toyota Avanza deleted");
  await pressControl("Back");
  await pressControl(/^Settings/);
  await pressControl(/^Sign out/);
  expect(screen.queryByText(UNSYNCED_WARNING)).toBeNull();
});

it("sends an expense after a failed sync on Retry", async () => {
  const { driver, restoreSync } = await createUnsyncedExpense();
  restoreSync();

  await pressControl("Retry");

  await waitForServerExpenses(driver.id, [{ amount: 150_000 }]);
});

it("warns before signing out with an unsynced expense", async () => {
  await createUnsyncedExpense();

  await startSignOut();

  expect(await screen.findByText(UNSYNCED_WARNING)).toBeOnTheScreen();
});

it("hides an unsynced expense from another account on the phone", async () => {
  const { restoreSync } = await createUnsyncedExpense();
  const otherDriver = await server.call("createDriver", { password: PASSWORD });
  await startSignOut();
  await pressControl(/^Sign out/);
  restoreSync();

  await signInToExpenses(otherDriver);

  await screen.findByText("Add your car first");
  await startSignOut();
  expect(screen.queryByText(UNSYNCED_WARNING)).toBeNull();
});

it("sends an unsynced expense when its owner signs in again", async () => {
  const { driver, restoreSync } = await createUnsyncedExpense();
  await startSignOut();
  await pressControl(/^Sign out/);
  restoreSync();

  await signInToExpenses(driver);

  await waitForServerExpenses(driver.id, [{ amount: 150_000 }]);
});

it("keeps an unsynced expense through a 401, and sends it after the next sign-in", async () => {
  const { driver, restoreSync } = await createUnsyncedExpense();
  await server.requestAs(driver, "DELETE", "/auth/session");
  restoreSync();
  await pressControl("Retry");
  await screen.findByText("Forgot password?");

  await signInToExpenses(driver);

  await waitForServerExpenses(driver.id, [{ amount: 150_000 }]);
});
