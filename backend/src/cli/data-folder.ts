// Locks and opens the server's data folder, and turns each failure into advice for the operator.
import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";

import { lockFile } from "../database/files";
import { NewerDatabaseError, openDatabase, openWithoutMigrating } from "../database/open";
import type { Db } from "../database/schema";
import { storageFaultOf } from "../database/storage-fault";
import { newSecret } from "../services/secrets";
import { OperatorError, codeOf, reasonOf } from "./operator-error";
import { createPrivately, makePrivate } from "./private-files";
import type { Settings } from "./settings";

export const databaseFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, "schedule.db");

function hasDatabase(settings: Settings): boolean {
  const file = databaseFile(settings);
  return existsSync(file) && statSync(file).size > 0;
}

export function requireDatabase(settings: Settings): void {
  if (hasDatabase(settings)) return;
  throw new OperatorError(
    `There is no database at ${databaseFile(settings)}. Set DATA_DIR to the server's data folder.`,
  );
}

/** A restore's copy of the backup, before it takes the database's name. */
export const STAGED_RESTORE = /^schedule\.db\.\d+\.partial/;
const REPLACED_DATABASE = /^before-restore-.*\.db$/;

export const openElsewhere = (file: string): OperatorError =>
  new OperatorError(`Another program is using ${file}. Close it and try again.`);

function prepareFolder({ DATA_DIR }: Settings): void {
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    accessSync(DATA_DIR, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to ${DATA_DIR} (${codeOf(error)}). Set DATA_DIR to a folder that this user can write to.`,
    );
  }
}

/** Claims the folder for this process, until the returned function is called or the process ends. */
export function lockDataFolder(settings: Settings): () => void {
  prepareFolder(settings);
  const file = join(settings.DATA_DIR, "server.lock");
  try {
    createPrivately(file);
    makePrivate(file);
    return lockFile(file);
  } catch (error) {
    throw new OperatorError(
      storageFaultOf(error) === "locked"
        ? `Another server is using ${settings.DATA_DIR}. Stop it first, or set DATA_DIR to another folder.`
        : `Cannot lock ${file} (${reasonOf(error)}). Check that this user can write to it.`,
    );
  }
}

/** A restore moves the old database away, then renames the new one. It may be killed in between. */
function refuseUnfinishedRestore(settings: Settings): void {
  if (hasDatabase(settings)) return;
  const leftovers = readdirSync(settings.DATA_DIR).filter(
    (name) => STAGED_RESTORE.test(name) || REPLACED_DATABASE.test(name),
  );
  if (leftovers.length === 0) return;
  throw new OperatorError(
    `A restore did not finish, so ${settings.DATA_DIR} has no database. Run restore again. To start with no data instead, move away ${leftovers.join(" and ")}.`,
  );
}

/** Call with the folder locked. */
export async function openDataFolder(settings: Settings): Promise<Db> {
  refuseUnfinishedRestore(settings);
  const file = databaseFile(settings);
  try {
    createPrivately(file);
    // SQLite gives new -wal and -shm files the database's mode, but a crash may have left old ones.
    makePrivate(file, `${file}-wal`, `${file}-shm`);
    return await openDatabase(file);
  } catch (error) {
    if (storageFaultOf(error) === "locked") throw openElsewhere(file);
    throw new OperatorError(
      error instanceof NewerDatabaseError
        ? `${file} was written by a newer release. Install that release again, or restore a backup from this one.`
        : `Cannot open ${file} (${reasonOf(error)}). Check that DATA_DIR is writable, or restore a backup.`,
    );
  }
}

/** Needs no lock on the folder, so it works whether or not the server runs. */
export async function openBesideServer(settings: Settings): Promise<Db> {
  requireDatabase(settings);
  const file = databaseFile(settings);
  try {
    return await openWithoutMigrating(file);
  } catch (error) {
    throw new OperatorError(
      `Cannot open ${file} (${reasonOf(error)}). Start this release's server first, and run the command as its user.`,
    );
  }
}

/** The setting, or else a secret that is generated into the data folder on first use. */
export function voiceSkillSecret(settings: Settings): string {
  if (settings.VOICE_SKILL_SECRET) return settings.VOICE_SKILL_SECRET;
  prepareFolder(settings);
  const file = join(settings.DATA_DIR, "voice-skill-secret");
  makePrivate(file);
  const stored = existsSync(file) && readFileSync(file, "utf8").trim();
  if (stored) return stored;
  const secret = newSecret();
  writeFileSync(file, `${secret}\n`, { mode: 0o600 });
  return secret;
}
