// For the quick export in scripts/check-native.ts. The bundles are the same.
const config = require("../../metro.config");

module.exports = { ...config, transformerPath: require.resolve("./transformer") };
