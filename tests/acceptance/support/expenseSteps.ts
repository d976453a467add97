import { screen, waitFor } from "@testing-library/react-native";
import type { RemoteServer } from "../../support/remoteServer";
import { createPhone, fillField, launchApp, pressControl } from "./harness";

export const PASSWORD = "a long test password";

export async function fillNewExpense(textByLabel: Record<string, string>) {
  await pressControl(/^Add (expense|a fill-up)$/);
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

export async function addExpense(textByLabel: Record<string, string>) {
  await fillNewExpense(textByLabel);
  await pressControl("Save");
}

export function createExpenseSteps(server: RemoteServer) {
  /** Opens the Expenses tab of a driver who has one vehicle with these expenses. */
  async function openExpenses(...expenses: object[]) {
    const driver = await server.call("createDriver", { password: PASSWORD });
    const vehicle = await server.call("createVehicle", { userId: driver.id });
    const owner = { userId: driver.id, vehicleId: vehicle.id };
    for (const expense of expenses) await server.call("createExpense", { ...owner, ...expense });
    const phone = createPhone(server, driver);
    await launchApp(phone);
    await pressControl("Expenses");
    await screen.findByText(expenses.length > 0 ? "Entries" : "No expenses yet");
    return { driver, owner, phone };
  }

  function waitForServerExpenses(userId: string, expected: object[]) {
    return waitFor(async () => expect(await server.call("listExpenses", userId)).toMatchObject(expected));
  }

  return { openExpenses, waitForServerExpenses };
}
