import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { colorSchemes, type Colors } from "@/constants/theme";
import { useServices } from "./useServices";

export function useTheme(): { colors: Colors; scheme: "light" | "dark" } {
  const preference = useStore(useServices().preferenceStore, ({ theme }) => theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  return { colors: colorSchemes[scheme], scheme };
}
