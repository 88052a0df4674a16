import { chmodSync, existsSync, rmSync, writeFileSync } from "node:fs";
import { open } from "node:fs/promises";
import { dirname } from "node:path";

import { OperatorError } from "./operator-error";
import { stopSignal } from "./stop-signal";

const OWNER_ONLY = 0o600;

/** Creates `file` empty unless it exists, so that it is private before it holds anything. */
export function createPrivately(file: string): void {
  writeFileSync(file, "", { flag: "a", mode: OWNER_ONLY });
}

export function makePrivate(...files: string[]): void {
  for (const file of files.filter(existsSync)) chmodSync(file, OWNER_ONLY);
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * Builds a database in a private file beside `destination`, and calls `publish` to rename it once
 * it is whole and on the disk. After a failure or a signal, nothing of it is left.
 */
export async function stageDatabase(
  destination: string,
  build: (staged: string) => Promise<void> | void,
  publish: (staged: string) => void,
): Promise<void> {
  const stopped = stopSignal();
  const staged = `${destination}.${process.pid}.partial`;
  const remove = (): void => {
    const files = ["", "-journal", "-wal", "-shm"].map((suffix) => staged + suffix);
    for (const file of files.filter(existsSync)) rmSync(file);
  };
  remove();
  try {
    createPrivately(staged);
    await build(staged);
    await syncToDisk(staged);
    if (stopped.aborted) throw new OperatorError("Interrupted. Nothing was changed.");
    publish(staged);
  } finally {
    remove();
  }
  await syncToDisk(dirname(destination));
}
