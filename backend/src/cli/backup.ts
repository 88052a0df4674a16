import { existsSync, renameSync } from "node:fs";
import { resolve } from "node:path";

import { copyDatabase } from "../database/files";
import { storageFaultOf } from "../database/storage-fault";
import { databaseFile, requireDatabase } from "./data-folder";
import { OperatorError, reasonOf } from "./operator-error";
import { stageDatabase } from "./private-files";
import type { Settings } from "./settings";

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
