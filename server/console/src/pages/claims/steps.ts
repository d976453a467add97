import { api, readData, type Schemas } from "../../api/client";
import type { FormValues } from "../../components/Form";
import { parseMoney } from "../../format";
import type { Claim } from "./labels";

export type Step = Schemas["ClaimTransition"]["status"] | "book_survey" | "update_repair";

export const STEP_LABELS: Record<Step, { action: string; success: string }> = {
  book_survey: { action: "Book survey", success: "Survey booked" },
  surveyed: { action: "Mark surveyed", success: "Survey recorded" },
  approved: { action: "Approve", success: "Claim approved" },
  rejected: { action: "Reject", success: "Claim rejected" },
  in_repair: { action: "Start repair", success: "Repair started" },
  update_repair: { action: "Update repair", success: "Repair updated" },
  repair_done: { action: "Mark repair done", success: "Repair marked as done" },
  closed: { action: "Close claim", success: "Claim closed" },
};

/** The usual step comes first, and rejection last. */
export function listSteps(claim: Claim): Step[] {
  const steps: Step[] = claim.nextStatuses.filter((status) => status !== "rejected");
  if (claim.canBookSurvey) steps.push("book_survey");
  if (claim.status === "in_repair") steps.push("update_repair");
  if (claim.nextStatuses.includes("rejected")) steps.push("rejected");
  return steps;
}

export function submitStep(claimId: string, step: Step, version: number, { getText }: FormValues): Promise<unknown> {
  const params = { path: { id: claimId } };
  const edit = { version, note: getText("note") || undefined };
  const repair = { ...edit, workshopId: getText("workshopId"), repairEta: getText("repairEta") || undefined };
  const postTransition = (body: Schemas["ClaimTransition"]): Promise<unknown> =>
    readData(api.POST("/staff/claims/{id}/transitions", { params, body }));

  switch (step) {
    case "book_survey": {
      const body = { version, surveySlotId: getText("surveySlotId") };
      return readData(api.PUT("/staff/claims/{id}/survey", { params, body }));
    }
    case "update_repair":
      return readData(api.PUT("/staff/claims/{id}/repair", { params, body: repair }));
    case "in_repair":
      return postTransition({ ...repair, status: step });
    case "approved":
      return postTransition({
        ...edit,
        status: step,
        approvedAmount: parseMoney(getText("approvedAmount")),
        deductible: parseMoney(getText("deductible")),
      });
    case "rejected":
      return postTransition({ version, status: step, note: getText("note") });
    default:
      return postTransition({ ...edit, status: step });
  }
}
