import { like, or, sql, type AnyColumn, type SQL } from "drizzle-orm";
import { buildContainsPattern } from "../../db/database";
import { normalizePlate } from "../../domain/plate";

// A trigram index cannot serve a term without three adjacent letters or digits.
const INDEXABLE_TERM = /[\p{L}\p{N}]{3}/u;

/** Matches a lower-case `searchColumn` against `search`, which can be a plate in any spelling. */
export function buildSearchCondition(searchColumn: AnyColumn, search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const terms = [INDEXABLE_TERM.test(search) ? search : null, /\d/.test(search) ? normalizePlate(search) : null];
  const conditions = terms
    .filter((term) => term !== null)
    .map((term) => like(searchColumn, buildContainsPattern(term.toLowerCase())));
  return or(...conditions) ?? sql`false`;
}
