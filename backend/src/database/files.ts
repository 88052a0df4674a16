// Operations on whole database files, each through a short-lived connection of its own.
import Sqlite from "libsql";

import { MIGRATIONS } from "./migrations";
import { NewerDatabaseError } from "./open";

function withFile<T>(file: string, work: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file);
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/**
 * Takes an exclusive lock on `file` and returns its release, or throws if another process has it.
 * The system frees the lock when its process dies, so there is never a stale one to clear.
 */
export function lockFile(file: string): () => void {
  const sqlite = new Sqlite(file);
  // The wait lets one of two processes that start in the same instant win.
  sqlite.exec("pragma busy_timeout = 200; pragma journal_mode = off; begin exclusive");
  return () => sqlite.close();
}

/** Writes a consistent copy into an empty file, also while a server is writing to `file`. */
export function copyDatabase(file: string, destination: string): void {
  withFile(file, (sqlite) => {
    sqlite.exec("pragma busy_timeout = 5000");
    sqlite.prepare("vacuum into ?").run([destination]);
  });
}

/** Moves the write-ahead log into the file itself. Throws if another process has the file open. */
export function mergeLog(file: string): void {
  withFile(file, (sqlite) => sqlite.exec("pragma journal_mode = delete"));
}

/** Throws unless `file` is an undamaged database that this release can open. */
export function checkDatabase(file: string): void {
  withFile(file, (sqlite) => {
    const column = (query: string): unknown[] => sqlite.prepare(query).pluck().all();
    const [verdict] = column("pragma integrity_check(1)");
    if (verdict !== "ok") throw new Error(`it is damaged: ${verdict}`);
    const hasLedger = column("select name from sqlite_schema").includes("kysely_migration");
    const applied = hasLedger ? column("select name from kysely_migration order by name") : [];
    if (applied[0] !== Object.keys(MIGRATIONS)[0]) throw new Error("it holds no schedule data");
    if (!applied.every((name) => String(name) in MIGRATIONS)) throw new NewerDatabaseError();
  });
}
