import { isNotNull, sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { money } from "../../db/columns";
import { users } from "../account/tables";
import { vehicles } from "../vehicles/tables";

export const RECORD_KINDS = ["expense", "reminder"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const EXPENSE_CATEGORIES = ["fuel", "service", "parts", "wash", "other"] as const;
export const REMINDER_TYPES = [
  "license",
  "registration",
  "plate_replacement",
  "parking",
  "insurance",
  "custom",
] as const;
export const NOTICE_DAYS = [30, 7, 1] as const;

const safeInteger = () => bigint({ mode: "number" });
const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** Every key includes `userId`, so an ID that a phone chose can never reach another user's record. */
const createSyncColumns = () => ({
  userId: ownerId(),
  id: uuid().notNull(),
  /** A logical clock in milliseconds since the epoch. The higher value wins a conflict. */
  updatedAt: safeInteger().notNull(),
  /** The position in the user's change sequence, which is shared by expenses, reminders and tombstones. */
  version: safeInteger().notNull(),
});

export const syncVersions = pgTable("sync_versions", {
  userId: ownerId().primaryKey(),
  version: safeInteger().notNull(),
});

export const expenses = pgTable(
  "expenses",
  {
    ...createSyncColumns(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: "cascade" }),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    date: date().notNull(),
    amount: money().notNull(),
    currency: text().notNull().default("IDR"),
    odometerKm: integer(),
    liters: numeric({ precision: 7, scale: 3, mode: "number" }),
    fullTank: boolean(),
    isPreviousFillMissed: boolean().notNull().default(false),
    isSecondFuel: boolean().notNull().default(false),
    note: text(),
    receiptPhotoId: uuid(),
    importId: uuid(),
    enteredAt: safeInteger(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.version),
    index().on(table.vehicleId),
    index().on(table.receiptPhotoId).where(isNotNull(table.receiptPhotoId)),
    check("expenses_amount_range", sql`${table.amount} > 0 and ${table.amount} <= 1000000000`),
  ],
);

export const reminders = pgTable(
  "reminders",
  {
    ...createSyncColumns(),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: "cascade" }),
    type: text({ enum: REMINDER_TYPES }).notNull(),
    title: text().notNull(),
    dueDate: date().notNull(),
    noticeDays: integer().array().$type<(typeof NOTICE_DAYS)[number][]>().notNull(),
    repeatMonths: integer(),
    anchorDay: integer().notNull(),
    policyId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.version),
    index().on(table.vehicleId),
    index().on(table.policyId).where(isNotNull(table.policyId)),
    // With the primary key, this allows one reminder per policy.
    check("reminders_policy_id_is_id", sql`${table.policyId} = ${table.id}`),
  ],
);

export const tombstones = pgTable(
  "tombstones",
  { ...createSyncColumns(), kind: text({ enum: RECORD_KINDS }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.id] }), index().on(table.userId, table.version)],
);
