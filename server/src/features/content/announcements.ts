import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../http/route";
import type { Job } from "../../jobs/job";
import { notifyAllUsers } from "../notifications/service";
import { buildStatusCondition } from "./status";
import { contentItems } from "./tables";

const MAX_PREVIEW_LENGTH = 140;

type AnnouncementContext = Pick<Context, "db" | "now">;

function getPreview(body: string): string {
  const characters = [...body.replace(/\s+/g, " ")];
  return characters.slice(0, MAX_PREVIEW_LENGTH).join("") + (characters.length > MAX_PREVIEW_LENGTH ? "…" : "");
}

/** Notifies all users of each published message, once. Call this in a transaction. */
export async function announceDueMessages(context: AnnouncementContext): Promise<void> {
  const dueMessageIds = context.db
    .select({ id: contentItems.id })
    .from(contentItems)
    .where(
      and(
        eq(contentItems.kind, "message"),
        eq(contentItems.isAnnounced, false),
        buildStatusCondition("published", context.now),
      ),
    )
    // The transaction that holds a message's lock announces it. Waiting for that one could deadlock.
    .for("no key update", { skipLocked: true });
  const messages = await context.db
    .update(contentItems)
    .set({ isAnnounced: true })
    .where(inArray(contentItems.id, dueMessageIds))
    .returning();
  for (const { id, title, body } of messages) {
    await notifyAllUsers(context, { kind: "inbox", targetId: id, title, body: getPreview(body), isSilent: false });
  }
}

/** Makes open apps reload the inbox, with no alert. */
export function refreshInboxes(context: AnnouncementContext, messageId: string): Promise<void> {
  return notifyAllUsers(context, { kind: "inbox", targetId: messageId, title: "", body: "", isSilent: true });
}

export const announceMessagesJob: Job<void> = {
  name: "announce_messages",
  schedule: "* * * * *",
  run: (dependencies) =>
    dependencies.db.transaction((db) => announceDueMessages({ db, now: dependencies.clock.getTime() })),
};
