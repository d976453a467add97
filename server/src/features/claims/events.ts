import { eq, sql } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { Context } from "../../http/route";
import type { Language } from "../account/tables";
import { notifyUser } from "../notifications/service";
import { refreshNextAction } from "./nextAction";
import { claimEvents, claims, type ClaimEventKind, type ClaimRow, type ClaimStatus } from "./tables";

const PUSH_BODIES: Record<ClaimStatus | Exclude<ClaimEventKind, "status_changed">, Record<Language, string>> = {
  submitted: {
    en: "We have your report. Book a survey to continue.",
    id: "Laporan Anda sudah kami terima. Pesan jadwal survei untuk melanjutkan.",
  },
  survey_scheduled: { en: "Your survey is booked.", id: "Survei Anda sudah dijadwalkan." },
  survey_rescheduled: { en: "Your survey has a new time.", id: "Jadwal survei Anda berubah." },
  survey_cancelled: {
    en: "We had to cancel your survey. Please book a new time.",
    id: "Survei Anda terpaksa kami batalkan. Silakan pesan jadwal baru.",
  },
  surveyed: {
    en: "The survey is done. We are reviewing your claim.",
    id: "Survei selesai. Klaim Anda sedang kami tinjau.",
  },
  approved: { en: "Your claim is approved.", id: "Klaim Anda disetujui." },
  rejected: {
    en: "Your claim was rejected. Open it to see why.",
    id: "Klaim Anda ditolak. Buka untuk melihat alasannya.",
  },
  in_repair: { en: "Your car is being repaired.", id: "Mobil Anda sedang diperbaiki." },
  repair_updated: { en: "There is news about your repair.", id: "Ada kabar terbaru tentang perbaikan mobil Anda." },
  repair_done: { en: "The repair is done.", id: "Perbaikan sudah selesai." },
  closed: { en: "Your claim is closed.", id: "Klaim Anda sudah ditutup." },
};

export interface NewClaimEvent {
  claimId: string;
  /** The claim's status after the event. */
  status: ClaimStatus;
  /** Defaults to `status_changed`. */
  kind?: ClaimEventKind;
  note?: string;
  /** Omitted when the driver makes the change. */
  staffId?: string;
  /** Refreshes the app without an alert. */
  isSilent?: boolean;
}

/** Without `body`, the push only refreshes the app. A claim whose account is deleted has no recipient. */
export async function notifyClaimant(
  context: Pick<Context, "db" | "now">,
  { id, userId, claimNumber }: ClaimRow,
  body?: Record<Language, string>,
): Promise<void> {
  if (!userId) return;
  const text = body && {
    en: { title: `Claim ${claimNumber}`, body: body.en },
    id: { title: `Klaim ${claimNumber}`, body: body.id },
  };
  await notifyUser(context, { userId, kind: "claim", targetId: id, text });
}

/** Refuses a staff edit that is based on an older state of the claim. The caller holds the claim's row lock. */
export function assertClaimVersion(claim: ClaimRow, version: number): void {
  if (claim.version === version) return;
  throw new ApiError(409, "claim_changed", `Claim has changed: version=${version} currentVersion=${claim.version}`);
}

/**
 * Sets the claim's status, version and next action, adds the event and sends the push.
 * Call this in the transaction that makes the change, after the claim's other columns are written.
 */
export async function recordClaimEvent(
  context: Pick<Context, "db" | "now">,
  { claimId, status, kind = "status_changed", note, staffId, isSilent = false }: NewClaimEvent,
): Promise<ClaimRow> {
  const { db, now } = context;
  const claim = getOnlyRow(
    await db
      .update(claims)
      .set({ status, version: sql`${claims.version} + 1` })
      .where(eq(claims.id, claimId))
      .returning(),
  );
  const { workshopId, repairEta } = claim;
  await db.insert(claimEvents).values({ claimId, kind, status, at: now, note, workshopId, repairEta, staffId });
  await notifyClaimant(context, claim, isSilent ? undefined : PUSH_BODIES[kind === "status_changed" ? status : kind]);
  return refreshNextAction(context, claim);
}
