import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData, type Schemas } from "../../api/client";
import { Badge, type Tone } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ConfirmButton } from "../../components/ConfirmButton";
import { DrawerSection } from "../../components/Drawer";
import { CheckboxGroup, Form, TextField, type FormValues } from "../../components/Form";
import { ErrorNotice, Notice } from "../../components/Notice";
import { useToast } from "../../components/Toast";
import { formatDateTime } from "../../format";
import { CLAIM_ERROR_MESSAGES, type Claim } from "./labels";
import { PhotoLink } from "./PhotoLink";

type ClaimDocument = Claim["documents"][number];

const KIND_LABELS: Record<Exclude<ClaimDocument["kind"], "other">, string> = {
  driver_license: "Driver's license (SIM)",
  registration: "Registration (STNK)",
  id_card: "ID card (KTP)",
  police_report: "Police report",
};

const STATUS_BADGES: Record<ClaimDocument["status"], { label: string; tone: Tone }> = {
  requested: { label: "Waiting for the driver", tone: "warning" },
  submitted: { label: "To review", tone: "primary" },
  accepted: { label: "Accepted", tone: "success" },
};

const ERROR_MESSAGES = { ...CLAIM_ERROR_MESSAGES, too_small: "Choose a document, or name another one." };

function describeLastChange({ status, staffName, retakeReason }: ClaimDocument): string {
  if (status === "submitted") return "Sent by the driver";
  if (status === "accepted") return `Accepted by ${staffName}`;
  return retakeReason ? `Asked again by ${staffName}` : `Requested by ${staffName}`;
}

function DocumentActions({ claimId, document }: { claimId: string; document: ClaimDocument }): ReactElement {
  const { id, status, photoId } = document;
  const [isAskingAgain, setIsAskingAgain] = useState(false);
  const params = { path: { id: claimId, documentId: id } };
  const review = useMutation({
    mutationFn: (body: Schemas["ClaimDocumentReview"]) =>
      readData(api.PUT("/staff/claims/{id}/documents/{documentId}", { params, body })),
    onSuccess: () => setIsAskingAgain(false),
  });
  const withdrawal = useMutation({
    mutationFn: () => readData(api.DELETE("/staff/claims/{id}/documents/{documentId}", { params })),
  });

  if (isAskingAgain && photoId) {
    return (
      <Form
        submitLabel="Ask again"
        errorMessages={CLAIM_ERROR_MESSAGES}
        actions={<Button onClick={() => setIsAskingAgain(false)}>Cancel</Button>}
        onSubmit={({ getText }) =>
          review.mutateAsync({ status: "requested", photoId, retakeReason: getText("retakeReason") })
        }
      >
        <TextField autoFocus label="What is wrong with the photo?" name="retakeReason" required maxLength={300} />
      </Form>
    );
  }

  return (
    <>
      <ErrorNotice error={review.error ?? withdrawal.error} messages={CLAIM_ERROR_MESSAGES} />
      {status === "submitted" && photoId && (
        <div className="row">
          <Button
            variant="primary"
            isBusy={review.isPending}
            onClick={() => review.mutate({ status: "accepted", photoId })}
          >
            Accept
          </Button>
          <Button disabled={review.isPending} onClick={() => setIsAskingAgain(true)}>
            Ask again
          </Button>
        </div>
      )}
      {status === "requested" && (
        <div className="row">
          <ConfirmButton
            label="Withdraw request"
            question="Remove it from the driver's checklist?"
            isBusy={withdrawal.isPending}
            onConfirm={() => withdrawal.mutate()}
          />
        </div>
      )}
    </>
  );
}

function DocumentCard({ claim, document }: { claim: Claim; document: ClaimDocument }): ReactElement {
  const { label, tone } = STATUS_BADGES[document.status];
  return (
    <li className="card claim-document">
      <div className="stack">
        <div>
          <div className="row">
            <strong className="user-text">
              {document.kind === "other" ? document.name : KIND_LABELS[document.kind]}
            </strong>
            <Badge tone={tone}>{label}</Badge>
          </div>
          <small>
            {describeLastChange(document)} · {formatDateTime(document.updatedAt)}
          </small>
          {document.retakeReason && <p className="user-text">{document.retakeReason}</p>}
        </div>
        {claim.isAcceptingDocuments && <DocumentActions claimId={claim.id} document={document} />}
      </div>
      {document.photoId && <PhotoLink id={document.photoId} label="Open full size" />}
    </li>
  );
}

function RequestForm({ claim }: { claim: Claim }): ReactElement {
  const showToast = useToast();
  const request = useMutation({
    mutationFn({ getList, getText }: FormValues) {
      const otherName = getText("otherName") || undefined;
      const kinds = [...getList("kinds"), ...(otherName ? ["other"] : [])] as ClaimDocument["kind"][];
      return readData(
        api.POST("/staff/claims/{id}/documents", { params: { path: { id: claim.id } }, body: { kinds, otherName } }),
      );
    },
    onSuccess: () => showToast("Request sent to the driver"),
  });
  const options = Object.entries(KIND_LABELS).filter(([kind]) => claim.documents.every((row) => row.kind !== kind));

  return (
    <DrawerSection title="Request documents">
      <Form submitLabel="Send request" errorMessages={ERROR_MESSAGES} onSubmit={request.mutateAsync}>
        <CheckboxGroup label="Documents" name="kinds" options={Object.fromEntries(options)} />
        <TextField label="Another document" name="otherName" maxLength={80} hint="Such as a towing receipt" />
      </Form>
    </DrawerSection>
  );
}

export function DocumentsPanel({ claim }: { claim: Claim }): ReactElement {
  return (
    <>
      {claim.documents.length > 0 && (
        <ul className="stack claim-list" aria-label="Documents">
          {claim.documents.map((document) => (
            <DocumentCard key={document.id} claim={claim} document={document} />
          ))}
        </ul>
      )}
      {claim.isAcceptingDocuments && !claim.isAccountDeleted ? (
        <RequestForm claim={claim} />
      ) : (
        <Notice tone="neutral">
          {CLAIM_ERROR_MESSAGES[claim.isAccountDeleted ? "account_deleted" : "documents_closed"]}
        </Notice>
      )}
    </>
  );
}
