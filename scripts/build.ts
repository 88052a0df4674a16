// Builds dist/web (the app's web export) and dist/bin (the command), each only if its sources changed.
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { buildCommand } from "./command-bundle";
import { EXPO_ENV, run } from "./run";
import { buildServiceWorker } from "./service-worker";

const SHARED_SOURCES = [
  "package.json",
  "package-lock.json",
  ...readdirSync("packages").map((name) => `packages/${name}/src`),
  "scripts/build.ts",
];

function filesUnder(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

async function buildIfStale(
  name: string,
  sources: string[],
  make: (folder: string) => Promise<void>,
): Promise<void> {
  const hash = createHash("sha256");
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(filesUnder)) {
    if (!file.includes(".test.")) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest("hex");
  const folder = `dist/${name}`;
  const stamp = `${folder}.sha256`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;

  console.log(`Building ${folder}...`);
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await make(folder);
  writeFileSync(stamp, digest);
}

await buildIfStale(
  "web",
  [
    "mobile/src",
    "mobile/assets",
    "mobile/public",
    "scripts/service-worker.ts",
    "mobile/index.ts",
    "mobile/app.json",
    "mobile/babel.config.js",
    "mobile/metro.config.js",
    "mobile/metro.minifier.js",
  ],
  async (folder) => {
    console.log("  Bundling the app, which takes a minute or two the first time");
    await run(`expo export --platform web --output-dir ../${folder}`, {
      cwd: "mobile",
      env: EXPO_ENV,
      // Hide standard output, which lists every asset. Errors still show.
      stdio: ["ignore", "ignore", "inherit"],
    });
    console.log("  Compressing it");
    await buildServiceWorker(folder);
    for (const file of filesUnder(folder).filter((name) => /\.(js|css|ico)$/.test(name))) {
      const bytes = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
      writeFileSync(
        `${file}.br`,
        brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
      );
    }
  },
);

await buildIfStale("bin", ["backend/src", "scripts/command-bundle.ts"], buildCommand);
