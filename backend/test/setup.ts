import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { startBackend } from "./backend";

/** A backend for the length of one Vitest test. */
export async function backendForTest(options = {}) {
  const backend = await startBackend(options);
  onTestFinished(backend.stop);
  return backend;
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "garbage-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
