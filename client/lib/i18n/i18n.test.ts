import * as en from "./en";
import { createFormatter, formatPhone } from "./format";
import * as id from "./id";
import { createI18n, translateErrorCode } from "./index";

function flattenTexts(resource, prefix = "") {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (resource) =>
  Object.fromEntries(flattenTexts(resource).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));

describe("translations", () => {
  it("has the same keys in both languages", () => {
    const listKeys = (resource) =>
      flattenTexts(resource)
        .map(([key]) => key)
        .sort();

    expect(listKeys(id)).toEqual(listKeys(en));
  });

  it("has the same placeholders in both languages", () => {
    // English can spell out a count of one, and Indonesian never uses that form.
    const withoutSingulars = (resource) =>
      Object.entries(listPlaceholders(resource))
        .filter(([key]) => !key.endsWith("_one"))
        .sort();

    expect(withoutSingulars(id)).toEqual(withoutSingulars(en));
  });

  it("defines each error code in one namespace", () => {
    const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });

  it("gives the general message for an unknown error code", async () => {
    expect(translateErrorCode(await createI18n(), "code_of_a_newer_server")).toBe(en.common.errors.internal_error);
  });

  it("inserts a user's text as typed", async () => {
    const text = `<script>"{{vehicle}}" $t(back) $&</script>`;

    expect((await createI18n()).t("home:switchVehicle", { vehicle: text })).toBe(`${text}. Switch vehicle`);
  });
});

describe("formatter", () => {
  it.each([
    ["en", "Rp1,240,000"],
    ["id", "Rp1.240.000"],
  ])("groups money in %s as %s", (language, expected) => {
    expect(createFormatter(language).formatMoney(1_240_000)).toBe(expected);
  });

  it("shows an appointment in its own zone", () => {
    expect(createFormatter("en").formatDateTime("2026-12-31T15:30:00Z", "full", "WIT")).toBe("1 Jan 2027 · 00:30 WIT");
  });

  it("keeps a calendar date's day", () => {
    expect(createFormatter("id").formatDate("2027-08-01")).toBe("1 Agt 2027");
  });
});

describe("formatPhone", () => {
  it.each([
    ["+6281234567890", "0812-3456-7890"],
    ["+62215550123", "021 555 0123"],
    ["+62274555012", "0274 55 5012"],
    ["+14155550123", "+14155550123"],
    ["1500 123", "1500 123"],
  ])("writes %s as %s", (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });
});
