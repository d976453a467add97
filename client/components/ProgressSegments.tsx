import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fixedColors, getTint, radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Inline } from "./Stack";

interface ProgressSegmentsProps {
  label: string;
  segmentCount: number;
  /** How many segments are filled. 2.5 fills two and half of the third. */
  progress: number;
  isOnSummary?: boolean;
}

export function ProgressSegments({ label, segmentCount, progress, isOnSummary }: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = isOnSummary ? fixedColors.summaryLabel : colors.primary;
  const trackColor = isOnSummary ? fixedColors.summaryTrack : getTint(colors.primary);
  return (
    <Inline
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((progress / segmentCount) * 100)}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.track, { backgroundColor: trackColor }]}>
          <View
            style={{
              flex: 1,
              width: `${Math.min(Math.max(progress - index, 0), 1) * 100}%`,
              backgroundColor: fillColor,
            }}
          />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: 6, borderRadius: radii.pill, overflow: "hidden" } });
