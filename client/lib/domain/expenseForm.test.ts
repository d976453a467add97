import { buildExpense } from "../../../tests/support/records";
import {
  convertToExpense,
  convertToFormValues,
  createFillUpValues,
  isValidAmount,
  isValidLiters,
  isValidOdometer,
} from "./expenseForm";

const NOW = new Date("2027-01-10T09:00:00+07:00");

describe("convertToExpense", () => {
  it.each([".", ","])("leaves an unedited expense unchanged, with the decimal separator %j", (separator) => {
    const expense = buildExpense({ amount: 150_000.5, liters: 32.125, odometerKm: 0, fullTank: false, enteredAt: 1 });

    expect(convertToExpense(convertToFormValues(expense, separator), NOW)).toEqual(expense);
  });

  it("drops the fuel fields of a service", () => {
    const fillUp = createFillUpValues({ id: "expense", vehicleId: "vehicle", date: "2027-01-10" });

    const expense = convertToExpense({ ...fillUp, category: "service", amount: "1", liters: "30" }, NOW);

    expect(expense).toMatchObject({ liters: null, fullTank: null });
  });
});

describe("field rules", () => {
  it.each([
    ["", false],
    ["0", false],
    ["1.000.000.000", true],
    ["1.000.000.001", false],
  ])("an amount of %j is valid: %s", (text, expected) => {
    expect(isValidAmount(text)).toBe(expected);
  });

  it.each([
    ["", true],
    ["0", false],
    ["thirty", false],
    ["32150", false],
  ])("liters of %j are valid: %s", (text, expected) => {
    expect(isValidLiters(text)).toBe(expected);
  });

  it.each([
    ["", true],
    ["0", true],
    ["10.000.000", false],
  ])("an odometer reading of %j is valid: %s", (text, expected) => {
    expect(isValidOdometer(text)).toBe(expected);
  });
});
