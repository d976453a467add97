import { z } from "zod";
import { normalizePhone } from "../domain/phone";
import { normalizePlate } from "../domain/plate";

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Every free-text input uses this schema. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "Contains NUL or an unpaired surrogate");
}

/** Text that `normalize` converts to its canonical form, or rejects with `code` by returning null. */
export function createNormalizedSchema<Output>(
  normalize: (text: string) => Output | null,
  code: string,
): z.ZodType<Output, string> {
  return createTextSchema(200).transform((text, context) => {
    const normalized = normalize(text);
    if (normalized !== null) return normalized;
    context.addIssue({ code: "custom", message: `Unrecognized format: code=${code}`, params: { code } });
    return z.NEVER;
  });
}

const isInSupportedYears = (text: string): boolean => text >= "1900" && text < "2200";

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const plateSchema = createNormalizedSchema(normalizePlate, "invalid_plate");
export const phoneSchema = createNormalizedSchema(normalizePhone, "invalid_phone");
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const moneySchema = z.number().min(0).max(999_999_999_999);
export const searchSchema = createTextSchema(100, 0).optional();
/** `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date().refine(isInSupportedYears, "Year must be from 1900 to 2199");
/** An instant in a request, with its offset. In a result, use `z.date()`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, "Year must be from 1900 to 2199");
