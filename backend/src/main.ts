#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";

import manifest from "../../package.json";
import { backup, dailyBackup } from "./cli/backup";
import { voiceSkillSecret } from "./cli/data-folder";
import { newOwner } from "./cli/new-owner";
import { OperatorError, codeOf, reasonOf } from "./cli/operator-error";
import { restore } from "./cli/restore";
import { serve } from "./cli/serve";
import { readSettings } from "./cli/settings";
import { askSpeaker } from "./cli/speaker-stand-in";
import { httpUrl } from "./server";

const HELP = `Usage: garbage-collection-schedule [command]

Commands:
  (none)             Serve the app and its API
  backup FILE        Write a consistent copy of the database, also while the server runs
  backup FOLDER --keep N
                     Write today's copy into a folder, and keep the last N days' copies
  restore FILE       Check a backup and put it in place of the database. Stop the server first
  new-owner [ACCOUNT]
                     List the accounts, or make one its household's owner, by name or id
    --household ID     The household that it is to join, if the server has several
  voice [DAY]        Ask the running server as a speaker would: today (default) or tomorrow
    --code CODE        Link first, with the 6-digit code from the app
    --locale LOCALE    Answer in Japanese for ja

Options:
  -h, --help         Show this text
  -v, --version      Show the version

Settings (environment variables):
  HOST                 Address to listen on (default 127.0.0.1)
  PORT                 Port to listen on (default 8787)
  DATA_DIR             Folder of the database (default ~/.garbage-collection-schedule)
  VOICE_SKILL_SECRET   Bearer secret of the voice routes (default: generated into DATA_DIR)
  TRUSTED_PROXIES      Number of proxies whose X-Forwarded-For is believed (default 0)
  MAX_HOUSEHOLDS       Number of households that may exist (default: no limit)
  LOG_LEVEL            debug, info, error or silent (default info)`;

// This file and its bundle, dist/bin/main.js, both lie two folders below the package root.
const WEB_ROOT = fileURLToPath(new URL("../../dist/web", import.meta.url));

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: "boolean", short: "h" },
      version: { type: "boolean", short: "v" },
      keep: { type: "string" },
      household: { type: "string" },
      code: { type: "string" },
      locale: { type: "string" },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);

  const settings = readSettings(process.env);
  const [command, ...words] = positionals;
  if (command === undefined) return serve(settings, WEB_ROOT);
  if (command === "backup") {
    if (!words[0] || words.length > 1) {
      throw new OperatorError(
        "Name one file to write, as in: backup schedule-backup.db. With --keep, name a folder.",
      );
    }
    return values.keep === undefined
      ? backup(settings, words[0])
      : dailyBackup(settings, words[0], values.keep);
  }
  if (command === "restore") {
    if (words[0] && words.length === 1) return restore(settings, words[0]);
    throw new OperatorError("Name one backup to restore, as in: restore schedule-backup.db");
  }
  if (command === "new-owner") return newOwner(settings, words.join(" "), values.household);
  if (command === "voice") {
    const speaker = {
      serverUrl: httpUrl(settings.HOST, settings.PORT),
      secret: voiceSkillSecret(settings),
      assistantUserId: "terminal",
      locale: values.locale,
    };
    return console.log(await askSpeaker(speaker, values.code, words.join(" ") || "today"));
  }
  throw new OperatorError(`There is no command "${command}". See --help.`);
}

try {
  await run();
} catch (error) {
  const isUsage = codeOf(error)?.startsWith("ERR_PARSE_ARGS");
  if (!isUsage && !(error instanceof OperatorError)) throw error;
  console.error(isUsage ? `${reasonOf(error).split(". ")[0]}. See --help.` : reasonOf(error));
  process.exitCode = 1;
}
