// `npm test`: the static checks and every test. With "static", as `npm run check`, no tests.
import { type Lane, runStages } from "./steps";

const STATIC: Lane = [
  { name: "Format", command: "oxfmt --check" },
  { name: "ESLint", command: "eslint --max-warnings 0" },
  { name: "Types", command: "tsc && tsc --project mobile" },
  { name: "Unused code", command: "knip" },
  { name: "Generated API types", command: "tsx scripts/api-types.ts --check" },
];

const LOGIC: Lane = [
  {
    name: "Engine, backend and app logic",
    command: "vitest run --reporter=dot",
    report: (file) => ({ args: `--reporter=json --outputFile.json="${file}"` }),
  },
];

const SCREENS: Lane = [
  // The phone is abroad, so that the household's zone is never right by luck.
  {
    name: "Screens on iOS and Android",
    command: "jest",
    report: (file) => ({ args: `--json --outputFile="${file}"` }),
    cwd: "mobile",
    env: { TZ: "America/Los_Angeles" },
  },
];

/** At most a download, so it can run beside the two busy lanes. */
const BROWSER: Lane = [{ name: "Browser", command: "tsx scripts/install-browser.ts" }];

const BUILD: Lane = [{ name: "Web export and command", command: "tsx scripts/build.ts" }];

const JOURNEYS: Lane = [
  {
    name: "Browser journeys",
    command: "playwright test",
    report: (file) => ({
      args: "--reporter=list,json",
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
    }),
  },
];

// Two lanes of about one length fill two cores. More would only slow each other down.
// The journeys need the build, and a machine that is not starved.
const passed = process.argv.includes("static")
  ? await runStages([STATIC])
  : await runStages([[...STATIC, ...LOGIC, ...BUILD], SCREENS, BROWSER], [JOURNEYS]);
process.exitCode = passed ? 0 : 1;
