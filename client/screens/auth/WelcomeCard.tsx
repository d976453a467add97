import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CarIllustration } from "@/components/CarIllustration";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryTitle } from "@/components/SummaryCard";
import { Touchable } from "@/components/Touchable";
import { fixedColors, radii, sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";

interface WelcomeCardProps {
  onLanguageChange(): void;
}

function LanguageButton({ onLanguageChange }: WelcomeCardProps): ReactElement {
  const { t } = useTranslation("settings");
  const { preferenceStore } = useServices();
  const otherLanguage = useLanguage() === "en" ? "id" : "en";
  return (
    <Touchable
      label={t(`language.${otherLanguage}`)}
      style={styles.languageButton}
      onPress={() => {
        preferenceStore.setState({ language: otherLanguage });
        onLanguageChange();
      }}
    >
      <Icon name="globe" size={16} color={fixedColors.summaryLabel} />
      <SummaryTitle variant="smallStrong">{otherLanguage.toUpperCase()}</SummaryTitle>
    </Touchable>
  );
}

export function WelcomeCard({ onLanguageChange }: WelcomeCardProps): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  return (
    <SummaryCard style={styles.card}>
      <Inline isWrapping justify="space-between">
        <Inline>
          <Icon name="steering-wheel" size={30} color={fixedColors.summaryLabel} />
          <SummaryTitle variant="title" role="heading">
            {t("common:appName")}
          </SummaryTitle>
        </Inline>
        <LanguageButton onLanguageChange={onLanguageChange} />
      </Inline>
      <Inline gap="md" align="flex-end">
        <Stack isFlexible>
          <SummaryBody>{t("tagline")}</SummaryBody>
        </Stack>
        <CarIllustration width={116} />
      </Inline>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg },
  languageButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.summaryCell,
  },
});
