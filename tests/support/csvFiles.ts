import { parseExpenseCsv, type ParsedFile } from "@/lib/import/parseExpenseCsv";
import type { ImportAnswers } from "@/lib/import/types";

/** Parses a file that is expected to import. */
export function parseCsvLines(lines: string[], answers?: ImportAnswers): ParsedFile {
  const result = parseExpenseCsv(lines.join("\n"), answers);
  if (result.status !== "parsed") throw new Error(`Expected status=parsed: result=${JSON.stringify(result)}`);
  return result;
}
