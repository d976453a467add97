import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewStyle } from "react-native";
import { radii, sizes, spacing, type Colors } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Inline, Stack } from "./Stack";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const note = error || hint;
  return (
    <Stack style={styles.field}>
      <Inline isWrapping align="baseline">
        <AppText variant="smallStrong" style={styles.text}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="caption" tone="neutral">
            {t("optional")}
          </AppText>
        )}
      </Inline>
      {children}
      {note ? (
        <AppText variant="caption" tone={error ? "danger" : "neutral"} aria-live={error ? "polite" : "off"}>
          {note}
        </AppText>
      ) : null}
    </Stack>
  );
}

export function getControlStyle(
  colors: Colors,
  { hasError, isFocused }: { hasError: boolean; isFocused?: boolean },
): ViewStyle {
  const restingBorderColor = isFocused ? colors.primary : colors.fieldBorder;
  return {
    ...styles.control,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : restingBorderColor,
  };
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a picker or a sheet. */
export function PickerField({
  valueText,
  placeholder,
  icon = "chevron-down",
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={getControlStyle(colors, { hasError: Boolean(fieldProps.error) })}
      >
        <AppText tone={valueText ? undefined : "neutral"} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} tone="neutral" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { flexShrink: 1 },
  value: { flex: 1, paddingVertical: spacing.sm },
  control: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
