// Runs the steps of `npm test`, prints a line for each, and counts their tests.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { EXPO_ENV } from "./run";

type Step = {
  name: string;
  command: string;
  /** For a test runner: the arguments and variables that make it write its JSON report to `file`. */
  report?: (file: string) => { args: string; env?: Record<string, string> };
  cwd?: string;
  env?: Record<string, string>;
};

/** Steps that run in order. */
export type Lane = Step[];

type Counts = { passed: number; failed: number };

/** The JSON report of Jest or Vitest, or else of Playwright. */
type Report =
  | { numPassedTests: number; numFailedTests: number }
  | { stats: { expected: number; unexpected: number } };

function countsIn(reportFile: string): Counts | undefined {
  if (!existsSync(reportFile)) return undefined;
  const report: Report = JSON.parse(readFileSync(reportFile, "utf8"));
  return "stats" in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected }
    : { passed: report.numPassedTests, failed: report.numFailedTests };
}

/** Prints the step's result, and its output if it fails. A step that runs no tests counts as one. */
async function runStep({ name, command, report, cwd, env }: Step): Promise<Counts> {
  const started = performance.now();
  const folder = mkdtempSync(join(tmpdir(), "garbage-step-"));
  const reportFile = join(folder, "report.json");
  const reporting = report?.(reportFile);
  const child = spawn(`${command} ${reporting?.args ?? ""}`, {
    shell: true,
    cwd,
    env: { ...process.env, ...EXPO_ENV, ...env, ...reporting?.env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk: Buffer) => output.push(chunk));
  const [code] = await once(child, "close");
  const tests = countsIn(reportFile);
  rmSync(folder, { recursive: true });

  const seconds = Math.round((performance.now() - started) / 1000);
  const details = `${tests ? `${tests.passed + tests.failed} tests, ` : ""}${seconds} s`;
  if (code === 0) {
    console.log(`ok      ${name} (${details})`);
    return tests ?? { passed: 1, failed: 0 };
  }
  console.log(`${Buffer.concat(output)}\nFAILED  ${name} (${details})`);
  // A runner can fail with no failed test, as when a file does not load.
  return { passed: tests?.passed ?? 0, failed: tests?.failed || 1 };
}

/**
 * Runs the stages in order, and the lanes of each side by side. After a failure, no further step
 * starts. Returns whether all passed.
 */
export async function runStages(...stages: Lane[][]): Promise<boolean> {
  const total: Counts = { passed: 0, failed: 0 };
  async function runLane(steps: Lane): Promise<void> {
    for (const step of steps) {
      if (total.failed > 0) {
        console.log(`not run ${step.name}`);
        continue;
      }
      const { passed, failed } = await runStep(step);
      total.passed += passed;
      total.failed += failed;
    }
  }
  for (const lanes of stages) await Promise.all(lanes.map(runLane));
  console.log(`${total.passed} passed, ${total.failed} failed`);
  return total.failed === 0;
}
