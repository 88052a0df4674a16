// Compiles libraries for Jest. They need only their types, JSX and imports rewritten, which takes
// Babel half a minute for each platform, and esbuild a few seconds.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { extname } = require("node:path");

const { transformSync, version } = require("esbuild");

const OWN_SOURCE = readFileSync(require.resolve("./library-transformer"), "utf8");

exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, path) =>
    createHash("sha1").update([OWN_SOURCE, version, platform, path, source].join()).digest("hex"),
  process: (source, path) => ({
    code: transformSync(source, {
      loader: { ".ts": "ts", ".tsx": "tsx" }[extname(path)] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    }).code,
  }),
});
