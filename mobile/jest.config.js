const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Files that end in .test.tsx run here, once as each phone. Those in .test.ts run under Vitest.
module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The source, as Metro takes it. In the prebuilt copy, Babel cannot find the worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/native-mocks.js"],
    transformIgnorePatterns,
  })),
};
