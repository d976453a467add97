import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import type { Context } from "../../http/route";
import type { Language } from "../account/tables";
import { notifyUser } from "../notifications/service";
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

/** Sets the claim's status, adds the event and sends the push. Call this in the transaction that makes the change. */
export async function recordClaimEvent(
  { db, now }: Pick<Context, "db" | "now">,
  { claimId, status, kind = "status_changed", note, staffId, isSilent = false }: NewClaimEvent,
): Promise<ClaimRow> {
  const claim = getOnlyRow(await db.update(claims).set({ status }).where(eq(claims.id, claimId)).returning());
  await db.insert(claimEvents).values({ claimId, kind, status, at: now, note, staffId });

  if (claim.userId) {
    const body = PUSH_BODIES[kind === "status_changed" ? status : kind];
    const text = {
      en: { title: `Claim ${claim.claimNumber}`, body: body.en },
      id: { title: `Klaim ${claim.claimNumber}`, body: body.id },
    };
    await notifyUser(
      { db, now },
      { userId: claim.userId, kind: "claim", targetId: claimId, text: isSilent ? undefined : text },
    );
  }
  return claim;
}
