// Bundles the app for iOS and Android, which needs no native SDK, and compiles both for Hermes.
// With "release", exactly as a release build does.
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
const hermesBuild = HERMES_BUILDS[process.platform];

function exportWith(flags: string, env: Record<string, string> = {}): Promise<void> {
  return run(`npm exec --no -- expo export ${platforms} --output-dir ../${FOLDER} ${flags}`, {
    cwd: "mobile",
    env: { ...EXPO_ENV, ...env },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** In half the time of a release's export: one compile for both phones, and nothing optimised. */
async function exportQuickly(): Promise<void> {
  await exportWith("--no-bytecode --no-minify", {
    EXPO_OVERRIDE_METRO_CONFIG: resolve("mobile/test/metro/config.js"),
  });
  if (!hermesBuild) return;
  const hermesc = join("node_modules/hermes-compiler/hermesc", hermesBuild, "hermesc");
  for (const platform of PLATFORMS) {
    const folder = join(FOLDER, "_expo/static/js", platform);
    for (const bundle of readdirSync(folder).map((name) => join(folder, name))) {
      await run(`${hermesc} -O0 -w -emit-binary -out ${bundle}.hbc ${bundle}`);
    }
  }
}

if (process.argv.includes("release")) await exportWith(hermesBuild ? "" : "--no-bytecode");
else await exportQuickly();
