import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { fixedColors, radii, spacing, type Tone } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, IconTile, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A value or badge. It replaces the chevron. Put a button here only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
  /** What a screen reader says. Defaults to the title and detail, so set it when `trailing` has meaning. */
  label?: string;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  children,
  label,
  onPress,
}: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={hasLargeText ? styles.wrappingText : styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {detail ? (
          <AppText variant="caption" tone="neutral">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? (
        <View style={[styles.trailing, hasLargeText && styles.wrappingTrailing]}>{trailing}</View>
      ) : (
        onPress && <Icon name="chevron-right" size={18} tone="neutral" />
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable label={label ?? [title, detail].filter(Boolean).join(", ")} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, "title" | "detail" | "icon" | "tone"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.md}
          thumbColor={fixedColors.white}
          trackColor={{ true: colors.primary, false: colors.fieldBorder }}
        />
      }
    />
  );
}

/** One row's share of a group's card, for a virtualized list. */
export function GroupedItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
  },
  text: { flex: 1 },
  trailing: { maxWidth: "45%", alignItems: "flex-end" },
  // With large text, a wide trailing value moves to its own line, and a switch or icon stays.
  wrappingRow: { flexWrap: "wrap", alignContent: "center", rowGap: spacing.xs },
  wrappingText: { flexGrow: 1, flexBasis: "55%" },
  wrappingTrailing: { maxWidth: "100%", marginLeft: "auto" },
  divided: { borderTopWidth: 1 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
