import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Card, Section } from "@/components/Card";
import { Photo } from "@/components/Photo";
import { Sheet } from "@/components/Sheet";
import { Inline, Stack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { radii } from "@/constants/theme";
import type { ClaimDetail } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";
import { formatPhone } from "@/lib/i18n/format";

function PhotoGrid({ photos }: Pick<ClaimDetail, "photos">): ReactElement {
  const { t } = useTranslation("claims");
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const labeledPhotos = photos.map(({ id }, index) => ({
    id,
    label: t("report.photo", { number: index + 1, total: photos.length }),
  }));
  const openPhoto = labeledPhotos.find(({ id }) => id === openPhotoId);
  return (
    <Inline isWrapping>
      {labeledPhotos.map(({ id, label }) => (
        <Touchable key={id} label={label} onPress={() => setOpenPhotoId(id)}>
          <Photo photo={id} label="" style={styles.thumbnail} />
        </Touchable>
      ))}
      {openPhoto && (
        <Sheet isOpen title={openPhoto.label} onClose={() => setOpenPhotoId(null)}>
          <Photo photo={openPhoto.id} size="full" contentFit="contain" label={openPhoto.label} style={styles.photo} />
        </Sheet>
      )}
    </Inline>
  );
}

export function ClaimReportSection({ claim }: { claim: ClaimDetail }): ReactElement {
  const { t } = useTranslation("claims");
  const { formatDateTime } = useFormat();
  const formatAnswer = (answer: boolean | null): string | false =>
    answer !== null && t(answer ? "report.yes" : "report.no");
  const otherParty = [
    claim.otherPartyName,
    formatPhone(claim.otherPartyPhone ?? ""),
    claim.otherPartyPlate,
    claim.otherPartyInsurer,
  ];
  const details = [
    { label: t("report.description"), value: claim.description },
    { label: t("report.time"), value: formatDateTime(claim.incidentAt, "full", claim.incidentTimeZone) },
    { label: t("report.location"), value: claim.landmark },
    { label: t("report.policy"), value: `${claim.plate} · ${claim.policyNumber}` },
    { label: t("report.injuries"), value: formatAnswer(claim.hasInjuries) },
    { label: t("report.drivable"), value: formatAnswer(claim.isDrivable) },
    { label: t("report.otherParty"), value: otherParty.filter(Boolean).join("\n") },
  ].filter(({ value }) => value);

  return (
    <Section title={t("report.title")}>
      <Card>
        <PhotoGrid photos={claim.photos} />
        {details.map(({ label, value }) => (
          <Stack key={label}>
            <AppText variant="caption" tone="neutral">
              {label}
            </AppText>
            <AppText selectable>{value}</AppText>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80, borderRadius: radii.tile },
  photo: { width: "100%", aspectRatio: 1, borderRadius: radii.card },
});
