import { and, asc, desc, eq, exists, getTableColumns, inArray, ne, type SQL } from "drizzle-orm";
import { alias, union } from "drizzle-orm/pg-core";
import type { z } from "zod";
import type { Database } from "../../db/database";
import { buildSearchCondition } from "../../db/search";
import { buildCursorCondition, buildPage } from "../../http/pagination";
import { claims } from "../claims/tables";
import { buildUnreadCondition, selectUnreadCount } from "./messages";
import type { queueItemSchema, QueueQuery } from "./staffSchemas";
import { claimMessages } from "./tables";

const MAX_WAITING_COUNT = 100;

const otherClaims = alias(claims, "other_claims");

function selectUnreadClaimIds(db: Database) {
  return db.selectDistinct({ id: claimMessages.claimId }).from(claimMessages).where(buildUnreadCondition("staff"));
}

function buildFilterCondition(db: Database, { search, status, nextActor, hasUnreadMessages }: QueueQuery): SQL {
  const condition = and(
    buildSearchCondition(claims.searchText, search),
    status && eq(claims.status, status),
    nextActor && eq(claims.nextActor, nextActor),
    hasUnreadMessages && inArray(claims.id, selectUnreadClaimIds(db)),
  );
  return condition ?? ne(claims.status, "closed");
}

/** Without a filter, the open claims. The longest wait comes first; a search or closed claims, the latest change. */
export async function listQueue(
  db: Database,
  query: QueueQuery,
): Promise<{ items: z.infer<typeof queueItemSchema>[]; nextCursor: string | null }> {
  const direction = query.search || query.status === "closed" ? "desc" : "asc";
  const sameDayClaims = db
    .select({ id: otherClaims.id })
    .from(otherClaims)
    .where(
      and(
        eq(otherClaims.policyId, claims.policyId),
        eq(otherClaims.incidentDate, claims.incidentDate),
        ne(otherClaims.id, claims.id),
      ),
    );
  const rows = await db
    .select({
      ...getTableColumns(claims),
      unreadMessageCount: selectUnreadCount(db, "staff"),
      hasSameDayClaim: exists(sameDayClaims).mapWith(Boolean),
    })
    .from(claims)
    .where(
      and(
        buildFilterCondition(db, query),
        buildCursorCondition(query.cursor, claims.waitingSince, claims.id, direction),
      ),
    )
    .orderBy(...[claims.waitingSince, claims.id].map(direction === "asc" ? asc : desc))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, ({ waitingSince }) => waitingSince);
}

/** Counts the claims on which the insurer acts next or has an unread message, up to MAX_WAITING_COUNT. */
export async function countWaitingClaims(db: Database): Promise<number> {
  const waitingClaims = await union(
    db.select({ id: claims.id }).from(claims).where(eq(claims.nextActor, "insurer")).limit(MAX_WAITING_COUNT),
    selectUnreadClaimIds(db).limit(MAX_WAITING_COUNT),
  );
  return Math.min(waitingClaims.length, MAX_WAITING_COUNT);
}
