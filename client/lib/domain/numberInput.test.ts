import { parseAmount, parseLiters, parseOdometer } from "./numberInput";

describe("parseAmount", () => {
  it.each([
    ["150000", 150000],
    ["150.000", 150000],
    ["150,000", 150000],
    ["Rp 150.000,-", 150000],
    ["Rp. 1.240.000", 1240000],
    ["150.000,50", 150000.5],
    ["150,000.50", 150000.5],
    ["45.5", 45.5],
    ["0,500", 0.5],
    ["150.", 150],
  ])("reads %s as %d", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(["", " ", "Rp", ".", "abc", "-5", "1e5", "1.2.3", "1..000", "15.00.000", "1,000,50"])(
    "returns null for %j",
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

describe("parseLiters", () => {
  it.each([
    ["30,5", 30.5],
    ["30.5", 30.5],
    ["32.150", 32.15],
    ["40", 40],
    [",5", 0.5],
    ["32,15 L", 32.15],
  ])("reads %s as %d", (text, expected) => {
    expect(parseLiters(text)).toBe(expected);
  });

  it.each(["", "l", "-30", "3.2.1"])("returns null for %j", (text) => {
    expect(parseLiters(text)).toBeNull();
  });
});

describe("parseOdometer", () => {
  it.each([
    ["48.210", 48210],
    ["48,210 km", 48210],
    ["48210.6", 48211],
    ["0", 0],
  ])("reads %s as %d", (text, expected) => {
    expect(parseOdometer(text)).toBe(expected);
  });
});
