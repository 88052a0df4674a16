import { build } from "esbuild";

/** Writes the command as main.js into `outdir`, which must lie two folders below the package root. */
export async function buildCommand(outdir: string): Promise<void> {
  await build({
    entryPoints: ["backend/src/main.ts", "backend/src/services/pdf-process.ts"],
    entryNames: "[name]",
    outdir,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    // These load a binary from their own folder, so they stay the package's dependencies.
    external: ["libsql", "@embedpdf/pdfium", "@jsquash/jpeg"],
    // Bundled CommonJS code still calls require for Node's own modules.
    banner: {
      js: 'import { createRequire } from "node:module"; const require = createRequire(import.meta.url);',
    },
  });
}
