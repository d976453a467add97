import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Button, IconButton } from "./Button";
import { Inline } from "./Stack";
import { ToastHost } from "./ToastHost";

interface SheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  onClose(): void;
  children?: ReactNode;
}

/** A modal bottom sheet. On iOS, keep it open while a system picker or share sheet is presented from it. */
export function Sheet({ isOpen, title, message, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}>
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}>
          <Inline style={styles.header}>
            <AppText variant="subheading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label={t("close")} icon="x" variant="surface" onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {message && <AppText tone="neutral">{message}</AppText>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t("cancel")} variant="surface" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: fixedColors.scrim },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
