import { and, eq } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { ApiError, createFieldError, createIdConflictError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { lockUser } from "../account/lock";
import { users } from "../account/tables";
import { notifyUser } from "../notifications/service";
import { consumeRateLimit, type RateLimit } from "../rateLimits/service";
import { vehicles } from "../vehicles/tables";
import { buildQuoteNotificationText } from "./notificationText";
import type { QuoteInput, QuoteTransition } from "./schemas";
import { quoteEvents, quotes, type DriverResponse, type Quote, type QuoteState } from "./tables";

const REQUESTS_PER_USER: RateLimit = { name: "quote_request_user", maxAttempts: 20, windowSeconds: 86_400 };

/** Staff can revise an offer until the quote is closed. */
export const NEXT_STATES: Record<QuoteState, QuoteState[]> = {
  sent: ["in_review", "offered", "closed"],
  in_review: ["offered", "closed"],
  offered: ["offered", "closed"],
  closed: [],
};

type DriverContext = Context & { userId: string };

/** Returns the result of an earlier request with this ID, or throws if that request was a different one. */
async function findRepeatedQuote({ db, userId }: DriverContext, input: QuoteInput): Promise<Quote | undefined> {
  const [quote] = await db.select().from(quotes).where(eq(quotes.id, input.id));
  if (!quote) return undefined;
  const isSameRequest =
    quote.userId === userId &&
    (quote.vehicleId === null || quote.vehicleId === input.vehicleId) &&
    (["sumInsured", "coverage", "city", "phone"] as const).every((name) => quote[name] === input[name]);
  if (!isSameRequest) throw createIdConflictError("Quote", input.id);
  return quote;
}

/** Returns undefined if a concurrent request has taken the ID. */
async function insertQuote({ db, now, userId }: DriverContext, input: QuoteInput): Promise<Quote | undefined> {
  await lockUser(db, userId);
  const [snapshot] = await db
    .select({
      plate: vehicles.plate,
      make: vehicles.make,
      model: vehicles.model,
      year: vehicles.year,
      driverName: users.name,
    })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.userId))
    .where(and(eq(vehicles.id, input.vehicleId), eq(vehicles.userId, userId)));
  if (!snapshot) throw createNotFoundError("Vehicle", input.vehicleId);
  const [quote] = await db
    .insert(quotes)
    .values({ ...input, ...snapshot, userId, state: "sent", createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (quote) await db.insert(quoteEvents).values({ quoteId: quote.id, type: "sent", at: now });
  return quote;
}

export async function createQuote(context: DriverContext, input: QuoteInput): Promise<Quote> {
  const repeatedQuote = await findRepeatedQuote(context, input);
  if (repeatedQuote) return repeatedQuote;
  await consumeRateLimit(context, REQUESTS_PER_USER, context.userId);
  const quote = await context.db.transaction((db) => insertQuote({ ...context, db }, input));
  return quote ?? createQuote(context, input);
}

async function lockQuote(db: Database, id: string): Promise<Quote | undefined> {
  const [quote] = await db.select().from(quotes).where(eq(quotes.id, id)).for("no key update");
  return quote;
}

async function updateQuote(db: Database, quote: Quote, values: Partial<typeof quotes.$inferInsert>): Promise<Quote> {
  return getOnlyRow(
    await db
      .update(quotes)
      .set({ ...values, version: quote.version + 1 })
      .where(eq(quotes.id, quote.id))
      .returning(),
  );
}

export function respondToOffer(context: DriverContext, id: string, driverResponse: DriverResponse): Promise<Quote> {
  const { userId, now } = context;
  return context.db.transaction(async (db) => {
    const quote = await lockQuote(db, id);
    if (quote?.userId !== userId) throw createNotFoundError("Quote", id);
    if (quote.driverResponse === driverResponse) return quote;
    if (quote.state !== "offered") {
      throw new ApiError(409, "quote_not_offered", `Quote has no open offer: state=${quote.state}`);
    }
    await db.insert(quoteEvents).values({ quoteId: id, type: driverResponse, at: now });
    return updateQuote(db, quote, { driverResponse, state: driverResponse === "no_thanks" ? "closed" : "offered" });
  });
}

export async function applyTransition(
  context: Context & { staffId: string },
  id: string,
  transition: QuoteTransition,
): Promise<void> {
  const { db, now, staffId } = context;
  const { state, version } = transition;
  // Deleting the vehicle or the account locks the user and then the quote. The same order here prevents a deadlock.
  const [owner] = await db.select({ userId: quotes.userId }).from(quotes).where(eq(quotes.id, id));
  if (owner) await lockUser(db, owner.userId);
  const quote = await lockQuote(db, id);
  if (!quote) throw createNotFoundError("Quote", id);
  if (quote.version !== version) {
    throw new ApiError(409, "version_conflict", `Quote has changed: expected=${version} actual=${quote.version}`);
  }
  if (!NEXT_STATES[quote.state].includes(state)) {
    throw new ApiError(409, "invalid_transition", `Invalid quote transition: from=${quote.state} to=${state}`);
  }
  const premiumOffer = state === "offered" ? transition.premiumOffer : undefined;
  if (premiumOffer && premiumOffer > quote.sumInsured) {
    throw createFieldError("premiumOffer", "premium_too_large", `premiumOffer exceeds sumInsured=${quote.sumInsured}`);
  }

  const note = (state !== "in_review" && transition.note) || null;
  const updatedQuote = await updateQuote(db, quote, { state, premiumOffer, staffNote: note });
  await db.insert(quoteEvents).values({ quoteId: id, type: state, premiumOffer, note, at: now, staffId });
  await notifyUser(context, {
    userId: quote.userId,
    kind: "quote",
    targetId: id,
    text: buildQuoteNotificationText(updatedQuote),
  });
}
