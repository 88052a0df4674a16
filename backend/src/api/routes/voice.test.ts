import { expect, test } from "vitest";

import { SKILL_SECRET } from "../../../test/backend";
import { weekly } from "../../../test/client";
import { backendForTest } from "../../../test/setup";
import { askSpeaker } from "../../cli/speaker-stand-in";

const LINK_PROMPT = /link this speaker in the .* app/;

async function home(options) {
  const backend = await backendForTest(options);
  const owner = await backend.newOwner();
  const speaker = { serverUrl: backend.url, secret: SKILL_SECRET, assistantUserId: "kitchen" };
  return {
    backend,
    owner,
    newCode: async () => (await owner.call("POST", "/voice-links")).body,
    ask: (day, code, changes) => askSpeaker({ ...speaker, ...changes }, code, day),
  };
}

test("a linked speaker answers for today and tomorrow, in either language", async () => {
  const { owner, newCode, ask } = await home();
  await owner.put({ name: "Burnable", rules: weekly(4) });
  await owner.put({ name: "Cans", rules: weekly(4) });
  expect(await ask("today")).toMatch(LINK_PROMPT);
  const { linkCode } = await newCode();
  expect(linkCode).toMatch(/^[1-9]\d{5}$/);
  expect(await ask("tomorrow", linkCode.replace(/.../, "$& "))).toBe(
    "Tomorrow's garbage is Burnable and Cans.",
  );
  expect(await ask(" ＴＯＤＡＹ ")).toBe("There is nothing to put out today.");
  expect(await ask("明日", undefined, { locale: "ja-JP" })).toBe(
    "明日のごみは、Burnable、Cansです。",
  );
  for (const day of ["Friday", "", "constructor"]) {
    expect(await ask(day)).toBe("I can tell you today's or tomorrow's garbage");
  }
});

test("the day turns at the household's midnight, and holidays are skipped", async () => {
  const { backend, owner, newCode, ask } = await home();
  await owner.put({ name: "Plastic", rules: weekly(1), skipHolidays: true });
  await owner.put({ name: "Paper", rules: weekly(1) });
  await ask("today", (await newCode()).linkCode);
  backend.clock.now = Date.parse("2027-01-10T23:59:59+09:00");
  expect(await ask("tomorrow")).toBe("Tomorrow's garbage is Paper.");
  backend.clock.now += 1000;
  expect(await ask("today")).toBe("Today's garbage is Paper.");
});

test("a name that holds markup comes back as the text it is", async () => {
  const { owner, newCode, ask } = await home();
  await owner.put({ name: "<break/> & $& Cans", rules: weekly(3) });
  expect(await ask("today", (await newCode()).linkCode)).toBe(
    "Today's garbage is <break/> & $& Cans.",
  );
});

test("a code works once, for ten minutes, and a failed try keeps the old link", async () => {
  const { backend, owner, newCode, ask } = await home();
  const first = await newCode();
  backend.clock.now += 599_999;
  await ask("today", first.linkCode);
  await expect(ask("today", first.linkCode, { assistantUserId: "other" })).rejects.toThrow(
    "Code not valid",
  );
  const second = await newCode();
  backend.clock.now += 600_000;
  await expect(ask("today", second.linkCode)).rejects.toThrow("Code not valid");
  expect((await owner.call("GET", "/voice-links")).body).toMatchObject([
    { id: first.id, status: "linked" },
  ]);
});

test("guesses are limited per assistant user and overall", async () => {
  const { newCode, ask } = await home({ rates: { allLinkGuesses: { count: 7, seconds: 600 } } });
  const { linkCode } = await newCode();
  const attempt = (assistantUserId, code) =>
    ask("today", code, { assistantUserId }).catch(({ message }) => message);
  for (let i = 0; i < 5; i++) expect(await attempt("a", "000000")).toBe("Code not valid");
  expect(await attempt("a", linkCode)).toMatch(/Too many/);
  for (const user of ["b", "c"]) expect(await attempt(user, "000000")).toBe("Code not valid");
  expect(await attempt("d", linkCode)).toMatch(/Too many/);
});

test("a link outlasts its creator's leaving, and ends with an unlink or with the household", async () => {
  const { backend, owner, newCode, ask } = await home();
  const link = await newCode();
  await ask("today", link.linkCode);
  await owner.call("DELETE", `/voice-links/${link.id}`);
  expect(await ask("today")).toMatch(LINK_PROMPT);

  await ask("today", (await newCode()).linkCode);
  const member = await backend.newMember(owner);
  await owner.call("POST", `/households/${owner.householdId}/transfer`, { userId: member.id });
  expect(await ask("today")).not.toMatch(LINK_PROMPT);
  await owner.call("DELETE", `/households/${owner.householdId}/members/${owner.id}`);
  expect(await ask("today")).not.toMatch(LINK_PROMPT);
  await member.call("DELETE", `/households/${owner.householdId}`);
  expect(await ask("today")).toMatch(LINK_PROMPT);
});

test("本日 is today, and two types of one name are named once", async () => {
  const { owner, newCode, ask } = await home();
  for (const name of ["資源", "びん", "資源"]) await owner.put({ name, rules: weekly(3) });
  expect(await ask("本日", (await newCode()).linkCode, { locale: "ja" })).toBe(
    "今日のごみは、資源、びんです。",
  );
});

test("a type that is due in an unanswered year-end break comes with a warning", async () => {
  const { backend, owner, newCode, ask } = await home();
  await owner.put({ name: "Cans", rules: weekly(2, 3) });
  await ask("today", (await newCode()).linkCode);
  backend.clock.now = Date.parse("2027-12-28T08:00+09:00");
  expect(await ask("today")).toBe("Today's garbage is Cans.");
  expect(await ask("tomorrow")).toBe(
    "Tomorrow's garbage is Cans. Please check the year-end break.",
  );
  expect(await ask("明日", undefined, { locale: "ja" })).toBe(
    "明日のごみは、Cansです。年末年始の休みを確認してください。",
  );
  backend.clock.now = Date.parse("2027-12-29T08:00+09:00");
  expect(await ask("tomorrow")).toBe("There is nothing to put out tomorrow.");

  await owner.setBreaks([{ from: "12-31", to: "01-03" }]);
  expect(await ask("today")).toBe("Today's garbage is Cans.");
});
