import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size is so large that content side by side should be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
