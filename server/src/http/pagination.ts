import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import { z } from "zod";
import { createNormalizedSchema, idSchema } from "./schemas";

const UUID_LENGTH = 36;

/** The sort value and ID of the last row of the previous page. */
export interface PageCursor {
  sortValue: string;
  id: string;
}

/** Query parameters of a keyset-paginated list. `sortValueSchema` validates the cursor's sort value. */
export function createPageQuerySchema(sortValueSchema: z.ZodType<string>) {
  const cursorSchema = z.object({ id: idSchema, sortValue: sortValueSchema });
  const parseCursor = (text: string): PageCursor | null =>
    cursorSchema.safeParse({ id: text.slice(0, UUID_LENGTH), sortValue: text.slice(UUID_LENGTH) }).data ?? null;
  return z.object({
    cursor: createNormalizedSchema(parseCursor, "invalid_cursor").optional(),
    limit: z.coerce.number().int().min(1).max(100).default(20),
  });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Selects the rows after `cursor` in a list ordered by `sortColumn`, then `idColumn`, both in `direction`. */
export function buildCursorCondition(
  cursor: PageCursor | undefined,
  sortColumn: AnyColumn | SQL,
  idColumn: AnyColumn,
  direction: "asc" | "desc",
): SQL | undefined {
  if (!cursor) return undefined;
  const operator = direction === "asc" ? sql`>` : sql`<`;
  return sql`(${sortColumn}, ${idColumn}) ${operator} (${cursor.sortValue}, ${cursor.id})`;
}

/** `rows` comes from a query with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortValue: (row: Row) => Date | string,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) return { items, nextCursor: null };
  const sortValue = getSortValue(lastRow);
  return { items, nextCursor: lastRow.id + (sortValue instanceof Date ? sortValue.toISOString() : sortValue) };
}
