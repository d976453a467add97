import { and, desc, eq, isNotNull, isNull, lt, lte, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Database } from "../../db/database";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/errors";
import { buildPage } from "../../http/pagination";
import type { Context } from "../../http/route";
import { notifyClaimant } from "../claims/events";
import { claims } from "../claims/tables";
import { staffAccounts } from "../staff/tables";
import { getClaim, lockClaim, type Principal } from "./access";
import type { claimMessageSchema, messagePageQuerySchema } from "./schemas";
import { claimMessages } from "./tables";

type MessageContext = Pick<Context, "db" | "now"> & Principal;

/** Selects the messages that the other side wrote and the reader has not opened. */
export function buildUnreadCondition(reader: "driver" | "staff"): SQL | undefined {
  const isFromOtherSide = reader === "driver" ? isNotNull(claimMessages.staffId) : isNull(claimMessages.staffId);
  return and(isNull(claimMessages.readAt), isFromOtherSide);
}

/** A column for a query on `claims`. */
export function selectUnreadCount(db: Database, reader: "driver" | "staff"): SQL<number> {
  return db.$count(claimMessages, and(eq(claimMessages.claimId, claims.id), buildUnreadCondition(reader)));
}

/** Newest first. */
export async function listMessages(
  context: MessageContext,
  claimId: string,
  { cursor, limit }: z.infer<typeof messagePageQuerySchema>,
): Promise<{ items: z.infer<typeof claimMessageSchema>[]; nextCursor: string | null }> {
  await getClaim(context, claimId);
  const rows = await context.db
    .select({ message: claimMessages, staffName: staffAccounts.name })
    .from(claimMessages)
    .leftJoin(staffAccounts, eq(staffAccounts.id, claimMessages.staffId))
    .where(and(eq(claimMessages.claimId, claimId), cursor && lt(claimMessages.sequence, Number(cursor.sortValue))))
    .orderBy(desc(claimMessages.sequence))
    .limit(limit + 1);
  const messages = rows.map(({ message, staffName }) => ({ ...message, staffName, isRead: message.readAt !== null }));
  return buildPage(messages, limit, ({ sequence }) => String(sequence));
}

/** Call this in a transaction. A repeat with the same ID and body changes nothing. */
export async function sendMessage(
  context: MessageContext,
  claimId: string,
  { id, body }: { id: string; body: string },
): Promise<void> {
  const { db, now, staffId = null } = context;
  const claim = await lockClaim(context, claimId);
  const inserted = await db
    .insert(claimMessages)
    .values({ id, claimId, staffId, body, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: claimMessages.id });
  if (inserted.length === 0) {
    const [existing] = await db.select().from(claimMessages).where(eq(claimMessages.id, id));
    if (existing?.claimId === claimId && existing.staffId === staffId && existing.body === body) return;
    throw createIdConflictError("Message", id);
  }

  if (!claim.userId) throw new ApiError(409, "account_deleted", `Claim has no account: id=${claimId}`);
  const alertBody = staffId ? { en: `New message: ${body}`, id: `Pesan baru: ${body}` } : undefined;
  await notifyClaimant(context, claim, alertBody);
}

/** Call this in a transaction. A message that arrived after `lastMessageId` stays unread. */
export async function markMessagesRead(context: MessageContext, claimId: string, lastMessageId: string): Promise<void> {
  const { db, now, staffId } = context;
  const claim = await lockClaim(context, claimId);
  const isInThread = eq(claimMessages.claimId, claimId);
  const [lastMessage] = await db
    .select()
    .from(claimMessages)
    .where(and(isInThread, eq(claimMessages.id, lastMessageId)));
  if (!lastMessage) throw createNotFoundError("Message", lastMessageId);

  const marked = await db
    .update(claimMessages)
    .set({ readAt: now })
    .where(
      and(
        isInThread,
        lte(claimMessages.sequence, lastMessage.sequence),
        buildUnreadCondition(staffId ? "staff" : "driver"),
      ),
    )
    .returning({ id: claimMessages.id });
  if (marked.length > 0) await notifyClaimant(context, claim);
}
