import type { ReactElement } from "react";
import { Link } from "react-router";
import { DetailList, DrawerSection } from "../../components/Drawer";
import { MapLink } from "../../components/MapLink";
import { Notice } from "../../components/Notice";
import { PhoneLink } from "../../components/PhoneLink";
import { Timeline, type TimelineEntry } from "../../components/Timeline";
import { formatDate, formatDateTime, formatMoney, formatPhone } from "../../format";
import { COVERAGE_LABELS, EXTENSION_LABELS } from "../policies/labels";
import { INCIDENT_LABELS, STATUS_LABELS, type Claim } from "./labels";
import { NextStepSection } from "./NextStepSection";
import { PhotoLink } from "./PhotoLink";

const PROMPT_LABELS: Record<Claim["photos"][number]["prompt"], string> = {
  whole_car: "Whole car",
  close_up: "Close-up",
  plate: "Plate",
  scene: "Scene",
  water_level: "Water level",
  parking_spot: "Parking spot",
  registration: "Registration",
  other: "Photo",
};

const EVENT_LABELS = {
  survey_rescheduled: "Survey moved",
  survey_cancelled: "Survey cancelled",
  repair_updated: "Repair updated",
};

function describeEvent(claim: Claim, event: Claim["events"][number]): TimelineEntry {
  const { kind, status, at, note, staffName, workshopName, repairEta } = event;
  const titleParts = [kind === "status_changed" ? STATUS_LABELS[status] : EVENT_LABELS[kind]];
  if (status === "approved" && claim.approvedAmount) titleParts.push(formatMoney(claim.approvedAmount));
  if (status === "in_repair" && workshopName) titleParts.push(workshopName);
  if (status === "in_repair" && repairEta) titleParts.push(`finish ${formatDate(repairEta)}`);
  return { title: titleParts.join(" · "), at, note, actorName: staffName ?? `${claim.claimantName} (driver)` };
}

function formatAnswer(answer: boolean | null): string | null {
  if (answer === null) return null;
  return answer ? "Yes" : "No";
}

function Warnings({ claim }: { claim: Claim }): ReactElement {
  return (
    <>
      {claim.hasInjuries && <Notice tone="warning">The driver reported injuries.</Notice>}
      {claim.isLateNotice && (
        <Notice tone="warning">
          Late notice: the incident was on {formatDate(claim.incidentDate)}, and the report arrived on{" "}
          {formatDateTime(claim.createdAt, claim.incidentTimeZone)}.
        </Notice>
      )}
      {claim.sameDayClaims.map(({ id, claimNumber }) => (
        <Notice key={id} tone="warning">
          <Link to={`/claims?claim=${id}`}>{claimNumber}</Link> has the same policy and incident date.
        </Notice>
      ))}
      {claim.isAccountDeleted && (
        <Notice tone="neutral">The driver has deleted their account, and gets no updates from this claim.</Notice>
      )}
    </>
  );
}

export function OverviewPanel({ claim }: { claim: Claim }): ReactElement {
  const otherPartyPhone = claim.otherPartyPhone && formatPhone(claim.otherPartyPhone);
  const otherParty = [claim.otherPartyName, otherPartyPhone, claim.otherPartyPlate, claim.otherPartyInsurer];

  return (
    <>
      <Warnings claim={claim} />
      <NextStepSection claim={claim} />
      <DrawerSection title="Incident">
        <DetailList
          details={{
            Type: INCIDENT_LABELS[claim.type],
            Time: formatDateTime(claim.incidentAt, claim.incidentTimeZone),
            Position: <MapLink lat={claim.lat} lng={claim.lng} />,
            Landmark: claim.landmark,
            Description: claim.description,
            Injuries: formatAnswer(claim.hasInjuries),
            "Can be driven": formatAnswer(claim.isDrivable),
            "Other party": otherParty.filter(Boolean).join(" · "),
          }}
        />
        <div className="claim-photos">
          {claim.photos.map(({ id, prompt }) => (
            <PhotoLink key={id} id={id} label={PROMPT_LABELS[prompt]} />
          ))}
        </div>
      </DrawerSection>
      <DrawerSection title="History">
        <Timeline entries={claim.events.map((event) => describeEvent(claim, event))} />
      </DrawerSection>
      <DrawerSection title="Driver and policy">
        <DetailList
          details={{
            Phone: <PhoneLink phone={claim.claimantPhone} />,
            "E-mail": claim.claimantEmail,
            Policy: claim.policyNumber,
            Coverage: COVERAGE_LABELS[claim.coverage],
            Extensions: claim.extensions.map((extension) => EXTENSION_LABELS[extension]).join(", ") || "None",
            "Sum insured": formatMoney(claim.sumInsured),
            "Own risk": formatMoney(claim.deductible),
          }}
        />
      </DrawerSection>
    </>
  );
}
