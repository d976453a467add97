import { screen, waitFor } from "@testing-library/react-native";
import { common } from "@/lib/i18n/en";
import { MARKUP, openFromMore } from "./support/accountSteps";
import { fillField, pressControl, setUpServer } from "./support/harness";

const server = setUpServer();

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
  await openFromMore(server, await server.call("createDriver"), /^Vehicles/);

  await addVehicle("b1234abc");

  expect(await screen.findByLabelText("Edit Honda HR-V")).toBeOnTheScreen();
  expect(screen.getByText("B 1234 ABC")).toBeOnTheScreen();
  expect(screen.getByText("48,210 km")).toBeOnTheScreen();
});

it("explains a duplicate plate and keeps the input", async () => {
  await openFromMore(server, await server.call("createPolicyholder"), /^Vehicles/);

  await addVehicle("B-1234-KMD");

  expect(await screen.findByText("You already have a vehicle with this plate.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Model")).toHaveDisplayValue("HR-V");
});

it("shows an edited model as typed", async () => {
  await openFromMore(server, await server.call("createPolicyholder"), /^Vehicles/);
  await pressControl("Edit Toyota Avanza");

  await fillField("Model", MARKUP);
  await pressControl("Save");

  expect(await screen.findByText(`Toyota ${MARKUP}`)).toBeOnTheScreen();
});

it("saves the choice of the active vehicle", async () => {
  const driver = await server.call("createPolicyholder");
  await server.call("createVehicle", { userId: driver.id });
  await openFromMore(server, driver, /^Vehicles/);

  await pressControl("Make active");

  await waitFor(async () =>
    expect(await server.requestAs(driver, "GET", "/vehicles")).toMatchObject([{ isActive: false }, { isActive: true }]),
  );
});

it("offers to export a vehicle's expenses before deleting it", async () => {
  const driver = await server.call("createPolicyholder");
  await server.call("createExpense", { userId: driver.id, vehicleId: driver.vehicle.id });
  const phone = await openFromMore(server, driver, /^Vehicles/);
  await pressControl("Edit Toyota Avanza");
  await pressControl("Delete vehicle");

  await pressControl("Export the expense first");

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
});

it("deletes a vehicle after a confirmation", async () => {
  await openFromMore(server, await server.call("createPolicyholder"), /^Vehicles/);
  await pressControl("Edit Toyota Avanza");

  await pressControl("Delete vehicle");
  await pressControl("Delete");

  expect(await screen.findByText("No vehicles yet")).toBeOnTheScreen();
});

it("keeps the input and shows a toast after a server error", async () => {
  const phone = await openFromMore(server, await server.call("createDriver"), /^Vehicles/);
  phone.interceptRequest = async (_url, { method }, send) =>
    method === "GET" ? send() : new Response("", { status: 500 });

  await addVehicle("B 1234 ABC");

  expect(await screen.findByText(common.errors.internal_error)).toBeOnTheScreen();
  expect(screen.getByLabelText("Number plate")).toHaveDisplayValue("B 1234 ABC");
});
