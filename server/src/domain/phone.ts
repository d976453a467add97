import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns the number in E.164, or null. A number without a country code is Indonesian. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, "ID");
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
