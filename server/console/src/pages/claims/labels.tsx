import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import type { ErrorMessages } from "../../api/errors";
import { Badge, type Tone } from "../../components/Badge";

export type Claim = Schemas["StaffClaim"];
export type ClaimStatus = Schemas["ClaimStatus"];

export const STATUS_LABELS: Record<ClaimStatus, string> = {
  submitted: "Submitted",
  survey_scheduled: "Survey booked",
  surveyed: "Surveyed",
  approved: "Approved",
  rejected: "Rejected",
  in_repair: "In repair",
  repair_done: "Repair done",
  closed: "Closed",
};

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  submitted: "accent",
  survey_scheduled: "primary",
  surveyed: "primary",
  approved: "success",
  rejected: "danger",
  in_repair: "warning",
  repair_done: "success",
  closed: "neutral",
};

export const INCIDENT_LABELS: Record<Claim["type"], string> = {
  collision: "Collision",
  theft: "Theft",
  flood: "Flood",
  other: "Other damage",
};

export const ACTOR_LABELS: Record<Claim["nextActor"], string> = {
  driver: "Driver",
  insurer: "Us",
  workshop: "Workshop",
  none: "Nobody",
};

export const ACTION_LABELS: Record<Claim["nextAction"], string> = {
  book_survey: "Book a survey",
  attend_survey: "Attend the survey",
  record_survey: "Record the survey",
  send_documents: "Send documents",
  review_documents: "Review documents",
  decide_claim: "Approve or reject",
  arrange_repair: "Arrange the repair",
  finish_repair: "Finish the repair",
  collect_car: "Collect the car",
  close_claim: "Close the claim",
  none: "Nothing left to do",
};

export const CLAIM_ERROR_MESSAGES: ErrorMessages = {
  claim_changed:
    "Someone else changed this claim while you were editing, so your change was not saved. Check the history before you try again.",
  invalid_transition: "This step no longer fits the claim's status.",
  survey_not_bookable: "This claim no longer takes a survey booking.",
  slot_unavailable: "This slot has just filled or been cancelled. Choose another.",
  exceeds_sum_insured: "The amount is larger than the sum insured.",
  invalid_workshop: "Choose an active workshop or service center.",
  past_date: "Choose today or a later date.",
  document_exists: "One of these documents is already on the list.",
  document_changed: "This document has changed since you opened it. Look at it again.",
  documents_closed: "A rejected or closed claim takes no documents.",
  account_deleted: "The driver has deleted their account. Use the phone number or e-mail address.",
};

export function ClaimStatusBadge({ status }: { status: ClaimStatus }): ReactElement {
  return <Badge tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>;
}
