const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** They come as ES modules only, so Babel must compile them too. The last five are htmlparser2's. */
const ES_MODULES = [
  "@lucide",
  "htmlparser2",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
];

/** Metro bundles these from their source. In the builds that Jest finds, Babel misses worklets. */
const SOURCES = {
  "^react-native-reanimated$": "react-native-reanimated/src",
  "^react-native-gesture-handler$": "react-native-gesture-handler/src",
  "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
  "^react-native-gesture-handler/ReanimatedSwipeable$":
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
};

// Files that end in .test.tsx run here, once as each phone. Those in .test.ts run under Vitest.
module.exports = {
  // With an empty cache, the first test of a run waits while Babel compiles the whole app.
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    moduleNameMapper: SOURCES,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/native-mocks.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
    ),
  })),
};
