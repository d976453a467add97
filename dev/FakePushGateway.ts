import type { PushGateway, PushNotification, Unsubscribe } from "@/lib/adapters/types";

/** Delivers scripted payloads in place of the server's socket. */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<(notification: PushNotification) => void>();
  private emittedCount = 0;
  registeredToken: string | null = null;

  register(token: string): void {
    this.registeredToken = token;
  }

  onReceive(handler: (notification: PushNotification) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  unregister(): void {
    this.registeredToken = null;
  }

  /** Like the real gateway, it delivers nothing while unregistered. */
  emitClaimStatus({ claimId, title, body }: { claimId: string; title: string; body: string }): void {
    if (!this.registeredToken) return;
    const id = `scripted-${++this.emittedCount}`;
    this.handlers.forEach((handler) => handler({ id, kind: "claim", targetId: claimId, title, body, isSilent: false }));
  }
}
