import { getQuoteStage, parseSumInsured } from "./quote";

it.each([
  ["offered", null, "offered"],
  ["offered", "contact_me", "contact_requested"],
  ["closed", "contact_me", "closed"],
  ["closed", "no_thanks", "declined"],
] as const)("a quote in state %s with response %s is at stage %s", (state, driverResponse, expected) => {
  expect(getQuoteStage({ state, driverResponse })).toBe(expected);
});

it.each([
  ["150.000.000", 150_000_000],
  ["Rp150,000,000", 150_000_000],
  ["150", null],
  ["150000000000", null],
  ["", null],
])("reads the sum insured %j as %s", (text, expected) => {
  expect(parseSumInsured(text)).toBe(expected);
});
