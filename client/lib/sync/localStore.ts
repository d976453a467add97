import { EXPENSE_DEFAULTS } from "../domain/expense";
import { RecordTable, type EntryUpdate, type TableView } from "./recordTable";
import { RECORD_KINDS, type RecordByKind, type RecordKind, type SyncStorage } from "./types";

const METADATA_KEY = "sync/metadata";

export interface SyncMetadata {
  /** Null until the first page was pulled. */
  cursor: number | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** The files of receipts that were taken on this phone, by photo ID. */
  receiptFileNames: Record<string, string>;
}

/** One user's records on the phone. Writes run one after another. */
export class LocalStore {
  metadata: SyncMetadata = { cursor: null, clockOffsetMs: 0, receiptFileNames: {} };
  isLoaded = false;
  private readonly tables: { [Kind in RecordKind]: RecordTable<RecordByKind[Kind]> };
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: SyncStorage,
    private readonly onChange: () => void,
  ) {
    this.tables = {
      expense: new RecordTable(storage, "sync/expense/", EXPENSE_DEFAULTS),
      reminder: new RecordTable(storage, "sync/reminder/", {}),
    };
  }

  getView<Kind extends RecordKind>(kind: Kind): TableView<RecordByKind[Kind]> {
    return this.tables[kind].view;
  }

  /** Resolves once the records are in memory. After a failed read, the next call reads again. */
  load(): Promise<void> {
    return this.enqueueTask(async () => {});
  }

  updateEntries<Kind extends RecordKind>(kind: Kind, updates: EntryUpdate<RecordByKind[Kind]>[]): Promise<void> {
    return this.enqueueTask(() => this.tables[kind].updateEntries(updates));
  }

  updateMetadata(getChanges: (metadata: SyncMetadata) => Partial<SyncMetadata>): Promise<void> {
    return this.enqueueTask(async () => {
      const metadata = { ...this.metadata, ...getChanges(this.metadata) };
      await this.storage.setItem(METADATA_KEY, JSON.stringify(metadata));
      this.metadata = metadata;
    });
  }

  /** No task runs before a successful read, or it would overwrite the records that could not be read. */
  private enqueueTask(runTask: () => Promise<void>): Promise<void> {
    const task = this.lastTask.then(async () => {
      if (!this.isLoaded) await this.readStorage();
      await runTask();
      this.onChange();
    });
    this.lastTask = task.catch(() => {});
    return task;
  }

  private async readStorage(): Promise<void> {
    const storageKeys = await this.storage.getAllKeys();
    for (const kind of RECORD_KINDS) await this.tables[kind].load(storageKeys);
    const metadataText = await this.storage.getItem(METADATA_KEY);
    if (metadataText) this.metadata = JSON.parse(metadataText);
    this.isLoaded = true;
  }
}
