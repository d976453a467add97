import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CallAction } from "@/components/CallButton";
import { Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryTitle } from "@/components/SummaryCard";
import { Touchable } from "@/components/Touchable";
import { fixedColors, radii, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { formatPhone } from "@/lib/i18n/format";
import type { ScreenProps } from "@/navigation/types";
import { EMERGENCY_NUMBERS } from "./emergencyNumbers";
import { useStartDraft, type SceneDetails } from "./useStartDraft";

const SAFETY_STEPS = ["injuries", "hazards", "moveAway"] as const;

type EmergencyService = keyof typeof EMERGENCY_NUMBERS;

function EmergencyCallTile({ service }: { service: EmergencyService }): ReactElement {
  const { t } = useTranslation("claimReport");
  const { colors } = useTheme();
  const phone = EMERGENCY_NUMBERS[service];
  const name = t(`scene.services.${service}`);
  const isMain = service === "emergency";
  return (
    <CallAction phone={phone}>
      {(startCall) => (
        <Touchable
          label={t("scene.call", { name, phone })}
          onPress={startCall}
          style={[styles.callTile, { backgroundColor: isMain ? fixedColors.emergency : colors.surface }]}
        >
          <Icon name="phone" color={isMain ? fixedColors.white : colors.danger} />
          <Stack isFlexible>
            <AppText variant="subheading" color={isMain ? fixedColors.white : colors.text}>
              {phone}
            </AppText>
            <AppText variant="caption" color={isMain ? fixedColors.white : colors.neutral}>
              {name}
            </AppText>
          </Stack>
        </Touchable>
      )}
    </CallAction>
  );
}

/** Notes the time, and the position if that needs no prompt, which would cover the emergency numbers. */
function useSceneDetails(): SceneDetails {
  const { location } = useAdapters();
  const [time] = useState(() => new Date());
  const [position, setPosition] = useState<SceneDetails["position"]>();
  useEffect(() => {
    void location.getPosition({ shouldAskPermission: false }).then((result) => setPosition(result.position));
  }, [location]);
  return { time, position };
}

export function ClaimSceneScreen({ navigation }: ScreenProps<"ClaimScene">): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const { assistancePhone } = useAdapters().settings;
  const scene = useSceneDetails();
  const startDraft = useStartDraft();

  return (
    <Screen title={t("scene.title")} footer={<Button label={t("scene.continue")} onPress={() => startDraft(scene)} />}>
      <SummaryCard>
        <SummaryTitle role="heading">{t("scene.heading")}</SummaryTitle>
        {SAFETY_STEPS.map((step, index) => (
          <Inline key={step} gap="md" accessible>
            <Stack align="center" justify="center" style={styles.stepNumber}>
              <SummaryBody variant="smallStrong" color={fixedColors.summaryLabel} maxFontSizeMultiplier={1.2}>
                {index + 1}
              </SummaryBody>
            </Stack>
            <SummaryBody color={fixedColors.white} style={styles.stepText}>
              {t(`scene.steps.${step}`)}
            </SummaryBody>
          </Inline>
        ))}
      </SummaryCard>
      <Inline isWrapping align="stretch">
        {(Object.keys(EMERGENCY_NUMBERS) as EmergencyService[]).map((service) => (
          <EmergencyCallTile key={service} service={service} />
        ))}
      </Inline>
      <Section title={t("scene.ourHelp")}>
        <RowGroup>
          <CallAction phone={assistancePhone}>
            {(startCall) => (
              <Row
                icon="phone"
                tone="danger"
                title={t("common:call.assistance")}
                detail={formatPhone(assistancePhone)}
                onPress={startCall}
              />
            )}
          </CallAction>
          <Row
            icon="tow-truck"
            tone="warning"
            title={t("scene.roadside")}
            detail={t("scene.roadsideDetail")}
            onPress={() => navigation.navigate("Roadside")}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" tone="neutral" isCentered>
        {t("scene.noRush")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepNumber: { width: 28, height: 28, borderRadius: radii.pill, backgroundColor: fixedColors.summaryTrack },
  stepText: { flex: 1 },
  callTile: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
});
