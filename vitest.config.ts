import { defaultExclude, defineConfig } from "vitest/config";

/** Santiago changes its clock at midnight, Nuuk just before it, and Kiritimati is UTC+14. */
const DEVICE_ZONES = [
  "Asia/Tokyo",
  "America/Los_Angeles",
  "America/Santiago",
  "America/Nuuk",
  "Pacific/Kiritimati",
];

export default defineConfig({
  test: {
    // No test mocks a module, so the files of a project can share theirs.
    isolate: false,
    testTimeout: 60_000,
    projects: [
      ...DEVICE_ZONES.map((zone) => ({
        extends: true,
        test: {
          name: `engine ${zone}`,
          include: ["packages/recurrence/**/*.test.ts"],
          env: { TZ: zone },
        },
      })),
      // These take every date from the engine, so one awkward zone is enough.
      {
        extends: true,
        test: {
          name: "packages",
          include: ["packages/**/*.test.ts"],
          exclude: [...defaultExclude, "packages/recurrence/**"],
          env: { TZ: "America/Santiago" },
        },
      },
      {
        extends: true,
        test: {
          name: "backend",
          include: ["backend/**/*.test.ts", "scripts/*.test.ts"],
          env: { TZ: "America/Los_Angeles" },
        },
      },
      // The app's logic without React. Files that end in .test.tsx run under jest-expo.
      {
        resolve: { alias: { "@": new URL("mobile/src", import.meta.url).pathname } },
        extends: true,
        test: {
          name: "app",
          include: ["mobile/**/*.test.ts"],
          env: { TZ: "America/Los_Angeles" },
        },
      },
    ],
  },
});
