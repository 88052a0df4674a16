// For scripts/check-native.ts, the only build of both phones at once. The bundles are the same.
const config = require("../../metro.config");

module.exports = { ...config, transformerPath: require.resolve("./transformer") };
