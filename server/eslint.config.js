import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

export default defineConfig(
  globalIgnores(["dist", ".cache", "console/src/api/schema.d.ts"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }] },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ group: ["**/dev/**", "**/test/**"], message: "Production code must not import dev/ or test/." }],
        },
      ],
    },
  },
  {
    files: ["console/src/**"],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["../**/src/**"], message: "The console uses the server only through openapi.json." }] },
      ],
    },
  },
);
