import type { z } from "zod";
import { getCalendarDate } from "../../domain/calendar";
import {
  EXPENSE_DEFAULTS,
  expenseFieldsSchema,
  reminderFieldsSchema,
  type Change,
  type ExpenseFields,
  type Refusal,
  type ReminderFields,
} from "./schemas";

/** What the server holds under a change's ID: a record or its tombstone. */
export interface StoredState {
  updatedAt: number;
  receiptPhotoId?: string | null;
  reminder?: ReminderFields;
}

export type Decision =
  | { action: "refuse"; refusal: Refusal }
  | { action: "keep" }
  | { action: "delete" }
  | { action: "saveExpense"; fields: ExpenseFields }
  | { action: "saveReminder"; fields: ReminderFields };

interface RuleInput {
  change: Change;
  stored: StoredState | undefined;
  ownVehicleIds: Set<string>;
  now: Date;
}

export function refuseChange(code: Refusal["code"], field?: string): Decision {
  return { action: "refuse", refusal: { code, field } };
}

function refuseInvalidField(error: z.ZodError): Decision {
  return refuseChange("invalid_field", error.issues[0]?.path[0]?.toString());
}

function decideExpense({ change, ownVehicleIds, now }: RuleInput): Decision {
  const { data: fields, error } = expenseFieldsSchema.safeParse({ ...EXPENSE_DEFAULTS, ...change.fields });
  if (error) return refuseInvalidField(error);
  if (!ownVehicleIds.has(fields.vehicleId)) return refuseChange("vehicle_not_found");
  // WIT is the first Indonesian zone to reach a new date.
  if (fields.date > getCalendarDate(now, "WIT")) return refuseChange("future_date");
  return { action: "saveExpense", fields };
}

function decideReminder({ change, stored, ownVehicleIds }: RuleInput): Decision {
  const { data: fields, error } = reminderFieldsSchema.safeParse(change.fields);
  if (error) return refuseInvalidField(error);
  if (stored?.reminder?.policyId) {
    const { title, noticeDays } = fields;
    return { action: "saveReminder", fields: { ...stored.reminder, title, noticeDays } };
  }
  // An edit must not bring back the reminder of a policy that was unlinked.
  if (fields.policyId) return stored ? { action: "keep" } : refuseChange("managed_by_policy");
  if (fields.vehicleId && !ownVehicleIds.has(fields.vehicleId)) return refuseChange("vehicle_not_found");
  return { action: "saveReminder", fields };
}

function validateChange(input: RuleInput): Decision {
  const { change, stored } = input;
  if (!change.fields) return stored?.reminder?.policyId ? refuseChange("managed_by_policy") : { action: "delete" };
  return change.kind === "expense" ? decideExpense(input) : decideReminder(input);
}

/** The latest `updatedAt` wins. A tie keeps the stored state, which makes a repeat harmless. */
export function decideChange(input: RuleInput): Decision {
  const decision = validateChange(input);
  const isStale = input.stored && input.change.updatedAt <= input.stored.updatedAt;
  return isStale && decision.action !== "refuse" ? { action: "keep" } : decision;
}

/** Limits a future stamp to the present, or to just after the state that it replaces. */
export function clampUpdatedAt(updatedAt: number, stored: StoredState | undefined, now: Date): number {
  return Math.min(updatedAt, Math.max(now.getTime(), (stored?.updatedAt ?? 0) + 1));
}
