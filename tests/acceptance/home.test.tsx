import { screen } from "@testing-library/react-native";
import { ASSISTANCE_PHONE } from "./support/FakePhone";
import { createPhone, launchApp, pressControl, setUpServer, waitForCachedText } from "./support/harness";

const server = setUpServer();

it("acceptance check 1: a fresh account is asked to add a vehicle, and sees no expenses or reminders", async () => {
  const phone = createPhone(server, await server.call("createDriver"));

  await launchApp(phone);

  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add vehicle")).toBeOnTheScreen();
  expect(screen.queryByText(/Rp\d/)).toBeNull();
  expect(screen.queryByText("Coming up")).toBeNull();
});

it("acceptance check 11: Call assistance opens the dialer with no network", async () => {
  const phone = createPhone(server, await server.call("createDriver"));
  phone.setOnline(false);
  await launchApp(phone);

  await pressControl("Call assistance");

  expect(phone.openedUrls).toEqual([`tel:${ASSISTANCE_PHONE}`]);
});

it("offers to copy the number on a device that cannot call", async () => {
  const phone = createPhone(server, await server.call("createDriver"));
  phone.canPlaceCalls = false;
  await launchApp(phone);

  await pressControl("Call assistance");
  await pressControl("Copy");

  expect(phone.clipboardText).toBe(ASSISTANCE_PHONE);
});

it("shows saved content on a returning launch before any response arrives", async () => {
  const phone = createPhone(server, await server.call("createPolicyholder"));
  await launchApp(phone);
  await waitForCachedText(phone, "Avanza");
  phone.interceptRequest = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

  await launchApp(phone);

  expect(screen.getByText("Toyota Avanza")).toBeOnTheScreen();
});

it("switches the active vehicle while offline", async () => {
  const driver = await server.call("createPolicyholder");
  await server.call("createVehicle", { userId: driver.id, make: "Honda", model: "Brio" });
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await screen.findByText("Toyota Avanza");
  phone.setOnline(false);

  await pressControl(/Switch vehicle/);
  await pressControl(/^Honda Brio/);

  expect(await screen.findByLabelText(/^Honda Brio.*Switch vehicle/)).toBeOnTheScreen();
});
