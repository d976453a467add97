import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View, type RefreshControlProps, type ViewStyle } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { spacing } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Inline, Stack } from "./Stack";

const FLOATING_ACTION_CLEARANCE = 72;

export interface ScreenFrameProps {
  /** The native header's title. Omit it on a tab, or a route with `headerShown: false`. */
  title?: string;
  headerRight?: ReactElement;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): unknown;
}

interface ScrollLayout {
  contentStyle: ViewStyle;
  footerHeight: number;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** What `Screen` and `ListScreen` share: the header's options, insets, the footer and pull to refresh. */
export function ScreenFrame({
  title,
  headerRight,
  footer,
  floatingAction,
  onRefresh,
  children,
}: ScreenFrameProps & { children(layout: ScrollLayout): ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const hasHeader = title !== undefined;
  const insets = useScreenInsets({ hasHeader });
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useLayoutEffect(() => {
    if (hasHeader) navigation.setOptions({ title, headerRight: headerRight && (() => headerRight) });
  }, [navigation, hasHeader, title, headerRight]);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  const headerOverlap = hasHeader ? insets.top : 0;
  return (
    <View style={{ flex: 1, paddingTop: insets.top - headerOverlap, backgroundColor: colors.background }}>
      {children({
        footerHeight: footer ? footerHeight : 0,
        contentStyle: {
          paddingHorizontal: spacing.lg,
          paddingTop: headerOverlap + (hasHeader ? spacing.sm : spacing.lg),
          paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0),
        },
        refreshControl: onRefresh && (
          <RefreshControl
            // An offline refetch stays pending until the connection returns.
            refreshing={isRefreshing && isOnline}
            onRefresh={refreshContent}
            tintColor={colors.neutral}
            progressViewOffset={headerOverlap}
          />
        ),
      })}
      {floatingAction && (
        <View style={[styles.floatingAction, { bottom: insets.bottom + spacing.lg }]}>{floatingAction}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom, backgroundColor: colors.background }}
        >
          <Stack
            gap="sm"
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The first element of a tab's content. */
export function LargeTitle({
  title,
  eyebrow,
  children,
}: {
  title: string;
  eyebrow?: string;
  children?: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Inline isWrapping={hasLargeText} style={styles.largeTitle}>
      <Stack isFlexible={!hasLargeText} style={hasLargeText && styles.wrappingTitle}>
        {eyebrow && (
          <AppText variant="caption" tone="neutral">
            {eyebrow}
          </AppText>
        )}
        <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  floatingAction: { position: "absolute", right: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  wrappingTitle: { flexGrow: 1, maxWidth: "100%" },
  largeTitle: { minHeight: 48 },
});
