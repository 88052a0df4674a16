import { expect, test } from "vitest";

import { assistFor } from "../../../test/assist";
import { SKILL_SECRET } from "../../../test/backend";
import { weekly } from "../../../test/client";
import { backendForTest } from "../../../test/setup";

async function home(options = {}) {
  const backend = await backendForTest(options);
  const owner = await backend.newOwner();
  await owner.put({ name: '缶 "{{ 1 }}"', rules: weekly(3) });
  await owner.put({ name: "Burnable", rules: weekly(4) });
  const newCode = async () => (await owner.call("POST", "/voice-links")).body.linkCode;
  return { backend, newCode, say: assistFor(backend.url, SKILL_SECRET) };
}

test("the documented configuration links, then answers for both days in both languages", async () => {
  const { newCode, say } = await home();
  expect(await say("what garbage is today")).toMatch(/^Please link this speaker/);
  expect(await say(`link garbage code ${await newCode()}`)).toMatch(/^This speaker is now linked/);
  expect(await say("What garbage is today?")).toBe(`Today's garbage is 缶 "{{ 1 }}" (Cans).`);
  expect(await say("what garbage is tomorrow")).toBe("Tomorrow's garbage is Burnable.");
  expect(await say("今日のごみは何？")).toBe('今日のごみは、缶 "{{ 1 }}"です。');
  expect(await say("明日のゴミは")).toBe("明日のごみは、Burnableです。");
});

test("a question is understood as people say it in Japanese", async () => {
  const { newCode, say } = await home();
  await say(`ごみの連携コードは、${await newCode()}`);
  const endings = [
    "のごみは、何？",
    "のごみはなんですか",
    "のゴミは 何ですか。",
    "のごみって何だっけ",
    "は何ごみの日？",
    "は、なんのゴミですか",
  ];
  for (const ending of endings) {
    expect(await say(`今日${ending}`), ending).toMatch(/^今日のごみは、缶/);
    expect(await say(`あした${ending}`), ending).toBe("明日のごみは、Burnableです。");
  }
  expect(await say("明後日のごみは何？")).toBeUndefined();
});

test("a code links as speech engines and keyboards write it", async () => {
  const { newCode, say } = await home();
  const spellings = [
    (code) => [...code].join(", "),
    (code) => `${code.slice(0, 3)},${code.slice(3)}です。`,
    (code) => code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]),
  ];
  for (const spell of spellings) {
    expect(await say(`ごみの連携コードは${spell(await newCode())}`)).toMatch(/^連携しました/);
  }
});

test("a wrong code, a wrong secret and a server that is down each get a spoken answer", async () => {
  const { backend, say } = await home({ rates: { linkGuesses: { count: 2, seconds: 600 } } });
  expect(await say('link garbage code "oh"')).toBe("Code not valid.");
  expect(await say("ごみの連携コードは111111")).toBe("コードが無効です。");
  expect(await say("link garbage code 111111")).toBe("Try again in 10 minutes.");

  const unavailable = "The garbage server is not available.";
  expect(await assistFor(backend.url, "wrong")("what garbage is today")).toBe(unavailable);
  await backend.stop();
  expect(await say("link garbage code 111111")).toBe(unavailable);
  expect(await say("明日のごみは何")).toBe("ごみの日のサーバーを利用できません。");
});
