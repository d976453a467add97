import { isNotNull } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { users } from "../account/tables";

export const PHOTO_PURPOSES = ["claim", "document", "receipt", "content"] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    /** Null for staff uploads, and for claim photos that outlive the account. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Set when a record first refers to the photo. It decides who may read it. */
    purpose: text({ enum: PHOTO_PURPOSES }),
    /** Null while a record refers to the photo. */
    expiresAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt).where(isNotNull(table.expiresAt))],
);
