import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { LargeTitle } from "@/components/ScreenFrame";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import type { Tone } from "@/constants/theme";
import { useProfile } from "@/hooks/queries/profile";

const SECTIONS = [
  {
    name: "insurance",
    rows: [
      { name: "vehicles", route: "VehicleList", icon: "car", tone: "primary" },
      { name: "policies", route: "PolicyList", icon: "shield", tone: "success" },
      { name: "claims", route: "ClaimList", icon: "file-text", tone: "warning" },
      { name: "quotes", route: "QuoteList", icon: "tag", tone: "accent" },
    ],
  },
  {
    name: "community",
    rows: [
      { name: "roadside", route: "RoadsideHistory", icon: "tow-truck", tone: "danger" },
      { name: "friends", route: "GroupList", icon: "users", tone: "success" },
      { name: "news", route: "News", icon: "book-open", tone: "accent" },
    ],
  },
  {
    name: "account",
    rows: [
      { name: "inbox", route: "Inbox", icon: "inbox", tone: "primary" },
      { name: "settings", route: "Settings", icon: "settings", tone: "neutral" },
    ],
  },
] as const satisfies { name: string; rows: { name: string; route: string; icon: IconName; tone: Tone }[] }[];

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const { data: profile } = useProfile();

  return (
    <Screen>
      <LargeTitle title={t("common:tabs.more")} />
      {profile && (
        <SummaryCard>
          <Stack>
            <SummaryLabel>{t("more.signedInAs")}</SummaryLabel>
            <SummaryTitle>{profile.name}</SummaryTitle>
            <SummaryBody>{profile.email}</SummaryBody>
          </Stack>
        </SummaryCard>
      )}
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`more.${section.name}`)}>
          <RowGroup>
            {section.rows.map(({ name, route, icon, tone }) => (
              <Row
                key={name}
                icon={icon}
                tone={tone}
                title={t(`more.rows.${name}.title`)}
                detail={t(`more.rows.${name}.detail`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
