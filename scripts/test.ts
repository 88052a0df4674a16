// Every check. With "static", only those that run no tests.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { EXPORT_NATIVE, EXPO_ENV } from "./run";

type Step = { name: string; command: string; cwd?: string; env?: Record<string, string> };

const STATIC: Step[] = [
  { name: "Format", command: "oxfmt --check" },
  { name: "ESLint", command: "eslint --max-warnings 0" },
  { name: "Types", command: "tsc && tsc --project mobile" },
  { name: "Unused code", command: "knip" },
  { name: "Generated API types", command: "tsx scripts/api-types.ts --check" },
];

const UNIT_TESTS: Step[] = [
  { name: "Engine, backend and app logic", command: "vitest run --reporter=dot" },
  // The phone is abroad, so that the household's zone is never right by luck.
  {
    name: "Screens on iOS and Android",
    command: "jest",
    cwd: "mobile",
    env: { TZ: "America/Los_Angeles" },
  },
];

const BUILDS: Step[] = [
  { name: "Web export and command", command: "tsx scripts/build.ts" },
  { name: "iOS and Android bundles", command: EXPORT_NATIVE, cwd: "mobile" },
];

const ON_THE_BUILD: Step[] = [
  { name: "Packed command", command: "tsx scripts/check-package.ts" },
  { name: "Browser journeys", command: "playwright test" },
];

/** Holds a step's output until it ends, so that steps that run side by side stay readable. */
async function passes({ name, command, cwd, env }: Step): Promise<boolean> {
  console.log(`-- ${name}...`);
  const started = performance.now();
  const child = spawn(command, {
    shell: true,
    cwd,
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk: Buffer) => output.push(chunk));
  const [code] = await once(child, "close");
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(
    `${Buffer.concat(output)}== ${name}: ${code === 0 ? "passed" : "FAILED"} in ${seconds} s\n`,
  );
  return code === 0;
}

/** Runs the lanes side by side, each step by step. After a failure, no further step starts. */
async function runLanes(...lanes: Step[][]): Promise<void> {
  await Promise.all(
    lanes.map(async (steps) => {
      for (const step of steps) {
        if (!process.exitCode && !(await passes(step))) process.exitCode = 1;
      }
    }),
  );
}

if (process.argv.includes("static")) {
  await runLanes(STATIC);
} else {
  await runLanes([...STATIC, ...UNIT_TESTS], BUILDS);
  await runLanes(ON_THE_BUILD);
}
console.log(process.exitCode ? "A check FAILED: see above." : "All checks passed.");
