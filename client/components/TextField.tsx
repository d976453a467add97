import { useState, type ReactElement, type Ref } from "react";
import { useController, type FieldValues, type UseControllerProps } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { fonts, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Field, getControlStyle, type FieldProps } from "./Field";

interface TextFieldProps extends FieldProps, TextInputProps {
  /** Such as `Rp`. */
  prefix?: string;
  /** Such as `km`. */
  suffix?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

/** Without `onSubmitEditing`, the return key moves to the next field. */
export function TextField({
  label,
  isOptional,
  hint,
  error,
  prefix,
  suffix,
  isPassword,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const movesFocus = !inputProps.multiline && !inputProps.onSubmitEditing;

  return (
    <Field {...{ label, isOptional, hint, error }}>
      <View style={[getControlStyle(colors, { hasError: Boolean(error), isFocused }), isPassword && styles.withButton]}>
        {prefix && <AppText tone="neutral">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.neutral}
          maxFontSizeMultiplier={2}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: "none", autoCorrect: false })}
          {...(movesFocus && {
            enterKeyHint: "next",
            submitBehavior: "submit",
            onSubmitEditing: () => KeyboardController.setFocusTo("next"),
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {suffix && <AppText tone="neutral">{suffix}</AppText>}
        {isPassword && (
          <IconButton
            label={t(isRevealed ? "hidePassword" : "showPassword")}
            icon={isRevealed ? "eye-off" : "eye"}
            color={colors.neutral}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

/** A `TextField` bound to a react-hook-form string value. Rule messages are shown as they are. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: Pick<UseControllerProps<Values>, "control" | "name" | "rules"> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  withButton: { paddingRight: spacing.xs },
});
