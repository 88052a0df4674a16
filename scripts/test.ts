// Every check. With "static", only those that run no tests.
import { EXPORT_NATIVE } from "./run";
import { type Lane, runStages } from "./steps";

const STATIC: Lane = [
  { name: "Format", command: "oxfmt --check" },
  { name: "ESLint", command: "eslint --max-warnings 0" },
  { name: "Types", command: "tsc && tsc --project mobile" },
  { name: "Unused code", command: "knip" },
  { name: "Generated API types", command: "tsx scripts/api-types.ts --check" },
];

const UNIT_TESTS: Lane = [
  {
    name: "Engine, backend and app logic",
    command: "vitest run --reporter=dot",
    report: (file) => ({ args: `--reporter=json --outputFile.json="${file}"` }),
  },
  // The phone is abroad, so that the household's zone is never right by luck.
  {
    name: "Screens on iOS and Android",
    command: "jest",
    report: (file) => ({ args: `--json --outputFile="${file}"` }),
    cwd: "mobile",
    env: { TZ: "America/Los_Angeles" },
  },
];

const BUILDS: Lane = [
  { name: "Browser", command: "tsx scripts/install-browser.ts" },
  { name: "Web export and command", command: "tsx scripts/build.ts" },
  { name: "iOS and Android bundles", command: EXPORT_NATIVE, cwd: "mobile" },
];

const ON_THE_BUILD: Lane = [
  { name: "Packed command", command: "tsx scripts/check-package.ts" },
  {
    name: "Browser journeys",
    command: "playwright test",
    report: (file) => ({
      args: "--reporter=list,json",
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
    }),
  },
];

const passed = process.argv.includes("static")
  ? await runStages([STATIC])
  : await runStages([[...STATIC, ...UNIT_TESTS], BUILDS], [ON_THE_BUILD]);
process.exitCode = passed ? 0 : 1;
