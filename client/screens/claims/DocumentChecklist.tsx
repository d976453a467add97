import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import type { Tone } from "@/constants/theme";
import type { ClaimDetail, ClaimDocument } from "@/hooks/queries/claims";
import { DocumentSheet } from "./DocumentSheet";

const APPEARANCES: Record<ClaimDocument["status"], { icon: IconName; tone: Tone }> = {
  requested: { icon: "camera", tone: "accent" },
  submitted: { icon: "clock", tone: "primary" },
  accepted: { icon: "check", tone: "success" },
};

export function DocumentChecklist({ claim }: { claim: ClaimDetail }): ReactElement | null {
  const { t } = useTranslation("claims");
  const [openDocumentId, setOpenDocumentId] = useState<string | null>(null);
  const documents = claim.documents.filter(({ status }) => claim.isAcceptingDocuments || status === "accepted");
  const openDocument = documents.find(({ id }) => id === openDocumentId);
  if (documents.length === 0) return null;

  const getName = ({ name, kind }: ClaimDocument): string => name ?? t(`documents.kinds.${kind}`);
  const getStatusText = ({ status, retakeReason }: ClaimDocument): string =>
    retakeReason ? t("documents.retake", { reason: retakeReason }) : t(`documents.statuses.${status}`);

  return (
    <Section title={t("documents.title")}>
      <RowGroup>
        {documents.map((document) => (
          <Row
            key={document.id}
            {...(document.retakeReason ? { icon: "rotate-ccw", tone: "warning" } : APPEARANCES[document.status])}
            title={getName(document)}
            detail={getStatusText(document)}
            onPress={() => setOpenDocumentId(document.id)}
          />
        ))}
      </RowGroup>
      {openDocument && (
        <DocumentSheet
          claimId={claim.id}
          document={openDocument}
          name={getName(openDocument)}
          onClose={() => setOpenDocumentId(null)}
        />
      )}
    </Section>
  );
}
