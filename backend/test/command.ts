// The command line, as a process of its own.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { expect, onTestFinished } from "vitest";

import { buildCommand } from "../../scripts/command-bundle";
import { clientOf } from "./client";

// The bundle is what operators run, and it starts in a quarter of the time that the source takes.
const BUNDLE_FOLDER = `.cache/command-${process.env.VITEST_POOL_ID}`;
await buildCommand(BUNDLE_FOLDER);
export const MAIN = `${BUNDLE_FOLDER}/main.js`;

/** Past `maxFileBytes`, a write to any file fails, as on a full disk. */
export function launch(
  script: string,
  args: string[],
  env: Record<string, string>,
  { maxFileBytes = 0 } = {},
) {
  const limit = maxFileBytes
    ? ["sh", "-c", `ulimit -f ${maxFileBytes / 512}; exec "$@"`, "sh"]
    : [];
  const loader = script.endsWith(".ts") ? ["--import", "tsx"] : [];
  const commandLine = [...limit, process.execPath, ...loader, script, ...args];
  const [command, ...words] = commandLine;
  const child = spawn(command, words, {
    env: { ...process.env, PORT: "0", LOG_LEVEL: "error", ...env },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  return {
    child,
    ended: once(child, "close").then(([code, signal]) => ({ code, signal, ...output })),
  };
}

export const runCommand = (args: string[], env = {}) => launch(MAIN, args, env).ended;

/** The command fails with one line, which matches `advice`. */
export async function expectRefusal(args: string[], env, advice: RegExp) {
  const { code, stderr } = await runCommand(args, env);
  expect([code, stderr.trimEnd().split("\n")]).toEqual([1, [expect.stringMatching(advice)]]);
}

export async function serveFrom(DATA_DIR: string, env = {}, limits = {}) {
  const { child, ended } = launch(MAIN, [], { DATA_DIR, ...env }, limits);
  const failed = ended.then(({ stderr }) => Promise.reject(new Error(stderr)));
  const [line] = await Promise.race([once(child.stdout, "data"), failed]);
  const url = /http:\S+/.exec(String(line))[0];
  return {
    ...clientOf(() => url),
    child,
    port: new URL(url).port,
    kill: (signal: NodeJS.Signals) => (child.kill(signal), ended),
  };
}
