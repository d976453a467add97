import { z } from "zod";
import { calendarDateSchema, createTextSchema, idSchema } from "../../http/schemas";
import { EXPENSE_CATEGORIES, NOTICE_DAYS, RECORD_KINDS, REMINDER_TYPES } from "./tables";

const MAX_PUSH_SIZE = 500;
const MAX_PULL_SIZE = 2500;

const timestampSchema = z.int().min(0).meta({ description: "Milliseconds since the epoch" });

export const expenseFieldsSchema = z.object({
  vehicleId: idSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  date: calendarDateSchema,
  amount: z.number().min(0.01).max(1_000_000_000),
  currency: z.string().regex(/^[A-Z]{3}$/),
  odometerKm: z.int().min(0).max(9_999_999).nullable(),
  liters: z.number().min(0).max(2000).nullable(),
  fullTank: z.boolean().nullable(),
  isPreviousFillMissed: z.boolean(),
  isSecondFuel: z.boolean(),
  note: createTextSchema(1000, 0).nullable(),
  receiptPhotoId: idSchema.nullable(),
  importId: idSchema.nullable(),
  enteredAt: timestampSchema.nullable(),
});

/** The values of the fields that a pushed expense may leave out. */
export const EXPENSE_DEFAULTS: Partial<ExpenseFields> = {
  currency: "IDR",
  odometerKm: null,
  liters: null,
  fullTank: null,
  isPreviousFillMissed: false,
  isSecondFuel: false,
  note: null,
  receiptPhotoId: null,
  importId: null,
  enteredAt: null,
};

export const reminderFieldsSchema = z.object({
  vehicleId: idSchema.nullable(),
  type: z.enum(REMINDER_TYPES),
  title: createTextSchema(100),
  dueDate: calendarDateSchema,
  noticeDays: z.array(z.union(NOTICE_DAYS.map((day) => z.literal(day)))).max(NOTICE_DAYS.length),
  repeatMonths: z.int().min(1).max(120).nullable(),
  anchorDay: z.int().min(1).max(31),
  policyId: idSchema.nullable(),
});

const recordKeySchema = z.object({ kind: z.enum(RECORD_KINDS), id: idSchema });
const stampShape = { id: z.string(), updatedAt: timestampSchema };

const changeSchema = recordKeySchema.extend({
  updatedAt: timestampSchema,
  // Validated per record by the handler, so that one invalid record blocks no other.
  fields: z
    .record(z.string(), z.unknown())
    .nullable()
    .meta({ description: "The fields of a SyncedExpense or SyncedReminder, or null for a deletion" }),
});

export const pushBodySchema = z.object({
  changes: z
    .array(changeSchema)
    .min(1)
    .max(MAX_PUSH_SIZE)
    .refine((changes) => new Set(changes.map(({ id }) => id)).size === changes.length, "An id must occur once"),
});

const refusalSchema = z
  .object({
    code: z.enum(["invalid_field", "future_date", "vehicle_not_found", "photo_missing", "managed_by_policy"]),
    field: z.string().optional(),
  })
  .meta({ id: "SyncRefusal" });

export const pushResultSchema = z.object({
  results: z.array(
    recordKeySchema.extend({
      status: z.enum(["accepted", "superseded", "refused"]),
      refusal: refusalSchema.optional(),
    }),
  ),
});

export const pullQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_SIZE).default(100),
});

export const pullResultSchema = z
  .object({
    expenses: z.array(expenseFieldsSchema.extend(stampShape).meta({ id: "SyncedExpense" })),
    reminders: z.array(reminderFieldsSchema.extend(stampShape).meta({ id: "SyncedReminder" })),
    tombstones: z.array(recordKeySchema.extend(stampShape)),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: "SyncPage" });

export type Change = z.output<typeof changeSchema>;
export type Refusal = z.output<typeof refusalSchema>;
export type ChangeResult = z.output<typeof pushResultSchema>["results"][number];
export type ExpenseFields = z.output<typeof expenseFieldsSchema>;
export type ReminderFields = z.output<typeof reminderFieldsSchema>;
