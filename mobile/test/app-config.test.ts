import { execFileSync } from "node:child_process";

import { beforeAll, expect, test } from "vitest";

import { EXPO_ENV } from "../../scripts/run";
import japanese from "../assets/locale-ja.json";

let ios;
beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "mobile",
    env: { ...process.env, ...EXPO_ENV },
    encoding: "utf8",
  });
  ios = JSON.parse(output).ios;
}, 60_000);

test("iOS needs no entitlement, so a free Apple team can sign the app", () => {
  expect(ios.entitlements).toEqual({});
});

test("iOS is told why the app uses the local network, in both languages", () => {
  expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/your family's server/);
  expect(japanese.ios.NSLocalNetworkUsageDescription).toMatch(/家族のサーバー/);
});

// Without one, a build made with Xcode 27 crashes at launch on iOS 27.
test("the generated Info.plist has a scene manifest, beside the background task's keys", () => {
  expect(ios.infoPlist).toMatchObject({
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
