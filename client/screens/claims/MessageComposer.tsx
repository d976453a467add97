import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { fonts, radii, sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const MAX_MESSAGE_LENGTH = 2000;

interface MessageComposerProps {
  hasUnsentMessages: boolean;
  onSend(body: string): void;
}

export function MessageComposer({ hasUnsentMessages, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation("claims");
  const { colors } = useTheme();
  const [text, setText] = useState("");
  const body = text.trim();

  function sendText(): void {
    onSend(body);
    setText("");
  }

  return (
    <Inline align="flex-end">
      <TextInput
        multiline
        aria-label={t("messages.input")}
        placeholder={t("messages.input")}
        placeholderTextColor={colors.neutral}
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={setText}
        style={[styles.input, { color: colors.text, backgroundColor: colors.surface, borderColor: colors.fieldBorder }]}
      />
      <Touchable
        label={t("messages.send")}
        disabled={body === ""}
        onPress={sendText}
        style={[styles.sendButton, { backgroundColor: colors.primary }]}
      >
        <Icon name="arrow-up" size={22} color={colors.onPrimary} />
      </Touchable>
      <DiscardGuard isDirty={body !== "" || hasUnsentMessages} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.summary,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
