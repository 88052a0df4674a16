const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Files that end in .test.tsx run here, once as each phone. Those in .test.ts run under Vitest.
module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // As in metro.config.js: date-fns-tz would load 300 modules for this one.
      "^date-fns$": "date-fns/getDefaultOptions",
      // Metro and Reanimated's own mock take its source. Jest would load the build as well.
      "^react-native-reanimated$": "react-native-reanimated/src",
      // It is installed inside Expo Router, where jest.mock in native-mocks.js cannot find it.
      "^@expo/ui/jetpack-compose$": "<rootDir>/test/no-toolbars.js",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/native-mocks.js", "<rootDir>/test/react-overhead.js"],
    transform: { "\\.m?[jt]sx?$": ["<rootDir>/test/jest-transformer.js", { platform }] },
    // The icons, and htmlparser2 with what it needs, come as ES modules only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        "(?!(",
        "(?!(@lucide|htmlparser2|dom(elementtype|handler|utils|-serializer)|entities|",
      ),
    ),
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object", "Reflect"],
  })),
};
