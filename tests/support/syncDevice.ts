import createClient from "openapi-fetch";
import type { paths } from "../../client/lib/api/schema";
import { SyncEngine } from "../../client/lib/sync/syncEngine";
import type { ReceiptFiles } from "../../client/lib/sync/types";
import { createMemoryStorage } from "./memoryStorage";

export type NetworkFault = "offline" | "lostResponse" | "repeatedRequest";

/** A phone reduced to its sync engine, with its own storage, clock and network. */
export class SyncDevice {
  readonly storage = createMemoryStorage();
  clockErrorMs = 0;
  fault: NetworkFault | null = null;
  /** Runs after the server has handled a push, before the engine sees the response. */
  onPush: (() => Promise<void>) | null = null;
  engine: SyncEngine;

  constructor(
    private readonly connection: { baseUrl: string; headers?: Record<string, string> },
    private readonly receiptFiles?: ReceiptFiles,
  ) {
    this.engine = this.createEngine();
  }

  get expenses() {
    return this.engine.getSnapshot().expense.records;
  }

  get reminders() {
    return this.engine.getSnapshot().reminder.records;
  }

  async restartApp() {
    this.engine = this.createEngine();
    await this.engine.load();
  }

  async syncRecords(fault: NetworkFault | null = null) {
    this.fault = fault;
    return this.engine.syncRecords();
  }

  private createEngine() {
    return new SyncEngine({
      storage: this.storage,
      api: createClient<paths>({ ...this.connection, fetch: (request) => this.sendRequest(request) }),
      getTime: () => Date.now() + this.clockErrorMs,
      receiptFiles: this.receiptFiles,
    });
  }

  private async sendRequest(request: Request) {
    if (this.fault === "offline") throw new TypeError("Network request failed");
    if (request.method === "GET") return fetch(request);
    if (this.fault === "repeatedRequest") await (await fetch(request.clone())).text();
    const response = await fetch(request);
    await this.onPush?.();
    if (this.fault !== "lostResponse") return response;
    await response.text();
    throw new TypeError("Network request failed");
  }
}
