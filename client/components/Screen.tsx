import type { ReactElement, ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "@/constants/theme";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";

interface ScreenProps extends ScreenFrameProps {
  /** The space between children. Forms use `lg`. */
  gap?: "md" | "lg";
  /** A change scrolls back to the top, as between the steps of a flow. */
  contentKey?: string | number;
  children: ReactNode;
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function Screen({ gap = "md", contentKey, children, ...frameProps }: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      {({ contentStyle, footerHeight, refreshControl }) => (
        <KeyboardAwareScrollView
          key={contentKey}
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[contentStyle, { flexGrow: 1, gap: spacing[gap] }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}
