import { existsSync, readdirSync, renameSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";

import { fromLocalDate } from "@garbage/recurrence";

import { copyDatabase } from "../database/files";
import { storageFaultOf } from "../database/storage-fault";
import { databaseFile, requireDatabase } from "./data-folder";
import { OperatorError, reasonOf } from "./operator-error";
import { stageDatabase } from "./private-files";
import type { Settings } from "./settings";

const DAILY_BACKUP = /^schedule-\d{4}-\d\d-\d\d\.db$/;

function requireUnused(destination: string): void {
  if (existsSync(destination)) {
    throw new OperatorError(`${destination} already exists. Name a new file for the backup.`);
  }
}

export async function backup(settings: Settings, file: string): Promise<void> {
  const source = databaseFile(settings);
  const destination = resolve(file);
  requireDatabase(settings);
  requireUnused(destination);
  try {
    await stageDatabase(
      destination,
      (staged) => copyDatabase(source, staged),
      (staged) => {
        requireUnused(destination);
        renameSync(staged, destination);
      },
    );
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      storageFaultOf(error) === "damaged"
        ? `Cannot read ${source} (${reasonOf(error)}). Restore an earlier backup.`
        : `Cannot write ${destination} (${reasonOf(error)}). Name a file in a writable folder with free space.`,
    );
  }
  console.log(`Backup written to ${destination}`);
}

/**
 * Writes today's backup unless `folder` has it. After a new backup, keeps only the newest `keep`.
 */
export async function dailyBackup(settings: Settings, folder: string, keep: string): Promise<void> {
  if (!/^[1-9]\d*$/.test(keep)) {
    throw new OperatorError("Give --keep a number of daily backups, as in: --keep 14");
  }
  const todays = `schedule-${fromLocalDate(new Date())}.db`;
  const file = resolve(folder, todays);
  if (existsSync(file)) return console.log(`Today's backup is already at ${file}`);
  await backup(settings, file);

  const others = readdirSync(folder).filter((name) => DAILY_BACKUP.test(name) && name !== todays);
  const newestFirst = others.sort().reverse();
  for (const name of newestFirst.slice(Number(keep) - 1)) rmSync(join(folder, name));
}
