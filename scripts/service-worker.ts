import { createHash } from "node:crypto";
import { readFileSync, readdirSync, statSync } from "node:fs";
import { join, sep } from "node:path";

import { build } from "esbuild";

import { HASHED_FILE } from "../backend/src/api/web-app";

/**
 * Not cached for offline use: compressed copies, files read only at install, and the worker itself.
 */
const NOT_KEPT =
  /\.(gz|br)$|^\/(metadata\.json|service-worker\.js|icon-512\.png|apple-touch-icon\.png)$/;

/** Writes the service worker into a web export, with the list of that export's files. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const files = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .sort()
    .map((name) => ({ file: join(folder, name), url: `/${name.replaceAll(sep, "/")}` }))
    .filter(({ file, url }) => statSync(file).isFile() && !NOT_KEPT.test(url))
    .map(({ file, url }) => ({
      url,
      // Without a revision, Workbox takes the copy that the page has just downloaded.
      revision: HASHED_FILE.test(url)
        ? null
        : createHash("sha256").update(readFileSync(file)).digest("hex"),
    }));
  await build({
    entryPoints: ["mobile/src/service-worker.ts"],
    outdir: folder,
    bundle: true,
    minify: true,
    target: "es2020",
    define: { RELEASE_FILES: JSON.stringify(files) },
  });
}
