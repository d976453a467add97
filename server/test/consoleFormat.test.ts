import { expect, it } from "vitest";
import { formatAmount, formatPhone, parseMoney } from "../console/src/format";

it.each([
  ["0", 0],
  ["1500000", 1_500_000],
  ["1.500.000", 1_500_000],
  ["1,500,000", 1_500_000],
  ["1 500 000", 1_500_000],
  [" Rp. 1.500.000,- ", 1_500_000],
  ["IDR 1,500,000.00", 1_500_000],
  ["1.500.000,50", 1_500_000.5],
])("reads the amount %j", (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

it.each(["", "150.00", "150.000.00", "150.000,000", "0.500", "1,5", "1,5 jt", "15.00.000", "-500", "1e6"])(
  "refuses the ambiguous or invalid amount %j",
  (text) => {
    expect(parseMoney(text)).toBeNaN();
  },
);

it.each([300_000, 150_000_000.5])("reads back the formatted amount %d", (amount) => {
  expect(parseMoney(formatAmount(amount))).toBe(amount);
});

it.each([
  ["+6281234567890", "0812-3456-7890"],
  ["+6561234567", "+65 6123 4567"],
])("shows %s as %s", (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
