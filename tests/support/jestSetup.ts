import { configure } from "@testing-library/react-native";

// The Jest setups of these libraries replace their native modules.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Hermes lacks these.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat"]) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(globalThis, "crypto");

configure({ asyncUtilTimeout: 20_000 });
