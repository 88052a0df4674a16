import { once } from "node:events";
import { existsSync } from "node:fs";

import { pino } from "pino";

import { startServer } from "../server";
import { lockDataFolder, openDataFolder, voiceSkillSecret } from "./data-folder";
import { OperatorError, codeOf } from "./operator-error";
import type { Settings } from "./settings";
import { stopSignal } from "./stop-signal";

function explainListenError(error: unknown, { HOST, PORT }: Settings): unknown {
  switch (codeOf(error)) {
    case "EADDRINUSE":
      return new OperatorError(
        `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
      );
    case "EACCES":
      return new OperatorError(
        `This user may not listen on port ${PORT}. Set PORT to 1024 or higher.`,
      );
    case "EADDRNOTAVAIL":
    case "ENOTFOUND":
    case "EAI_AGAIN":
    case "EINVAL":
      return new OperatorError(`Cannot listen on ${HOST}. Set HOST to an address of this machine.`);
    default:
      return error;
  }
}

/** Serves until the process is asked to stop. */
export async function serve(settings: Settings, webRoot: string): Promise<void> {
  const stopRequested = once(stopSignal(), "abort");
  // A closed terminal or a log on a full disk must not end the server.
  for (const output of [process.stdout, process.stderr]) output.on("error", () => {});
  const log = pino({ level: settings.LOG_LEVEL, base: undefined }, process.stderr);
  const hasWebApp = existsSync(webRoot);
  const unlock = lockDataFolder(settings);
  const db = await openDataFolder(settings);
  try {
    const server = await startServer({
      db,
      log,
      host: settings.HOST,
      port: settings.PORT,
      trustedProxies: settings.TRUSTED_PROXIES,
      maxHouseholds: settings.MAX_HOUSEHOLDS,
      voiceSkillSecret: voiceSkillSecret(settings),
      webRoot: hasWebApp ? webRoot : undefined,
    }).catch((error: unknown) => Promise.reject(explainListenError(error, settings)));
    console.log(
      `${hasWebApp ? "Garbage Collection Schedule" : "The API"} is running at ${server.url}`,
    );
    console.log(`Data is kept in ${settings.DATA_DIR}`);
    await stopRequested;
    await server.stop();
    log.info("stopped");
  } finally {
    await db.destroy();
    unlock();
  }
}
