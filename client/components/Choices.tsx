import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { floatingShadow, getTint, radii, sizes, spacing, type Tone } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTheme } from "@/hooks/useTheme";
import { playSelectionHaptic } from "@/lib/haptics";
import { AppText } from "./AppText";
import { Icon, IconTile, type IconName } from "./Icon";
import { Inline } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface ChoicesProps<Value> {
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A control that can be selected. Its role is `radio` unless given. */
export function Selectable({
  isSelected,
  role = "radio",
  onPress,
  ...props
}: TouchableProps & { isSelected: boolean }): ReactElement {
  return (
    <Touchable
      role={role}
      {...(role === "tab" || role === "button" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...props}
    />
  );
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** For a chip above a map. */
  isFloating?: boolean;
  role?: "radio" | "checkbox" | "button";
  onPress(): void;
}

export function Chip({ label, icon, isSelected = false, isFloating, role, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.text;
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Selectable {...{ label, role, isSelected, onPress }} style={[styles.chip, fill, isFloating && floatingShadow]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Selectable>
  );
}

export function ChoiceChips<Value extends string | number | boolean>({
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <Inline isWrapping role="radiogroup">
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Inline>
  );
}

export function ChoiceTiles<Value extends string>({
  choices,
  value,
  onChange,
  columnCount = 3,
}: ChoicesProps<Value> & { columnCount?: 2 | 3 }): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const flexBasis = columnCount === 2 || hasLargeText ? "40%" : "28%";
  return (
    <Inline isWrapping align="stretch" role="radiogroup">
      {choices.map(({ value: choiceValue, label, icon, tone }) => {
        const isSelected = choiceValue === value;
        const fill = isSelected
          ? { backgroundColor: getTint(colors.primary), borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.surface };
        return (
          <Selectable
            key={choiceValue}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(choiceValue)}
            style={[styles.tile, { flexBasis }, fill]}
          >
            {icon && <IconTile name={icon} tone={tone} />}
            <AppText variant={isSelected ? "smallStrong" : "small"} isCentered>
              {label}
            </AppText>
          </Selectable>
        );
      })}
    </Inline>
  );
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Inline
      gap="xs"
      align="stretch"
      isWrapping={hasLargeText}
      role="tablist"
      style={[styles.segments, { backgroundColor: colors.surface }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Selectable
            key={choice.value}
            role="tab"
            label={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              hasLargeText ? styles.fittedSegment : styles.equalSegment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText variant="smallStrong" color={isSelected ? colors.onPrimary : colors.neutral} isCentered>
              {choice.label}
            </AppText>
          </Selectable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  segments: { padding: spacing.xs, borderRadius: sizes.touchTarget / 2 + spacing.xs },
  equalSegment: { flex: 1 },
  fittedSegment: { flexGrow: 1 },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
