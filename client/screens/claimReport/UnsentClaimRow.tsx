import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { Row, type RowProps } from "@/components/Row";
import { Inline } from "@/components/Stack";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { ClaimDraft } from "@/lib/domain/claimDraft";
import { useClaimNotice } from "./useClaimNotice";

const APPEARANCES = {
  draft: { icon: "edit-3", tone: "primary" },
  refused: { icon: "alert-triangle", tone: "danger" },
  unsent: { icon: "upload-cloud", tone: "warning" },
} satisfies Record<string, Pick<RowProps, "icon" | "tone">>;

function getRowKind({ state, refusalCode }: ClaimDraft): keyof typeof APPEARANCES {
  if (state !== "editing") return "unsent";
  return refusalCode ? "refused" : "draft";
}

export function UnsentClaimRow({ draft, onPress }: { draft: ClaimDraft; onPress(): void }): ReactElement {
  const { t } = useTranslation(["claimReport", "claims"]);
  const { formatDate } = useFormat();
  const notice = useClaimNotice(draft);
  const kind = getRowKind(draft);
  const title = t(`card.${kind}`);
  const detail = [
    draft.type && t(`claims:types.${draft.type}`),
    draft.incidentDate && formatDate(draft.incidentDate, "short"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Row
      {...APPEARANCES[kind]}
      {...{ title, detail, onPress }}
      label={[title, detail, notice?.label].filter(Boolean).join(", ")}
    >
      {notice && (
        <Inline style={{ marginTop: spacing.xs }}>
          <Badge icon="clock" label={notice.label} tone={notice.daysLeft > 1 ? "warning" : "danger"} />
        </Inline>
      )}
    </Row>
  );
}
