import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/Icon";
import { ProgressSegments } from "@/components/ProgressSegments";
import { Inline, Stack } from "@/components/Stack";
import type { RoadsideRequest } from "@/hooks/queries/roadside";
import { useFormat } from "@/hooks/useFormat";
import { getRemainingMinutes, isRequestOpen, isRequestStale, PROGRESS_STATES } from "@/lib/domain/roadsideProgress";
import { STATE_APPEARANCES } from "./appearance";

interface RequestStatusProps {
  request: RoadsideRequest;
  now: Date;
}

function RequestProgress({ state }: Pick<RoadsideRequest, "state">): ReactElement {
  const { t } = useTranslation("roadside");
  const stepIndex = PROGRESS_STATES.findIndex((step) => step === state);
  return (
    <Stack gap="sm">
      <ProgressSegments
        label={t(`states.${state}`)}
        segmentCount={PROGRESS_STATES.length}
        progress={stepIndex + (state === "on_site" ? 1 : 0.5)}
      />
      <Inline gap="xs" align="flex-start" aria-hidden>
        {PROGRESS_STATES.map((step) => (
          <AppText
            key={step}
            variant={step === state ? "badge" : "caption"}
            tone={step === state ? undefined : "neutral"}
            maxFontSizeMultiplier={1.2}
            isCentered
            style={styles.step}
          >
            {t(`states.${step}`)}
          </AppText>
        ))}
      </Inline>
    </Stack>
  );
}

/** What is happening, the countdown and the steps. */
export function RequestStatus({ request, now }: RequestStatusProps): ReactElement {
  const { t } = useTranslation("roadside");
  const { formatAge, formatDateTime, formatTime } = useFormat();
  const { state, etaAt, updatedAt } = request;
  const remainingMinutes = getRemainingMinutes(request, now);
  const isOpen = isRequestOpen(request);

  function getHeadline(): string {
    if (remainingMinutes) return t("live.minutes", { minutes: remainingMinutes });
    return isRequestStale(request, now) && state !== "on_site" ? t("live.delayed") : t(`live.headlines.${state}`);
  }

  function getTimeText(): string {
    if (!isOpen) return formatDateTime(updatedAt, "full");
    const age = differenceInMinutes(now, updatedAt) < 1 ? t("live.justNow") : formatAge(updatedAt, now);
    if (!etaAt) return t("live.updated", { age });
    return t(remainingMinutes ? "live.arrives" : "live.wasDue", { time: formatTime(etaAt), age });
  }

  return (
    <>
      <Inline gap="md">
        <Stack isFlexible aria-live="polite">
          <AppText variant="overline" tone={STATE_APPEARANCES[state].tone}>
            {t(`live.labels.${state}`)}
          </AppText>
          <AppText variant={remainingMinutes ? "display" : "heading"} role="heading">
            {getHeadline()}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {getTimeText()}
          </AppText>
        </Stack>
        <IconTile name={STATE_APPEARANCES[state].icon} tone={STATE_APPEARANCES[state].tone} size={48} />
      </Inline>
      {isOpen && <RequestProgress state={state} />}
    </>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, lineHeight: 18 } });
