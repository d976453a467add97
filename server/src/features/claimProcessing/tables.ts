import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { claims } from "../claims/tables";
import { photos } from "../photos/tables";
import { staffAccounts } from "../staff/tables";

export const DOCUMENT_KINDS = ["driver_license", "registration", "id_card", "police_report", "other"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = ["requested", "submitted", "accepted"] as const;

const claimReference = () =>
  uuid()
    .notNull()
    .references(() => claims.id);

/** Gives rows a total order, also within one millisecond. */
const sequence = () => bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity();

export const claimDocuments = pgTable(
  "claim_documents",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    claimId: claimReference(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    /** Names a document of the kind `other`. */
    name: text(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    photoId: uuid()
      .references(() => photos.id)
      .unique("claim_documents_one_per_photo"),
    /** Why staff asked for another photo. */
    retakeReason: text(),
    /** The staff member who last requested or reviewed the document. */
    staffId: uuid()
      .notNull()
      .references(() => staffAccounts.id),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.claimId)],
);

export const claimMessages = pgTable(
  "claim_messages",
  {
    id: uuid().primaryKey(),
    sequence: sequence(),
    claimId: claimReference(),
    /** Null when the driver wrote the message. */
    staffId: uuid().references(() => staffAccounts.id),
    body: text().notNull(),
    /** When the other side read the message. */
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.claimId, table.sequence),
    index("claim_messages_unread_by_staff_index")
      .on(table.claimId)
      .where(sql`${table.readAt} is null and ${table.staffId} is null`),
  ],
);

/** Internal to staff. No driver route reads this table. */
export const claimNotes = pgTable(
  "claim_notes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    claimId: claimReference(),
    staffId: uuid()
      .notNull()
      .references(() => staffAccounts.id),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.claimId)],
);
