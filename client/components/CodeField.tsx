import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fonts, sizes, spacing, typography } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { useToast } from "@/hooks/useToast";
import type { AccountFieldProps } from "./AccountFields";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Inline, Stack } from "./Stack";
import { TextField } from "./TextField";

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

/** The state of the mutation that sends another code. */
interface CodeResend {
  isPending: boolean;
  send(callbacks: { onSuccess(): void }): void;
}

function ResendButton({ resend, onSent }: { resend: CodeResend; onSent(): void }): ReactElement {
  const { t } = useTranslation("auth");
  const showToast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(now.getTime() - sentAt.getTime(), 0) / 1000);

  function confirmResend(): void {
    setSentAt(new Date());
    showToast({ message: t("code.resent") });
    onSent();
  }

  return (
    <Inline justify="flex-end" style={styles.resendRow}>
      {remainingSeconds > 0 ? (
        <AppText variant="small" tone="neutral" style={styles.resend}>
          {t("code.resendIn", { seconds: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t("code.resend")}
          variant="plain"
          isCompact
          isBusy={resend.isPending}
          style={styles.resend}
          onPress={() => resend.send({ onSuccess: confirmResend })}
        />
      )}
    </Inline>
  );
}

interface CodeFieldProps<Values extends FieldValues> extends Pick<AccountFieldProps<Values>, "control" | "name"> {
  resend: CodeResend;
  /** Called when the last digit is typed or pasted. */
  onComplete?(): void;
}

/** The 6-digit code from an e-mail that has just been requested. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  resend,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation("auth");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (code) => code.length === CODE_LENGTH || t("code.incomplete") },
  });

  // `maxLength` would cut a pasted "123 456" before its space is removed.
  function changeCode(text: string): void {
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.();
  }

  return (
    <Stack>
      <TextField
        ref={ref}
        label={t("code.label")}
        value={value}
        error={fieldState.error?.message}
        placeholder={"•".repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        onChangeText={changeCode}
        onBlur={onBlur}
      />
      <ResendButton resend={resend} onSent={() => onChange("")} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.semiBold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.md,
    textAlign: "center",
  },
  resendRow: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  resend: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
