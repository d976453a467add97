import { screen, waitFor } from "@testing-library/react-native";
import { auth } from "@/lib/i18n/en";
import { openFromMore } from "./support/accountSteps";
import type { FakePhone } from "./support/FakePhone";
import { fillField, launchApp, pressControl, setUpServer } from "./support/harness";

const server = setUpServer();
const password = "correct horse battery";

const listStorageKeys = (phone: FakePhone) => [...phone.storage.entries.keys()].join();

async function openConfirmation(driver: { id: string; accessToken: string }) {
  const phone = await openFromMore(server, driver, /^Settings/);
  await pressControl(/^Delete account/);
  await screen.findByText("Kept by the insurer");
  await pressControl("Continue");
  return phone;
}

async function confirmByPassword() {
  await fillField("Password", password);
  await pressControl("Delete my account");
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

  await confirmByPassword();

  await screen.findByText("Your account has been deleted.");
  await waitFor(() => expect(listStorageKeys(phone)).not.toContain(driver.id));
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

it("erases the account's data at the next launch after a lost response", async () => {
  const driver = await server.call("createDriver", { password });
  const phone = await openConfirmation(driver);
  const sendRequest = phone.interceptRequest;
  phone.interceptRequest = async (url, _init, send) => {
    if (url.endsWith("/me/deletion")) await send();
    throw new TypeError("Network request failed");
  };
  await confirmByPassword();
  await screen.findByText(/^No connection/);
  phone.interceptRequest = sendRequest;

  await launchApp(phone);

  await screen.findByText("Your account has been deleted.");
  await waitFor(() => expect(listStorageKeys(phone)).not.toContain(driver.id));
});

it("keeps the account's data when a session expires after a request that never arrived", async () => {
  const driver = await server.call("createDriver", { password });
  const phone = await openConfirmation(driver);
  phone.interceptRequest = (url, _init, send) =>
    url.endsWith("/me/deletion") ? Promise.reject(new TypeError()) : send();
  await confirmByPassword();
  await screen.findByText(/^No connection/);
  await waitFor(() => expect(listStorageKeys(phone)).not.toContain("unconfirmedDeletion"));

  await server.requestAs(driver, "DELETE", "/auth/session");
  await launchApp(phone);

  await screen.findByText(auth.sessionExpired);
  expect(listStorageKeys(phone)).toContain(driver.id);
});
