// Compiles for Jest. With Babel alone, a cold run would spend a minute on it for each platform.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { extname } = require("node:path");

const babelJest = require("babel-jest");
const esbuild = require("esbuild");

/** They need only their types, JSX and imports rewritten. The rest of React Native is in Flow. */
const PLAIN_LIBRARY = /[\\/]node_modules[\\/](@lucide|expo|react-native-|.*ReactFabric-dev)/;
const OWN_SOURCE = readFileSync(require.resolve("./jest-transformer"), "utf8");

function withEsbuild(source, path, platform) {
  const { code } = esbuild.transformSync(source, {
    loader: { ".ts": "ts", ".tsx": "tsx" }[extname(path)] ?? "jsx",
    format: "cjs",
    jsx: "automatic",
    supported: { "dynamic-import": false },
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
  });
  return { code };
}

/** Outside a release build, the output differs by platform only where EXPO_OS is read. */
const compiled = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
  return {
    getCacheKey(source, path, options) {
      const key = PLAIN_LIBRARY.test(path)
        ? [esbuild.version, platform, path, source].join()
        : babel.getCacheKey(source, path, options);
      return createHash("sha1").update(OWN_SOURCE).update(key).digest("hex");
    },
    process(source, path, options) {
      const key = [path, source.includes("EXPO_OS") && platform, source].join();
      if (!compiled.has(key)) {
        compiled.set(
          key,
          PLAIN_LIBRARY.test(path)
            ? withEsbuild(source, path, platform)
            : babel.process(source, path, options),
        );
      }
      return compiled.get(key);
    },
  };
};
