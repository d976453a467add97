const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const NO_DEV_OR_SERVER = {
  group: ["**/dev/**", "**/server/**"],
  message: "The app must not import dev/, and knows the server only through openapi.json.",
};
const NO_SCREENS = { group: ["@/screens/**"], message: "Only navigation and screens import screens." };
const NO_UI = { group: ["@/components/**", "@/hooks/**", "@/navigation/**"], message: "lib/ must not import the UI." };
const NO_PLATFORM = {
  group: ["react", "react-native*", "expo*"],
  message: "Pure modules must not import the platform.",
};
// Metro bundles every module of an imported index.
const NO_BARRELS = ["date-fns", "date-fns/locale", "@expo/vector-icons", "@expo-google-fonts/exo-2"].map((name) => ({
  name,
  message: "Import the single module by its path.",
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { paths: NO_BARRELS, patterns: [NO_DEV_OR_SERVER, ...patterns] }] },
  };
}

module.exports = defineConfig(
  globalIgnores(["server", "**/dist", "**/.expo", "test-results", "client/lib/api/schema.d.ts"]),
  expoConfig,
  // tsc checks imports faster than these rules do.
  {
    rules: {
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } } },
  { files: ["tests/**"], rules: { "no-empty-pattern": "error" } },
  restrictImports(["client/**"], []),
  restrictImports(["client/{components,hooks}/**"], [NO_SCREENS]),
  restrictImports(["client/lib/**"], [NO_SCREENS, NO_UI]),
  restrictImports(["client/lib/{domain,import}/**"], [NO_SCREENS, NO_UI, NO_PLATFORM]),
  {
    files: ["client/**"],
    ignores: ["client/constants/**", "**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Color literals belong in the theme." },
      ],
    },
  },
);
