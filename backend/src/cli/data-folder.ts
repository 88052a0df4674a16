import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { NewerDatabaseError, openDatabase } from "../database/open";
import type { Db } from "../database/schema";
import { newSecret } from "../services/secrets";
import { OperatorError, codeOf, reasonOf } from "./operator-error";
import type { Settings } from "./settings";

export const databaseFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, "schedule.db");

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

export async function openDataFolder(settings: Settings): Promise<Db> {
  prepareFolder(settings);
  const file = databaseFile(settings);
  try {
    return await openDatabase(file);
  } catch (error) {
    throw new OperatorError(
      error instanceof NewerDatabaseError
        ? `${file} was written by a newer release. Install that release again, or restore a backup from this one.`
        : `Cannot open ${file} (${reasonOf(error)}). Check that DATA_DIR is writable, or restore a backup.`,
    );
  }
}

/** The setting, or else a secret that is generated into the data folder on first use. */
export function voiceSkillSecret(settings: Settings): string {
  if (settings.VOICE_SKILL_SECRET) return settings.VOICE_SKILL_SECRET;
  prepareFolder(settings);
  const file = join(settings.DATA_DIR, "voice-skill-secret");
  const stored = existsSync(file) && readFileSync(file, "utf8").trim();
  if (stored) return stored;
  const secret = newSecret();
  writeFileSync(file, `${secret}\n`, { mode: 0o600 });
  return secret;
}
