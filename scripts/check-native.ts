// Bundles the app for iOS and Android, which needs no native SDK, and compiles both for Hermes.
import { readdirSync } from "node:fs";
import { join, resolve } from "node:path";

import { EXPO_ENV, run } from "./run";

const FOLDER = "dist/native";
const PLATFORMS = ["ios", "android"];

/** Hermes' compiler does not ship for Arm Linux. */
const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string | false>> = {
  darwin: "osx-bin",
  linux: process.arch === "x64" && "linux64-bin",
  win32: "win64-bin",
};

const platforms = PLATFORMS.map((platform) => `--platform ${platform}`).join(" ");
await run(`expo export ${platforms} --output-dir ../${FOLDER} --no-bytecode --no-minify`, {
  cwd: "mobile",
  env: { ...EXPO_ENV, EXPO_OVERRIDE_METRO_CONFIG: resolve("mobile/test/metro/config.js") },
});

const hermesBuild = HERMES_BUILDS[process.platform];
if (hermesBuild) {
  const hermesc = join("node_modules/hermes-compiler/hermesc", hermesBuild, "hermesc");
  for (const platform of PLATFORMS) {
    const folder = join(FOLDER, "_expo/static/js", platform);
    for (const bundle of readdirSync(folder).map((name) => join(folder, name))) {
      // Expo would have it optimise too, which takes five times as long and finds no more errors.
      await run(`${hermesc} -O0 -w -emit-binary -out ${bundle}.hbc ${bundle}`);
    }
  }
}
