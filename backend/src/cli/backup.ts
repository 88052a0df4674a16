import { chmodSync, existsSync } from "node:fs";
import { resolve } from "node:path";

import { copyDatabase } from "../database/open";
import { databaseFile } from "./data-folder";
import { OperatorError, reasonOf } from "./operator-error";
import type { Settings } from "./settings";

export async function backup(settings: Settings, file: string): Promise<void> {
  const [source, destination] = [databaseFile(settings), resolve(file)];
  if (!existsSync(source)) {
    throw new OperatorError(
      `There is no database at ${source}. Set DATA_DIR to the server's data folder.`,
    );
  }
  if (existsSync(destination)) {
    throw new OperatorError(`${destination} already exists. Name a new file for the backup.`);
  }
  try {
    await copyDatabase(source, destination);
  } catch (error) {
    throw new OperatorError(
      `Cannot write ${destination} (${reasonOf(error)}). Name a file in a writable folder.`,
    );
  }
  chmodSync(destination, 0o600);
  console.log(`Backup written to ${destination}`);
}
