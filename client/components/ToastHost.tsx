import { useEffect, useId, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Inline, Stack } from "./Stack";
import { Touchable } from "./Touchable";

const DURATION_MS = 4500;
const LONG_DURATION_MS = 9000;
const MAX_PREVIEW_LINE_COUNT = 4;
const HEADER_CLEARANCE = 52;

/** Toasts appear under the header, where neither the keyboard nor a pinned button is. */
export function ToastHost(): ReactElement | null {
  const { toastStore } = useServices();
  const { colors } = useTheme();
  const hostId = useId();
  const toast = useStore(toastStore, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => toastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [toastStore, hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join(". "));
    const timer = setTimeout(
      () => toastStore.setState({ toast: null }),
      toast.actions || toast.title ? LONG_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toastStore, toast]);

  if (!toast) return null;
  const accentColor = toast.isError ? colors.danger : colors.primary;
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + HEADER_CLEARANCE,
          backgroundColor: colors.surface,
          borderColor: accentColor,
          pointerEvents: toast.actions ? "auto" : "none",
        },
      ]}
    >
      <Inline style={styles.message}>
        <Icon name={toast.isError ? "alert-circle" : "info"} size={18} color={accentColor} />
        <Stack isFlexible>
          {toast.title && <AppText variant="smallStrong">{toast.title}</AppText>}
          <AppText variant="small" numberOfLines={toast.title ? MAX_PREVIEW_LINE_COUNT : undefined}>
            {toast.message}
          </AppText>
        </Stack>
      </Inline>
      {toast.actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          style={styles.action}
          onPress={() => {
            toastStore.setState({ toast: null });
            onPress();
          }}
        >
          <AppText variant="smallStrong" tone="primary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    ...floatingShadow,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
