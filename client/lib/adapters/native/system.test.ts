import * as Linking from "expo-linking";
import { Appearance } from "react-native";
import { systemActions } from "./system";

jest.mock("expo-linking", () => ({ canOpenURL: async () => false, openURL: jest.fn() }));

it("opens the dialer although canOpenURL denies it", async () => {
  await systemActions.openUrl("tel:+62215550199");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+62215550199");
});

it("returns the color scheme to the system's", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation(() => {});

  systemActions.applyColorScheme("system");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});
