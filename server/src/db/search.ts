import { like, or, sql, type AnyColumn, type SQL } from "drizzle-orm";
import { normalizePlate } from "../domain/plate";

const TRIGRAM_LENGTH = 3;

/** Builds a LIKE pattern that matches `text` literally, at any position. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/**
 * Matches `search`, which can be a plate in any spelling, against a trigram-indexed `searchColumn`.
 * The column is in lower case, and a space precedes each of its words.
 */
export function buildSearchCondition(searchColumn: AnyColumn, search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  // The index cannot serve a pattern without a letter or digit, or a short one in the middle of a word.
  if (!/[\p{L}\p{N}]/u.test(search)) return sql`false`;
  const terms = new Set([search, normalizePlate(search) ?? search].map((term) => term.toLowerCase()));
  return or(
    ...[...terms].map((term) =>
      like(searchColumn, buildContainsPattern(term.length < TRIGRAM_LENGTH ? ` ${term}` : term)),
    ),
  );
}
