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
    projects: [
      ...DEVICE_ZONES.map((zone) => ({
        test: {
          name: `engine ${zone}`,
          include: ["packages/recurrence/**/*.test.ts"],
          env: { TZ: zone },
          isolate: false,
        },
      })),
      // These take every date from the engine, so one awkward zone is enough.
      {
        test: {
          name: "packages",
          include: ["packages/**/*.test.ts"],
          exclude: [...defaultExclude, "packages/recurrence/**"],
          env: { TZ: "America/Santiago" },
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: "backend",
          include: ["backend/**/*.test.ts", "scripts/*.test.ts"],
          isolate: false,
          env: { TZ: "America/Los_Angeles" },
          testTimeout: 60_000,
        },
      },
      // The app's logic without React. Files that end in .test.tsx run under jest-expo.
      {
        resolve: { alias: { "@": new URL("mobile/src", import.meta.url).pathname } },
        test: {
          name: "app",
          include: ["mobile/**/*.test.ts"],
          env: { TZ: "America/Los_Angeles" },
          testTimeout: 60_000,
        },
      },
    ],
  },
});
