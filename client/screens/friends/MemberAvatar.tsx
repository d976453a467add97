import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { getTint, radii, spacing, type Tone } from "@/constants/theme";
import type { GroupMember } from "@/hooks/queries/groups";
import { useTheme } from "@/hooks/useTheme";

const FRIEND_TONES: Tone[] = ["accent", "success", "warning", "danger"];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = ""]) => firstCharacter.toUpperCase()).join("");
}

function getMemberTone({ name, isSelf }: GroupMember): Tone {
  return (!isSelf && FRIEND_TONES[(name.codePointAt(0) ?? 0) % FRIEND_TONES.length]) || "primary";
}

export function MemberAvatar({ member, isFilled }: { member: GroupMember; isFilled?: boolean }): ReactElement {
  const { colors } = useTheme();
  const color = colors[getMemberTone(member)];
  const fill = isFilled
    ? { backgroundColor: color, borderWidth: 3, borderColor: colors.surface }
    : { backgroundColor: getTint(color) };
  return (
    <View aria-hidden style={[styles.avatar, fill]}>
      <AppText variant="smallStrong" color={isFilled ? colors.onPrimary : color} allowFontScaling={false}>
        {getInitials(member.name)}
      </AppText>
    </View>
  );
}

export function MemberMarker({ member, ageText }: { member: GroupMember; ageText: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <MemberAvatar member={member} isFilled />
      <View style={[styles.age, { backgroundColor: colors.surface }]}>
        <AppText variant="badge" allowFontScaling={false} numberOfLines={1}>
          {ageText}
        </AppText>
      </View>
    </View>
  );
}

const AGE_LABEL_HEIGHT = 20;

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  // The padding balances the label, so that the avatar is centered on the position.
  marker: { alignItems: "center", paddingTop: AGE_LABEL_HEIGHT },
  age: { height: AGE_LABEL_HEIGHT, justifyContent: "center", paddingHorizontal: spacing.sm, borderRadius: radii.pill },
});
