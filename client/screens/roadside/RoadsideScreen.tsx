import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { CallAction, CallAssistanceButton } from "@/components/CallButton";
import { DiscardGuard } from "@/components/DiscardGuard";
import { LocationPicker } from "@/components/LocationPicker";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { usePolicies } from "@/hooks/queries/policies";
import { useOpenRoadsideRequest } from "@/hooks/queries/roadside";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";
import { CallDetails } from "./CallDetails";
import { RequestFields } from "./RequestFields";
import { useRequestForm } from "./useRequestForm";

function HeaderCallButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <CallAction phone={useAdapters().settings.assistancePhone}>
      {(startCall) => (
        <IconButton label={t("call.assistance")} icon="phone" color={colors.danger} onPress={startCall} />
      )}
    </CallAction>
  );
}

export function RoadsideScreen({ navigation }: ScreenProps<"Roadside">): ReactElement {
  const { t } = useTranslation(["roadside", "common"]);
  const isOnline = useIsOnline();
  const policiesQuery = usePolicies();
  const vehiclesQuery = useVehicles();
  const { data: openRequest } = useOpenRoadsideRequest();
  const showRequest = (requestId: string): void => navigation.replace("RoadsideDetail", { requestId });
  const form = useRequestForm(showRequest);

  /** Returns what replaces the form while a request cannot be sent. */
  function renderBlocker(): ReactNode {
    if (openRequest && !form.isSent) {
      const action = { label: t("alreadyOpen.action"), onPress: () => showRequest(openRequest.id) };
      return (
        <EmptyState icon="truck" title={t("alreadyOpen.title")} message={t("alreadyOpen.message")} action={action} />
      );
    }
    if (!isOnline) {
      return (
        <>
          <OfflineBanner message={t(form.isOutcomeUnknown ? "unconfirmed" : "offline")} />
          <CallDetails {...form.values} />
          <LocationPicker
            shouldLocateOnMount
            value={form.values.position ?? null}
            onChange={(position) => form.editValues({ position })}
          />
        </>
      );
    }
    if (form.isOutcomeUnknown) {
      return (
        <>
          <Banner tone="warning" icon="alert-triangle" message={t("unconfirmed")} />
          <CallDetails {...form.values} />
          <Button label={t("sendAgain")} icon="refresh-cw" isBusy={form.isSending} onPress={form.submitForm} />
        </>
      );
    }
    if (policiesQuery.isLoading) return <Skeleton hasSummary />;
    // If the policies did not load, the server still checks them.
    if (policiesQuery.data?.every(({ status }) => status !== "active")) {
      const action = { label: t("noPolicy.action"), onPress: () => navigation.navigate("PolicyLink") };
      return (
        <EmptyState icon="shield-off" title={t("noPolicy.title")} message={t("noPolicy.message")} action={action} />
      );
    }
    if (!vehiclesQuery.data) return <QueryPlaceholder query={vehiclesQuery} />;
    if (!form.values.vehicle) {
      const action = { label: t("common:vehicles.add"), onPress: () => navigation.navigate("VehicleForm") };
      return <EmptyState icon="car" title={t("noVehicle.title")} message={t("noVehicle.message")} action={action} />;
    }
    return null;
  }

  const blocker = renderBlocker();
  const sendButton = <Button label={t("send")} icon="send" isBusy={form.isSending} onPress={form.submitForm} />;
  return (
    <Screen
      title={t("title")}
      headerRight={blocker ? undefined : <HeaderCallButton />}
      footer={blocker ? <CallAssistanceButton /> : sendButton}
    >
      {blocker ?? <RequestFields form={form} />}
      <DiscardGuard isDirty={!openRequest && form.values.note.trim() !== ""} />
    </Screen>
  );
}
