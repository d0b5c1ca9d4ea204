import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { hermesRules } from "./mobile/hermesLacks.js";

/** Files that may not import from these folders: imports run one way, down the layers. */
const layer = (files, ...above) => ({
  files: files.map((folder) => `${folder}/**`),
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            regex: `^\\.\\.?/(.*/)?(${above.join("|")})(/|\\.js$)`,
            message: "This import skips a layer or runs upward. See docs/architecture.md.",
          },
        ],
      },
    ],
  },
});

const app = (...folders) => folders.map((folder) => `mobile/src/${folder}`);
const VIEWS = ["screens", "components", "navigation"];
const CORE = ["core", "sync", "storage", "api"];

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
  { files: ["rules/src/**", "mobile/src/**", "mobile/index.js"], rules: hermesRules },
  layer(app(...VIEWS), ...CORE, "context"),
  layer(app("hooks"), ...VIEWS),
  layer(app("sync"), ...VIEWS, "hooks", "context", "core"),
  layer(app("api"), ...VIEWS, "hooks", "context", "core", "sync", "storage"),
  layer(app("storage"), ...VIEWS, "hooks", "context", "core", "api"),
  layer(app("device"), ...VIEWS, "hooks", "context", ...CORE),
  layer(["server/src/services"], "routes", "http"),
  layer(["server/src/data"], "routes", "http", "services"),
  layer(["rules/src"], "mobile", "server"),
]);
