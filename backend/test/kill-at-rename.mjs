// Loaded before the command. Kills it just before it gives a file a name that starts with
// KILL_AT_RENAME.
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { basename } from "node:path";

const { renameSync } = fs;
fs.renameSync = (from, to) => {
  if (basename(to).startsWith(process.env.KILL_AT_RENAME)) process.kill(process.pid, "SIGKILL");
  renameSync(from, to);
};
syncBuiltinESMExports();
