process.env.TZ = "Asia/Jakarta";
// Keeps Node's fetch, so that acceptance tests reach the server over loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "color",
  "standard-navigation",
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["client", "tests/acceptance"],
    testMatch: ["**/*.test.ts?(x)"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(createPlatformProject), testTimeout: 120_000 };
