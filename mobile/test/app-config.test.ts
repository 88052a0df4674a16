import { execFileSync } from "node:child_process";

import { expect, test } from "vitest";

import { EXPO_ENV } from "../../scripts/run";

// Without one, a build made with Xcode 27 crashes at launch on iOS 27.
test("the generated Info.plist has a scene manifest, beside the background task's keys", () => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "mobile",
    env: { ...process.env, ...EXPO_ENV },
    encoding: "utf8",
  });
  expect(JSON.parse(output).ios.infoPlist).toMatchObject({
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
        ],
      },
    },
    UIBackgroundModes: expect.arrayContaining(["processing"]),
    BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
  });
});
