// The app's transformer, run once for iOS and Android on each file that cannot tell them apart.
const transformer = require(require("../../metro.config").transformerPath);

/** The whole word: nearly every file of React Native names "Meta Platforms". */
const READS_PLATFORM = /\bPlatform\b|EXPO_OS/;
const forBothPlatforms = new Map();

function transform(config, root, path, source, options) {
  const compile = () => transformer.transform(config, root, path, source, options);
  if (options.type === "asset" || READS_PLATFORM.test(source)) return compile();
  const key = JSON.stringify([path, { ...options, platform: null }]) + source;
  if (!forBothPlatforms.has(key)) forBothPlatforms.set(key, compile());
  return forBothPlatforms.get(key);
}

module.exports = { ...transformer, transform };
