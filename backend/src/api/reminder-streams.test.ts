import { expect, test } from "vitest";

import { weekly } from "../../test/client";
import { backendForTest } from "../../test/setup";

const SETTING = { enabled: true, time: "07:00", remindWhenEmpty: false };

test("signing out closes that session's streams, and another session still hears", async () => {
  const backend = await backendForTest({ tickMs: 20 });
  const leaving = await backend.newOwner();
  const staying = await backend.signUp("Owner", leaving.key);
  await leaving.put({ name: "Cans", rules: weekly(3) });
  await staying.call("PUT", "/me/reminder", { ...SETTING, deviceToken: "web:b" });
  const kept = await staying.listen("web:b");
  // The second names the other session's device, and as the newer would take its reminder.
  const closed = [await leaving.listen("web:a"), await leaving.listen("web:b")];

  await leaving.call("DELETE", "/auth/session");
  for (const stream of closed) expect(await stream.text()).not.toContain("data:");

  backend.clock.now = Date.parse("2027-01-06T07:00+09:00");
  let heard = "";
  for await (const chunk of kept.body.pipeThrough(new TextDecoderStream())) {
    heard += chunk;
    if (heard.includes("Cans")) break;
  }
  expect(heard).toContain('"body":"Cans"');
});

test("deleting the account closes the streams of all its sessions", async () => {
  const backend = await backendForTest();
  const phone = await backend.newOwner();
  const browser = await backend.signUp("Owner", phone.key);
  const streams = [await phone.listen("web:a"), await browser.listen("web:b")];
  await phone.call("DELETE", "/me");
  for (const stream of streams) expect(await stream.text()).toBe(": open\n\n");
});
