// The command line, as a process of its own.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { onTestFinished } from "vitest";

import { clientOf } from "./client";

export function launch(script: string, args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", script, ...args], {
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

const MAIN = "backend/src/main.ts";

export const runCommand = (args: string[], env = {}) => launch(MAIN, args, env).ended;

export async function serveFrom(DATA_DIR: string, env = {}) {
  const { child, ended } = launch(MAIN, [], { DATA_DIR, ...env });
  const failed = ended.then(({ stderr }) => Promise.reject(new Error(stderr)));
  const [line] = await Promise.race([once(child.stdout, "data"), failed]);
  const url = /http:\S+/.exec(String(line))[0];
  return {
    ...clientOf(() => url),
    port: new URL(url).port,
    kill: (signal: NodeJS.Signals) => (child.kill(signal), ended),
  };
}
