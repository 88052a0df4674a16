import { join } from "node:path";

import Sqlite from "libsql";
import { expect, test } from "vitest";

import { SKILL_SECRET } from "../../test/backend";
import { launch } from "../../test/command";
import release from "../../test/fixtures/0.1.0.json";
import secondRelease from "../../test/fixtures/0.2.0.json";
import thirdRelease from "../../test/fixtures/0.3.0.json";
import { backendForTest, releasedFolder } from "../../test/setup";
import { openDatabase } from "./open";

const releasedDatabase = (version) => join(releasedFolder(version), "schedule.db");

// A fixture is never regenerated: each later release must open it as it is.
test("a database of release 0.1.0 opens whole", async () => {
  const backend = await backendForTest({ db: await openDatabase(releasedDatabase()) });
  const { token, key, account, types, inviteCode, deletedTypeId } = release;
  expect((await backend.call("GET", "/me", token)).body).toMatchObject(account);
  const owner = await backend.signUp("Unused", key);
  expect(await owner.types()).toMatchObject(types);
  expect((await owner.put({ updatedAt: "2027-01-01T00:00:00Z" }, deletedTypeId)).body.applied).toBe(
    false,
  );
  expect(
    (await (await backend.signUp()).call("POST", "/households/join", { code: inviteCode })).status,
  ).toBe(200);
  const voice = await backend.call("POST", "/voice/query", SKILL_SECRET, {
    assistantUserId: "kitchen",
    day: "tomorrow",
  });
  expect(voice.body.speech).toContain("燃やすごみ");
});

test("a database of release 0.2.0 opens whole", async () => {
  const { now, token, key, account, types, inviteCode, feedPath, ...rest } = secondRelease;
  const db = await openDatabase(releasedDatabase("0.2.0"));
  const backend = await backendForTest({ db, now: () => Date.parse(now) });
  const me = async (bearer) => (await backend.call("GET", "/me", bearer)).body;
  expect(await me(token)).toMatchObject(account);
  expect(await me(rest.formerMemberToken)).toMatchObject({ departure: { reason: "removed" } });
  expect(await me(rest.deletedAccountToken)).toMatchObject({ code: "account_deleted" });
  const owner = await backend.signUp("Unused", key);
  expect(await owner.types()).toMatchObject(types);

  // Each field has kept its own stamp: this is older than the name, and newer than the colour.
  const updatedAt = "2027-01-05T21:30:00Z";
  const applied = async (id, changed) => (await owner.put({ updatedAt, changed }, id)).body.applied;
  expect(await applied("paper", ["name"])).toBe(false);
  expect(await applied("paper", ["color"])).toBe(true);
  const beforeDelete = { updatedAt: "2027-01-01T00:00:00Z" };
  expect((await owner.put(beforeDelete, rest.deletedTypeId)).body.applied).toBe(false);

  const feed = await (await fetch(backend.url + feedPath)).text();
  expect(feed).toMatch(/DTSTART;VALUE=DATE:20270120\r\n.*\r\nSUMMARY:Batteries/);
  const joiner = await backend.signUp();
  expect((await joiner.call("POST", "/households/join", { code: inviteCode })).status).toBe(200);
  const query = { assistantUserId: "kitchen", day: "today" };
  const voice = await backend.call("POST", "/voice/query", SKILL_SECRET, query);
  expect(voice.body.speech).toBe("Today's garbage is Cans.");
});

test("a database of release 0.3.0 opens whole", async () => {
  const { now, token, key, account, types, inviteCode, feedPath, deletedTypeId } = thirdRelease;
  const db = await openDatabase(releasedDatabase("0.3.0"));
  const backend = await backendForTest({ db, now: () => Date.parse(now) });
  const { dateFields: _notStored, ...household } = account.household;
  expect((await backend.call("GET", "/me", token)).body).toMatchObject({ ...account, household });
  const owner = await backend.signUp("Unused", key);
  expect(await owner.types()).toMatchObject(types);
  const beforeDelete = { updatedAt: "2027-01-01T00:00:00Z" };
  expect((await owner.put(beforeDelete, deletedTypeId)).body.applied).toBe(false);
  expect(await (await fetch(backend.url + feedPath)).text()).toContain("SUMMARY:Batteries");
  expect((await (await backend.signUp()).join(inviteCode)).status).toBe(200);
});

test("six listed dates of 0.2.0 are known until the last, and its breaks keep their stamps", async () => {
  const file = releasedDatabase("0.2.0");
  const old = new Sqlite(file);
  const six = JSON.stringify([1, 2, 3, 4, 5, 6].map((month) => `2027-0${month}-09`));
  old.exec(
    `update garbage_types set document = json_set(document, '$.addedDates', json('${six}'))`,
  );
  old.close();
  const { key, now } = secondRelease;
  const backend = await backendForTest({
    db: await openDatabase(file),
    now: () => Date.parse(now),
  });
  const owner = await backend.signUp("Unused", key);
  expect((await owner.types()).filter((type) => type.knownUntil)).toMatchObject([
    { name: "Batteries", knownUntil: "2027-06-09" },
  ]);
  const stale = { changed: ["newYear"], updatedAt: "2027-01-01T00:00:00Z" };
  const { body } = await owner.setBreaks([], stale);
  expect([body.applied, new Set(body.breaks.map(({ id }) => id)).size]).toEqual([false, 2]);
});

test("a speaker that 0.1.0 left with a former owner outlasts that owner's leaving", async () => {
  const file = releasedDatabase();
  const old = new Sqlite(file);
  old.exec(`
    insert into users values ('former', 'subject', 'Former owner', 0);
    insert into memberships select 'former', household_id, 'member', 0 from speaker_links limit 1;
    update speaker_links set user_id = 'former';
  `);
  old.close();
  const backend = await backendForTest({ db: await openDatabase(file) });
  const owner = await backend.signUp("Unused", release.key);
  const removal = await owner.call("DELETE", `/households/${owner.householdId}/members/former`);
  expect(removal.status).toBe(204);
  expect((await owner.call("GET", "/voice-links")).body).toMatchObject([{ status: "linked" }]);
});

test("a crash in the middle of a migration leaves the database as it was", async () => {
  const dumpOf = async (file) => (await backendForTest({ db: await openDatabase(file) })).dump();
  const file = releasedDatabase();
  expect((await launch("backend/test/crashing-migration.ts", [file], {}).ended).signal).toBe(
    "SIGKILL",
  );
  const dump = await dumpOf(file);
  expect(dump.garbage_types).not.toEqual([]);
  expect(dump).toEqual(await dumpOf(releasedDatabase()));
});
