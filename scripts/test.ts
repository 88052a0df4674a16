// Every check, quickest first. With "static", only those that run no tests.
import { EXPORT_NATIVE, EXPO_ENV, run } from "./run";

type Step = { name: string; command: string; cwd?: string; env?: Record<string, string> };

const STATIC: Step[] = [
  { name: "Format", command: "oxfmt --check" },
  { name: "ESLint", command: "eslint --max-warnings 0" },
  { name: "Types", command: "tsc && tsc --project mobile" },
  { name: "Unused code", command: "knip" },
  { name: "Generated API types", command: "tsx scripts/api-types.ts --check" },
];

const TESTS: Step[] = [
  { name: "Engine, backend and app logic", command: "vitest run --reporter=dot" },
  // The phone is abroad, so that the household's zone is never right by luck.
  {
    name: "Screens on iOS and Android",
    command: "jest",
    cwd: "mobile",
    env: { TZ: "America/Los_Angeles" },
  },
  {
    name: "iOS and Android bundles",
    command: EXPORT_NATIVE,
    cwd: "mobile",
  },
  { name: "Web export and command", command: "tsx scripts/build.ts" },
  { name: "Browser journeys", command: "playwright test" },
  { name: "Packed command", command: "tsx scripts/check-package.ts" },
];

for (const { name, command, cwd, env } of process.argv.includes("static")
  ? STATIC
  : [...STATIC, ...TESTS]) {
  console.log(`\n== ${name}`);
  const started = performance.now();
  await run(command, { cwd, env: { ...EXPO_ENV, ...env } }).catch(() => {
    console.error(`\nFailed: ${name}`);
    process.exit(1);
  });
  console.log(`== ${name}: passed in ${Math.round((performance.now() - started) / 1000)} s`);
}
