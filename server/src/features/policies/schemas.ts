import { z } from "zod";
import {
  calendarDateSchema,
  createNormalizedSchema,
  createTextSchema,
  moneySchema,
  plateSchema,
} from "../../http/schemas";
import { normalizePolicyNumber } from "./policyNumber";
import { POLICY_STATUSES } from "./periods";
import { COVERAGE_TYPES, POLICY_EXTENSIONS } from "./tables";

const policyPeriodSchema = z
  .object({
    id: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    coverage: z.enum(COVERAGE_TYPES),
    sumInsured: z.number(),
    deductible: z.number(),
    extensions: z.array(z.enum(POLICY_EXTENSIONS)),
  })
  .meta({ id: "PolicyPeriod" });

export const policySchema = z
  .object({
    id: z.string(),
    policyNumber: z.string(),
    holderName: z.string(),
    plate: z.string(),
    status: z.enum(POLICY_STATUSES),
    /** The period that includes today, else the next one, else the last one. */
    currentPeriod: policyPeriodSchema,
    /** Oldest first. */
    periods: z.array(policyPeriodSchema),
  })
  .meta({ id: "Policy" });

export const registryPolicySchema = policySchema
  .extend({ account: z.object({ name: z.string(), email: z.string() }).nullable() })
  .meta({ id: "RegistryPolicy" });

export const policyInputSchema = z.object({
  policyNumber: createNormalizedSchema(normalizePolicyNumber, "invalid_policy_number"),
  holderName: createTextSchema(120),
  plate: plateSchema,
});

export const periodInputSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    coverage: z.enum(COVERAGE_TYPES),
    sumInsured: moneySchema.min(1_000_000),
    deductible: moneySchema,
    extensions: z
      .array(z.enum(POLICY_EXTENSIONS))
      .max(20)
      // One order, so that equal sets compare as equal arrays.
      .transform((extensions) => POLICY_EXTENSIONS.filter((extension) => extensions.includes(extension))),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "endDate is before startDate",
    params: { code: "end_before_start" },
  })
  .refine(({ deductible, sumInsured }) => deductible <= sumInsured, {
    path: ["deductible"],
    error: "deductible exceeds sumInsured",
    params: { code: "deductible_too_large" },
  });

export const newPolicySchema = periodInputSchema.safeExtend(policyInputSchema.shape);

// An edit sends the values that its form opened with. A difference reveals a colleague's edit or an import.
export const policyEditSchema = policyInputSchema.extend({
  original: policySchema.pick({ policyNumber: true, holderName: true, plate: true }),
});
export const periodEditSchema = periodInputSchema.safeExtend({ original: policyPeriodSchema.omit({ id: true }) });

export type PolicyEdit = z.output<typeof policyEditSchema>;
export type PeriodEdit = z.output<typeof periodEditSchema>;
export type PeriodInput = z.output<typeof periodInputSchema>;
export type NewPolicy = z.output<typeof newPolicySchema>;
