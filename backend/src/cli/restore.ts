import {
  createReadStream,
  createWriteStream,
  existsSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";

import { checkDatabase, mergeLog } from "../database/files";
import { NewerDatabaseError } from "../database/open";
import { storageFaultOf } from "../database/storage-fault";
import { STAGED_RESTORE, databaseFile, lockDataFolder, openElsewhere } from "./data-folder";
import { OperatorError, reasonOf } from "./operator-error";
import { createPrivately, makePrivate, stageDatabase } from "./private-files";
import type { Settings } from "./settings";

/** Checks a copy, so that the backup itself is only ever read. */
async function copyAndCheck(source: string, staged: string): Promise<void> {
  // A database that was copied by hand has its latest writes in the log beside it.
  for (const suffix of ["", "-wal"].filter((end) => existsSync(source + end))) {
    createPrivately(staged + suffix);
    await pipeline(createReadStream(source + suffix), createWriteStream(staged + suffix));
  }
  try {
    mergeLog(staged);
    checkDatabase(staged);
  } catch (error) {
    throw new OperatorError(
      error instanceof NewerDatabaseError
        ? `${source} was written by a newer release. Install that release, or name an older backup.`
        : `${source} is not a usable backup (${reasonOf(error)}). Nothing was changed. Name another.`,
    );
  }
}

/** Moves the database away with its log, which SQLite would replay into the restored file. */
function setAside(file: string, aside: string): void {
  try {
    if (existsSync(file)) mergeLog(file);
  } catch (error) {
    // Ignore any other failure: a damaged database is probably why this restore is being run.
    if (storageFaultOf(error) === "locked") throw openElsewhere(file);
  }
  rmSync(`${file}-shm`, { force: true });
  // Move the database before its log. Left behind without the log, it would open with writes
  // missing.
  for (const suffix of ["", "-wal", "-journal"].filter((end) => existsSync(file + end))) {
    makePrivate(file + suffix);
    renameSync(file + suffix, aside + suffix);
  }
}

function removeKilledRestores({ DATA_DIR }: Settings): void {
  const names = readdirSync(DATA_DIR).filter((name) => STAGED_RESTORE.test(name));
  for (const name of names) rmSync(join(DATA_DIR, name));
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const source = resolve(file);
  const destination = databaseFile(settings);
  if (!existsSync(source) || !statSync(source).isFile()) {
    throw new OperatorError(`There is no file at ${source}. Name a file that backup wrote.`);
  }
  const stamp = new Date().toISOString().replace(/[-:.]/g, "");
  const aside = join(settings.DATA_DIR, `before-restore-${stamp}.db`);
  const unlock = lockDataFolder(settings);
  try {
    await stageDatabase(
      destination,
      (staged) => copyAndCheck(source, staged),
      (staged) => {
        setAside(destination, aside);
        renameSync(staged, destination);
      },
    );
    removeKilledRestores(settings);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `Cannot restore ${source} (${reasonOf(error)}). Check that it is readable and that DATA_DIR has free space.`,
    );
  } finally {
    unlock();
  }
  console.log(`Restored ${source} into ${settings.DATA_DIR}`);
  if (existsSync(aside)) {
    console.log(`The database that it replaced is ${aside}. Delete that once all is well.`);
  }
}
