import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Sqlite from "libsql";
import { onTestFinished } from "vitest";

import { openDatabase } from "../src/database/open";
import { startBackend } from "./backend";

/** A backend for the length of one Vitest test. */
export async function backendForTest(options = {}) {
  const backend = await startBackend(options);
  onTestFinished(backend.stop);
  return backend;
}

export async function ownerAndMember() {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  return { backend, owner, member: await backend.newMember(owner) };
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "garbage-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder as a release left it. */
export function releasedFolder(version = "0.1.0") {
  const folder = scratchFolder();
  copyFileSync(`backend/test/fixtures/${version}.db`, join(folder, "schedule.db"));
  return folder;
}

/** A backend on a file, and a second connection to that file, as the sqlite3 shell would have. */
export async function backendOnDisk(options = {}) {
  const folder = scratchFolder();
  const file = join(folder, "schedule.db");
  const db = await openDatabase(file);
  const otherProgram = new Sqlite(file);
  onTestFinished(() => (otherProgram.close(), db.destroy()));
  return { backend: await backendForTest({ db, ...options }), folder, otherProgram };
}
