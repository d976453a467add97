import type { Client } from "openapi-fetch";
import type { components, paths } from "../api/schema";
import type { Expense } from "../domain/expense";
import type { Reminder } from "../domain/reminder";

export interface RecordByKind {
  expense: Expense;
  reminder: Reminder;
}

export type RecordKind = keyof RecordByKind;
export const RECORD_KINDS: RecordKind[] = ["expense", "reminder"];

export type Refusal = components["schemas"]["SyncRefusal"];
export type SyncPage = components["schemas"]["SyncPage"];
export type SyncApi = Pick<Client<paths>, "GET" | "POST">;
export type SyncState = "synced" | "pending" | "refused";

export interface Revision<Item> {
  updatedAt: number;
  /** Null in a tombstone. */
  record: Item | null;
}

export interface PendingRevision<Item> extends Revision<Item> {
  refusal?: Refusal;
}

/** A pull writes only `synced` and an edit only `pending`, so neither can overwrite the other. */
export interface Entry<Item> {
  /** The last state that the server is known to hold. */
  synced?: Revision<Item>;
  /** The local change that the server has not acknowledged. */
  pending?: PendingRevision<Item>;
}

export type RefusedRecord = {
  [Kind in RecordKind]: { kind: Kind; record: RecordByKind[Kind]; refusal: Refusal };
}[RecordKind];

/** The part of AsyncStorage that sync uses. */
export interface SyncStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
}

export interface ReceiptFiles {
  /** Rejects only if another attempt could succeed. The server refuses an expense whose receipt it does not have. */
  uploadReceipt(photoId: string, fileName: string): Promise<void>;
  deleteReceipt(photoId: string, fileName: string): void;
}
