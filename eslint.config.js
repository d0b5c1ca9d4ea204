import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

export default defineConfig([
  globalIgnores(["**/dist", "mobile/android", "mobile/ios", "**/.expo", ".cache", "data"]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "no-empty": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { ignores: ["mobile/src/**", "rules/src/**"], languageOptions: { globals: globals.node } },
  { files: ["mobile/test/native/**"], languageOptions: { globals: globals.jest } },
]);
