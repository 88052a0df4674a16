import { join } from "node:path";

import Sqlite from "libsql";
import { expect, test } from "vitest";

import { SKILL_SECRET } from "../../test/backend";
import { launch } from "../../test/command";
import release from "../../test/fixtures/0.1.0.json";
import { backendForTest, releasedFolder } from "../../test/setup";
import { openDatabase } from "./open";

const releasedDatabase = () => join(releasedFolder(), "schedule.db");

// The fixture is never regenerated: each later release must open it as it is.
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
