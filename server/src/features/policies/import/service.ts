import type { Database } from "../../../db/database";
import type { Context } from "../../../http/route";
import { publishPolicyChanges } from "../changes";
import { lockRegistry } from "../registry";
import { readCsvRows } from "./csvFile";
import { parseRow, type Rejection } from "./rows";
import {
  compareWithRegistry,
  countComparedRows,
  createStagingTable,
  listComparedRows,
  lockChangedPolicies,
  stageRows,
  writeComparedRows,
  type ComparedRow,
  type StagedRow,
} from "./staging";

const BATCH_SIZE = 2000;
const MAX_LISTED_ROW_COUNT = 200;

interface ImportReport {
  counts: Record<"added" | "changed" | "unchanged" | "rejected", number>;
  added: ComparedRow[];
  changed: ComparedRow[];
  rejected: Rejection[];
}

/** Stages the valid rows. Returns the number of invalid rows and the first of them. */
async function stageFile(db: Database, file: Buffer): Promise<{ invalidCount: number; rejections: Rejection[] }> {
  const rejections: Rejection[] = [];
  let invalidCount = 0;
  const batch: StagedRow[] = [];
  await createStagingTable(db);
  for await (const row of readCsvRows(file)) {
    const parsedRow = parseRow(row);
    if ("policy" in parsedRow) {
      batch.push({ ...parsedRow.policy, rowNumber: row.rowNumber });
      if (batch.length === BATCH_SIZE) await stageRows(db, batch.splice(0));
    } else {
      invalidCount += 1;
      if (rejections.length < MAX_LISTED_ROW_COUNT) rejections.push(parsedRow.rejection);
    }
  }
  await stageRows(db, batch);
  return { invalidCount, rejections };
}

function describeOverlap({ rowNumber, policyNumber }: ComparedRow): Rejection {
  return { rowNumber, column: "startDate", value: policyNumber, code: "period_overlap" };
}

/** Reports what importing `file` would do, and leaves the registry unchanged. `db` must be a transaction. */
export async function previewImport(db: Database, file: Buffer): Promise<ImportReport> {
  const { invalidCount, rejections } = await stageFile(db, file);
  await compareWithRegistry(db);
  const { overlapping, ...counts } = await countComparedRows(db);
  const overlappingRows = await listComparedRows(db, "overlapping", MAX_LISTED_ROW_COUNT);
  return {
    counts: { ...counts, rejected: invalidCount + overlapping },
    added: await listComparedRows(db, "added", MAX_LISTED_ROW_COUNT),
    changed: await listComparedRows(db, "changed", MAX_LISTED_ROW_COUNT),
    rejected: [...rejections, ...overlappingRows.map(describeOverlap)]
      .sort((first, second) => first.rowNumber - second.rowNumber)
      .slice(0, MAX_LISTED_ROW_COUNT),
  };
}

/** Writes the added and changed rows of `file` and skips the rejected ones. */
export async function applyImport(context: Context, file: Buffer): Promise<ImportReport> {
  const { db, now } = context;
  await lockRegistry(db);
  const report = await previewImport(db, file);
  const linkedPolicies = await lockChangedPolicies(db);
  await writeComparedRows(db, now);
  await publishPolicyChanges(context, linkedPolicies);
  return report;
}
