import { z } from "zod";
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
