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
    transform: {
      "/node_modules/(expo[^/]*|react-native-[^/]+)/.+\\.[jt]sx?$": [
        "<rootDir>/test/library-transformer.js",
        { platform },
      ],
      // The app, and React Native's Flow code, as Metro compiles them for Hermes.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", engine: "hermes", platform } },
      ],
    },
    transformIgnorePatterns,
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object", "Reflect", "Symbol"],
  })),
};
