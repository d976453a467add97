import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { OfflineBanner } from "@/components/Banner";
import { Section } from "@/components/Card";
import { ChoiceTiles, SegmentedControl } from "@/components/Choices";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { useProfile } from "@/hooks/queries/profile";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/types";
import { NotificationSection } from "./NotificationSection";
import { SignOutRow } from "./SignOutRow";

const LANGUAGE_CHOICES = ["system", "en", "id"] as const;
const THEME_CHOICES = [
  { value: "system", icon: "smartphone", tone: "primary" },
  { value: "light", icon: "sun", tone: "warning" },
  { value: "dark", icon: "moon", tone: "accent" },
] as const;

function PreferenceSections(): ReactElement {
  const { t } = useTranslation("settings");
  const { preferenceStore } = useServices();
  const preferences = useStore(preferenceStore);
  return (
    <>
      <Section title={t("language.title")}>
        <SegmentedControl
          choices={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => preferenceStore.setState({ language })}
        />
      </Section>
      <Section title={t("theme.title")}>
        <ChoiceTiles
          choices={THEME_CHOICES.map((choice) => ({ ...choice, label: t(`theme.${choice.value}`) }))}
          value={preferences.theme}
          onChange={(theme) => preferenceStore.setState({ theme })}
        />
      </Section>
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const { data: profile } = useProfile();

  return (
    <Screen title={t("title")}>
      <OfflineBanner message={t("offline")} />
      <RowGroup>
        <Row
          icon="user"
          title={t("profile.title")}
          detail={profile?.name ?? t("profile.detail")}
          onPress={() => navigation.navigate("Profile")}
        />
        <Row
          icon="lock"
          tone="success"
          title={t("password.title")}
          detail={t("password.detail")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </RowGroup>
      <NotificationSection />
      <PreferenceSections />
      <Section title={t("sections.support")}>
        <RowGroup>
          <Row
            icon="message-square"
            tone="accent"
            title={t("feedback.title")}
            detail={t("feedback.detail")}
            onPress={() => navigation.navigate("Feedback")}
          />
        </RowGroup>
      </Section>
      <Section title={t("sections.account")}>
        <RowGroup>
          <SignOutRow />
          <Row
            icon="trash-2"
            tone="danger"
            title={t("deletion.title")}
            detail={t("deletion.detail")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
