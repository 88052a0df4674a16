import { readdirSync } from "node:fs";

import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TESTS = ["**/*.test.*", "**/test/**", "e2e/**", "scripts/bench/browser/**"];
const APP = "mobile/src";
const API = "backend/src";

/** Files in `target` may import nothing from `from`. */
const zones = [
  { target: "packages", from: ["backend", "mobile"] },
  { target: "backend", from: "mobile" },
  { target: "mobile", from: ["backend", "packages/leaflet/src/pdf"] },
  { target: `${API}/api`, from: `${API}/database` },
  { target: `${API}/services`, from: [`${API}/api`, `${API}/cli`] },
  { target: `${API}/database`, from: [`${API}/api`, `${API}/cli`, `${API}/services`] },
  { target: `${APP}/lib`, from: [`${APP}/app`, `${APP}/features`, `${APP}/components`] },
  { target: `${APP}/components`, from: [`${APP}/app`, `${APP}/features`] },
  // Controls know the theme and the language, and nothing of the app's state.
  { target: `${APP}/components/ui`, from: `${APP}/components`, except: ["./ui"] },
  { target: `${APP}/components/ui`, from: `${APP}/lib`, except: ["./messages/index.ts"] },
  { target: `${APP}/features`, from: `${APP}/app` },
  ...readdirSync(`${APP}/features`).map((feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [`./${feature}`],
  })),
];

const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
  },
});

export default defineConfig([
  globalIgnores([
    "dist",
    ".cache",
    "test-results",
    "**/.expo",
    "mobile/expo-env.d.ts",
    `${APP}/lib/api/schema.d.ts`,
  ]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } },
    // These parse every imported package, and tsc has already checked the same names.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    // The acceptance checks are never edited.
    ignores: ["e2e/acceptance.spec.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "VariableDeclarator[id.type='ArrayPattern'] > ArrayExpression:not(:has(> SpreadElement))",
          message: "Declare each value on a line of its own, not as `const [a, b] = [x, y]`.",
        },
      ],
    },
  },
  forbid(
    ["packages/**"],
    ["node:*", "react", "react-*"],
    "The engine is pure: no I/O and no React.",
  ),
  // It loads a font from disk. Only the backend runs the PDF reader.
  { files: ["packages/leaflet/src/pdf/file/pdfium.ts"], rules: { "no-restricted-imports": "off" } },
  forbid([`${API}/services/**`], ["hono", "hono/*", "@hono/*"], "Services know no HTTP."),
  { files: ["mobile/*.config.js"], languageOptions: { globals: globals.node } },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
]);
