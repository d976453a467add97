import { Readable } from "node:stream";
import type { Database } from "../../../db/database";
import type { Context } from "../../../http/route";
import { publishPolicyChanges } from "../changes";
import { lockRegistry } from "../registry";
import { readCsvRows } from "./csvFile";
import { parseRow, type ParsedRow, type Rejection } from "./rows";
import {
  compareWithRegistry,
  countComparedRows,
  createStagingTable,
  listComparedRows,
  lockChangedPolicies,
  stageRows,
  writeComparedRows,
  type ComparedRow,
} from "./staging";

const BATCH_SIZE = 2000;
const MAX_LISTED_ROW_COUNT = 200;

interface ImportReport {
  counts: Record<"added" | "changed" | "unchanged" | "rejected", number>;
  added: ComparedRow[];
  changed: ComparedRow[];
  rejected: Rejection[];
}

async function* parseBatches(file: Buffer): AsyncGenerator<ParsedRow[]> {
  const batch: ParsedRow[] = [];
  for await (const row of readCsvRows(file)) {
    batch.push(parseRow(row));
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

/** Stages the valid rows. Returns the number of invalid rows and the first of them. */
async function stageFile(db: Database, file: Buffer): Promise<{ invalidCount: number; rejections: Rejection[] }> {
  const rejections: Rejection[] = [];
  let invalidCount = 0;
  await createStagingTable(db);
  // The stream reads ahead, so the next batch is parsed while PostgreSQL stores this one.
  const batches: AsyncIterable<ParsedRow[]> = Readable.from(parseBatches(file), { highWaterMark: 1 });
  for await (const batch of batches) {
    const batchRejections = batch.filter((row) => "code" in row);
    invalidCount += batchRejections.length;
    rejections.push(...batchRejections.slice(0, MAX_LISTED_ROW_COUNT - rejections.length));
    await stageRows(
      db,
      batch.filter((row) => "policyNumber" in row),
    );
  }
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
