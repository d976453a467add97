import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getRegionAround } from "@/components/AppMap";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { MapScreen } from "@/components/MapScreen";
import { Row, RowGroup } from "@/components/Row";
import { Inline, Stack } from "@/components/Stack";
import { MAJOR_CITIES } from "@/constants/cities";
import { useGroup, type Group, type GroupMember } from "@/hooks/queries/groups";
import { useShareUntil } from "@/hooks/useLocationSharing";
import type { MapMarker, MapRegion } from "@/lib/adapters/types";
import { getEnclosingRegion } from "@/lib/domain/friendPositions";
import type { ScreenProps } from "@/navigation/types";
import { GroupPlaceholder } from "./GroupPlaceholder";
import { MemberAvatar, MemberMarker } from "./MemberAvatar";
import { SharingControl } from "./SharingControl";

const MS_PER_MINUTE = 60_000;
const REGION_WITHOUT_POSITIONS = getRegionAround(MAJOR_CITIES[0], 0.3);

interface GroupMapProps {
  group: Group;
  now: Date;
  onShowDetails(): void;
}

function GroupMap({ group, now, onShowDetails }: GroupMapProps): ReactElement {
  const { t } = useTranslation("friends");
  const serverShareUntil = group.members.find(({ isSelf }) => isSelf)?.shareUntil ?? null;
  const isSharing = useShareUntil(group.id, serverShareUntil) !== null;
  const members = group.members
    .map((member) => (member.isSelf && !isSharing ? { ...member, position: null } : member))
    .sort((first, second) => Number(second.position !== null) - Number(first.position !== null));
  const positions = members.flatMap(({ position }) => position ?? []);
  const enclosingRegion = getEnclosingRegion(positions);

  // The camera moves by itself only when the count of positions grows, so that a refresh does not undo panning.
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [cameraKey, setCameraKey] = useState(0);
  const [framedCount, setFramedCount] = useState(0);
  if (positions.length > framedCount) {
    setFramedCount(positions.length);
    setRegion(enclosingRegion);
  }

  function moveCamera(target: MapRegion): void {
    setRegion(target);
    setCameraKey(cameraKey + 1);
  }

  function formatPositionAge(at: string): string {
    const minutes = Math.floor((now.getTime() - Date.parse(at)) / MS_PER_MINUTE);
    if (minutes < 1) return t("age.now");
    return minutes < 60 ? t("age.minutes", { minutes }) : t("age.hours", { hours: Math.floor(minutes / 60) });
  }

  function listMarkers(member: GroupMember): MapMarker[] {
    const { userId, name, position } = member;
    if (!position) return [];
    const ageText = formatPositionAge(position.at);
    const content = <MemberMarker member={member} ageText={ageText} />;
    const onPress = (): void => moveCamera(getRegionAround(position));
    return [{ id: userId, lat: position.lat, lng: position.lng, label: `${name}, ${ageText}`, content, onPress }];
  }

  function renderMember(member: GroupMember): ReactElement {
    const { userId, name, isSelf, position } = member;
    return (
      <Row
        key={userId}
        leading={<MemberAvatar member={member} />}
        title={isSelf ? t("self", { name }) : name}
        detail={position ? formatPositionAge(position.at) : t("map.notSharing")}
        trailing={position && <Icon name="map-pin" size={18} tone="primary" />}
        onPress={position ? () => moveCamera(getRegionAround(position)) : undefined}
      />
    );
  }

  return (
    <MapScreen
      maxPanelHeight="52%"
      map={{ region: region ?? REGION_WITHOUT_POSITIONS, cameraKey, markers: members.flatMap(listMarkers) }}
      actions={
        <>
          {enclosingRegion && (
            <IconButton
              label={t("map.showEveryone")}
              icon="maximize"
              variant="floating"
              onPress={() => moveCamera(enclosingRegion)}
            />
          )}
          <IconButton label={t("details.title")} icon="settings" variant="floating" onPress={onShowDetails} />
        </>
      }
    >
      <Inline>
        <Stack isFlexible>
          <AppText variant="subheading" role="heading">
            {group.name}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {t("memberCount", { count: members.length })} · {t("map.sharingCount", { sharingCount: positions.length })}
          </AppText>
        </Stack>
        <Button
          label={t("map.invite")}
          icon="user-plus"
          variant={members.length === 1 ? "primary" : "secondary"}
          isCompact
          onPress={onShowDetails}
        />
      </Inline>
      <OfflineBanner message={t("map.offline")} />
      <SharingControl groupId={group.id} serverShareUntil={serverShareUntil} />
      <RowGroup>{members.map(renderMember)}</RowGroup>
    </MapScreen>
  );
}

export function GroupMapScreen({ route, navigation }: ScreenProps<"GroupMap">): ReactElement {
  const { groupId } = route.params;
  const { query, group, now } = useGroup(groupId);
  if (!group) {
    return (
      <MapScreen>
        <GroupPlaceholder query={query} />
      </MapScreen>
    );
  }
  const showDetails = (): void => navigation.navigate("GroupDetails", { groupId });
  return <GroupMap key={groupId} group={group} now={now} onShowDetails={showDetails} />;
}
