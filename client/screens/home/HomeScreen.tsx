import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/Banner";
import { CallAssistanceButton } from "@/components/CallButton";
import { Screen } from "@/components/Screen";
import { LargeTitle } from "@/components/ScreenFrame";
import { useProfile } from "@/hooks/queries/profile";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useNow } from "@/hooks/useNow";
import { getDayPeriod } from "@/lib/domain/dayPeriod";
import { ClaimDraftCard } from "./ClaimDraftCard";
import { FeatureTiles } from "./FeatureTiles";
import { InboxButton } from "./InboxButton";
import { OpenClaimCard } from "./OpenClaimCard";
import { OpenRoadsideCard } from "./OpenRoadsideCard";
import { UpcomingReminders } from "./UpcomingReminders";
import { VehicleSummary } from "./VehicleSummary";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const isNewAccount = useVehicles().data?.length === 0;
  const dayPeriod = getDayPeriod(useNow());

  return (
    <Screen footer={<CallAssistanceButton />} onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
      <LargeTitle
        eyebrow={t(`greetings.${isNewAccount ? "welcome" : dayPeriod}`)}
        title={profile?.name.split(" ")[0] ?? t("common:appName")}
      >
        <InboxButton />
      </LargeTitle>
      <VehicleSummary />
      <OfflineBanner message={t("offline")} />
      <OpenRoadsideCard />
      <ClaimDraftCard />
      <OpenClaimCard />
      <FeatureTiles />
      <UpcomingReminders />
    </Screen>
  );
}
