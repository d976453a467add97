import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError, createFieldError, createIdConflictError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import type { Language } from "../account/tables";
import { notifyClaimant } from "../claims/events";
import { isAcceptingDocuments, refreshNextAction } from "../claims/nextAction";
import type { ClaimRow } from "../claims/tables";
import { attachPhotos, releasePhotos } from "../photos/service";
import { photos } from "../photos/tables";
import { lockClaim, type Principal } from "./access";
import type { DocumentRequest, DocumentReview } from "./staffSchemas";
import { claimDocuments, type DocumentKind } from "./tables";
import type { StaffContext } from "./transitions";

type DocumentRow = typeof claimDocuments.$inferSelect;

/** `id` is the claim's. */
interface DocumentParams {
  id: string;
  documentId: string;
}

const DOCUMENT_NAMES: Record<DocumentKind, Record<Language, string>> = {
  driver_license: { en: "driver's license (SIM)", id: "SIM" },
  registration: { en: "vehicle registration (STNK)", id: "STNK" },
  id_card: { en: "ID card (KTP)", id: "KTP" },
  police_report: { en: "police report", id: "surat keterangan polisi" },
  other: { en: "document", id: "dokumen" },
};

function joinNames(documents: DocumentRow[], language: Language): string {
  return documents.map(({ kind, name }) => name ?? DOCUMENT_NAMES[kind][language]).join(", ");
}

function assertAcceptingDocuments(claim: ClaimRow): void {
  if (isAcceptingDocuments(claim)) return;
  throw new ApiError(409, "documents_closed", `Claim takes no documents: status=${claim.status}`);
}

function createDocumentChangedError({ id, status }: DocumentRow): ApiError {
  return new ApiError(409, "document_changed", `Document has changed: id=${id} status=${status}`);
}

async function lockDocument(
  context: { db: Database } & Principal,
  { id, documentId }: DocumentParams,
): Promise<{ claim: ClaimRow; document: DocumentRow }> {
  const claim = await lockClaim(context, id);
  const [document] = await context.db
    .select()
    .from(claimDocuments)
    .where(and(eq(claimDocuments.id, documentId), eq(claimDocuments.claimId, id)));
  if (!document) throw createNotFoundError("Document", documentId);
  return { claim, document };
}

export async function requestDocuments(
  context: StaffContext,
  claimId: string,
  { kinds, otherName }: DocumentRequest,
): Promise<void> {
  const { db, now, staffId } = context;
  const claim = await lockClaim(context, claimId);
  assertAcceptingDocuments(claim);
  if (!claim.userId) throw new ApiError(409, "account_deleted", `Claim has no account: id=${claimId}`);
  if (kinds.includes("other") && !otherName) throw createFieldError("otherName", "required", "Name is required");

  const requests = [...new Set(kinds)].map((kind) => ({ kind, name: kind === "other" ? otherName : null }));
  const existingDocuments = await db.select().from(claimDocuments).where(eq(claimDocuments.claimId, claimId));
  if (requests.some(({ kind, name }) => existingDocuments.some((row) => row.kind === kind && row.name === name))) {
    throw new ApiError(409, "document_exists", `A document is already requested: kinds=${kinds.join(",")}`);
  }

  const documents = await db
    .insert(claimDocuments)
    .values(requests.map((request) => ({ ...request, claimId, status: "requested" as const, staffId, updatedAt: now })))
    .returning();
  await refreshNextAction(context, claim);
  await notifyClaimant(context, claim, {
    en: `Please send a photo of: ${joinNames(documents, "en")}.`,
    id: `Mohon kirim foto: ${joinNames(documents, "id")}.`,
  });
}

/** Call this in a transaction. A repeat with the same photo changes nothing, and a new photo replaces the old one. */
export async function submitDocument(
  context: Pick<Context, "db" | "now"> & { userId: string },
  params: DocumentParams,
  photoId: string,
): Promise<void> {
  const { db, now, userId } = context;
  const { claim, document } = await lockDocument(context, params);
  if (document.photoId === photoId) return;
  assertAcceptingDocuments(claim);
  if (document.status === "accepted") throw createDocumentChangedError(document);

  await attachPhotos(db, { ids: [photoId], userId, purpose: "document" });
  if ((await db.$count(claimDocuments, eq(claimDocuments.photoId, photoId))) > 0) {
    throw createIdConflictError("Photo", photoId);
  }
  await db
    .update(claimDocuments)
    .set({ status: "submitted", photoId, retakeReason: null, updatedAt: now })
    .where(eq(claimDocuments.id, document.id));
  if (document.photoId) await releasePhotos(context, eq(photos.id, document.photoId));
  await refreshNextAction(context, claim);
  await notifyClaimant(context, claim);
}

export async function reviewDocument(
  context: StaffContext,
  params: DocumentParams,
  review: DocumentReview,
): Promise<void> {
  const { db, now, staffId } = context;
  const { claim, document } = await lockDocument(context, params);
  assertAcceptingDocuments(claim);
  if (document.status !== "submitted" || document.photoId !== review.photoId) {
    throw createDocumentChangedError(document);
  }

  await db
    .update(claimDocuments)
    .set({ ...review, staffId, updatedAt: now })
    .where(eq(claimDocuments.id, document.id));
  await refreshNextAction(context, claim);
  const names = { en: joinNames([document], "en"), id: joinNames([document], "id") };
  const body =
    review.status === "accepted"
      ? { en: `We accepted your ${names.en}.`, id: `Foto ${names.id} Anda sudah kami terima.` }
      : {
          en: `Please photograph your ${names.en} again: ${review.retakeReason}`,
          id: `Mohon foto ulang ${names.id} Anda: ${review.retakeReason}`,
        };
  await notifyClaimant(context, claim, body);
}

export async function withdrawDocumentRequest(context: StaffContext, params: DocumentParams): Promise<void> {
  const { claim, document } = await lockDocument(context, params);
  assertAcceptingDocuments(claim);
  if (document.status !== "requested") throw createDocumentChangedError(document);

  await context.db.delete(claimDocuments).where(eq(claimDocuments.id, document.id));
  if (document.photoId) await releasePhotos(context, eq(photos.id, document.photoId));
  await refreshNextAction(context, claim);
  await notifyClaimant(context, claim);
}
