import type { LocalPhoto, Position } from "@/lib/adapters/types";
import type { Schemas } from "@/lib/api/types";
import type { TimeZone } from "@/lib/i18n/format";
import { formatZonedInstant, getIncidentTimeZone } from "./incidentTime";

export const MAX_CLAIM_PHOTO_COUNT = 10;
export const WIZARD_STEPS = ["policy", "incident", "photos", "survey", "review"] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];
export type IncidentType = Schemas["ClaimReport"]["type"];
export type PhotoPrompt = Schemas["ClaimReport"]["photos"][number]["prompt"];

const PHOTO_PROMPTS: Record<IncidentType, PhotoPrompt[]> = {
  collision: ["whole_car", "close_up", "plate", "scene"],
  theft: ["parking_spot", "registration"],
  flood: ["whole_car", "water_level", "plate", "scene"],
  other: ["whole_car", "close_up", "plate", "scene"],
};

export interface DraftPhoto extends LocalPhoto {
  prompt: PhotoPrompt;
  uploadState: "pending" | "uploaded" | "refused";
}

export interface SurveyChoice {
  slotId: string;
  start: string;
  location: Schemas["SurveyLocation"];
}

export interface ClaimDraft {
  /** Also the claim's ID, which makes a repeated submission harmless. */
  id: string;
  /** `queued` waits in the outbox. `posted` may have reached the server, so it can no longer be edited. */
  state: "editing" | "queued" | "posted";
  createdAt: string;
  step: WizardStep;
  policyId?: string;
  incidentDate?: string;
  incidentTime?: string;
  timeZone: TimeZone;
  position?: Position;
  landmark: string;
  type?: IncidentType;
  description: string;
  hasInjuries?: boolean;
  isDrivable?: boolean;
  otherPartyName: string;
  otherPartyPhone: string;
  otherPartyPlate: string;
  otherPartyInsurer: string;
  photos: DraftPhoto[];
  /** Set while the camera is open, because Android can end the app meanwhile. */
  pendingPhotoPrompt?: PhotoPrompt;
  survey?: SurveyChoice;
  /** The error code with which the server refused the last submission. */
  refusalCode?: string;
}

export function createClaimDraft(id: string, now: Date): ClaimDraft {
  return {
    id,
    state: "editing",
    createdAt: now.toISOString(),
    step: "policy",
    timeZone: getIncidentTimeZone(-now.getTimezoneOffset()),
    landmark: "",
    description: "",
    otherPartyName: "",
    otherPartyPhone: "",
    otherPartyPlate: "",
    otherPartyInsurer: "",
    photos: [],
  };
}

/** A draft that was opened and left without input is not worth keeping. */
export function isDraftBlank({ type, incidentDate, position, description }: ClaimDraft): boolean {
  return !type && !incidentDate && !position && description === "";
}

export function getIncidentInstant({ incidentDate, incidentTime, timeZone }: ClaimDraft): string | undefined {
  return incidentDate && incidentTime ? formatZonedInstant(incidentDate, incidentTime, timeZone) : undefined;
}

/** The suggested photos that are still missing, or a free choice once all are taken. */
export function listOpenPrompts({ type = "other", photos }: ClaimDraft): PhotoPrompt[] {
  const missingPrompts = PHOTO_PROMPTS[type].filter((prompt) => !photos.some((photo) => photo.prompt === prompt));
  const prompts: PhotoPrompt[] = missingPrompts.length > 0 ? missingPrompts : ["other"];
  return prompts.slice(0, MAX_CLAIM_PHOTO_COUNT - photos.length);
}

export type DraftProblem =
  | "policyMissing"
  | "typeMissing"
  | "dateMissing"
  | "timeMissing"
  | "timeInFuture"
  | "policyNotActive"
  | "positionMissing"
  | "descriptionMissing"
  | "photoMissing"
  | "photoRefused";

/** What blocks each step, in the order of its fields. */
export function listDraftProblems(
  draft: ClaimDraft,
  { now, isKnownUncovered }: { now: Date; isKnownUncovered: boolean },
): Record<WizardStep, DraftProblem[]> {
  const incidentAt = getIncidentInstant(draft);
  const listFailed = (checks: Partial<Record<DraftProblem, boolean>>): DraftProblem[] =>
    (Object.keys(checks) as DraftProblem[]).filter((problem) => checks[problem]);

  return {
    policy: listFailed({ policyMissing: !draft.policyId }),
    incident: listFailed({
      typeMissing: !draft.type,
      descriptionMissing: draft.description.trim() === "",
      dateMissing: !draft.incidentDate,
      timeMissing: !draft.incidentTime,
      timeInFuture: incidentAt !== undefined && new Date(incidentAt) > now,
      policyNotActive: isKnownUncovered,
      positionMissing: !draft.position,
    }),
    photos: listFailed({
      photoMissing: draft.photos.length === 0,
      photoRefused: draft.photos.some(({ uploadState }) => uploadState === "refused"),
    }),
    survey: [],
    review: [],
  };
}

/** Equal drafts give equal reports, which is how the server recognizes a retry. */
export function buildClaimReport(draft: ClaimDraft): Schemas["ClaimReport"] {
  const { id, policyId, position, type } = draft;
  const incidentAt = getIncidentInstant(draft);
  if (!policyId || !incidentAt || !position || !type) throw new Error(`Claim draft is incomplete: id=${id}`);
  const omitBlank = (text: string): string | undefined => text.trim() || undefined;

  return {
    id,
    policyId,
    incidentAt,
    lat: position.lat,
    lng: position.lng,
    landmark: omitBlank(draft.landmark),
    type,
    description: draft.description,
    hasInjuries: draft.hasInjuries,
    isDrivable: draft.isDrivable,
    otherPartyName: omitBlank(draft.otherPartyName),
    otherPartyPhone: omitBlank(draft.otherPartyPhone),
    otherPartyPlate: omitBlank(draft.otherPartyPlate),
    otherPartyInsurer: omitBlank(draft.otherPartyInsurer),
    photos: draft.photos.map((photo) => ({ id: photo.id, prompt: photo.prompt })),
    surveySlotId: draft.survey?.slotId,
  };
}

const STEP_BY_REFUSAL_CODE: Record<string, WizardStep> = {
  policy_unlinked: "policy",
  policy_not_active: "incident",
  future_incident: "incident",
  photo_refused: "photos",
};

/** The step at which the driver can correct a refusal. */
export function getRefusalStep(refusalCode: string): WizardStep {
  return STEP_BY_REFUSAL_CODE[refusalCode] ?? "review";
}
