import { execFileSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { sql } from "kysely";
import Sqlite from "libsql";
import { expect, onTestFinished, test, vi } from "vitest";

import { at } from "../../test/backend";
import { serveFrom } from "../../test/command";
import release from "../../test/fixtures/0.1.0.json";
import { backendOnDisk, releasedFolder } from "../../test/setup";
import { fingerprint } from "../services/secrets";
import { Eraser } from "./erasure";

/**
 * Those of `texts` that some file holds. Another process reads them, because closing a file
 * drops every lock that this one has on it.
 */
function readableIn(folder, texts) {
  const bytes = execFileSync("cat", readdirSync(folder), { cwd: folder, maxBuffer: Infinity });
  return texts.filter((text) => bytes.includes(text));
}

/** Makes an owner with rows in every table. Returns the texts that would identify them. */
async function settle(backend, tag) {
  const owner = await backend.newOwner({ name: `Home ${tag}` }, `Name ${tag}`);
  await owner.put({ name: `Old ${tag}`, updatedAt: "2027-01-01T00:00:00Z" }, `type-${owner.id}`);
  await owner.put({ name: `Type ${tag}`, note: `Note ${tag}` }, `type-${owner.id}`);
  await owner.put({ updatedAt: "2099-01-01T00:00:00Z" });
  const setting = { enabled: true, time: "07:00", remindWhenEmpty: true };
  await owner.call("PUT", "/me/reminder", { ...setting, deviceToken: `web:${tag}` });
  await backend.linkSpeaker(owner, `Speaker ${tag}`);
  const feedSecret = (await owner.call("POST", "/me/calendar-feed")).body.path.split("/").at(-2);
  return { owner, traces: [owner.id, tag, feedSecret] };
}

test("deleted accounts leave nothing readable in the files, as soon as they are answered", async () => {
  const { backend, folder } = await backendOnDisk({
    rates: { signIns: { count: 99, seconds: 1 } },
  });
  // Enough for pages to split and merge, which leaves stray copies of rows.
  const people = [];
  for (let n = 0; n < 60; n++) people.push(await settle(backend, `<person ${n}>`));
  for (const { owner, traces } of people) {
    expect(readableIn(folder, traces)).toEqual(traces);
    expect((await owner.call("DELETE", "/me")).status).toBe(204);
    expect(readableIn(folder, traces)).toEqual([]);
  }
});

test("a deleted member's id goes from the invite they used and the types they wrote", async () => {
  const { backend, folder } = await backendOnDisk();
  const owner = await backend.newOwner();
  const code = await owner.invite();
  const member = await backend.signUp("<member>");
  member.householdId = (await member.join(code)).body.id;
  await member.put({ name: "Cans", updatedAt: "2099-01-01T00:00:00Z" });
  await member.call("DELETE", "/me");
  expect(readableIn(folder, [member.id, "<member>", "Cans"])).toEqual(["Cans"]);
  const again = await (await backend.signUp()).join(code);
  expect(again.body.code).toBe("code_not_valid");
});

test.each([
  ["deleted", "is still a member"],
  ["rewritten", "is still a member"],
  ["deleted", "has left and lived elsewhere"],
])("a note that another member has %s goes with an author who %s", async (fate, whereabouts) => {
  const { backend, folder } = await backendOnDisk();
  const owner = await backend.newOwner();
  const author = await backend.newMember(owner);
  await author.put({ note: "<private>" }, "cans");
  if (whereabouts === "has left and lived elsewhere") {
    await author.call("DELETE", `/households/${owner.householdId}/members/${author.id}`);
    const { id } = (await author.call("POST", "/households", { name: "Flat" })).body;
    await author.call("DELETE", `/households/${id}`);
  }
  if (fate === "deleted") await owner.call("DELETE", `/types/cans?updatedAt=${at(1)}`);
  else await owner.put({ note: "Rinse", updatedAt: at(1) }, "cans");

  expect(readableIn(folder, ["<private>"])).toEqual(["<private>"]);
  expect((await author.call("DELETE", "/me")).status).toBe(204);
  expect(readableIn(folder, ["<private>"])).toEqual([]);
});

test("what tells a deleted account's devices so holds no trace of whose it was", async () => {
  const { backend, folder } = await backendOnDisk();
  const { owner, traces } = await settle(backend, "<owner>");
  const tablet = await backend.signUp("Unused", owner.key);
  const signedOut = await backend.signUp("Unused", owner.key);
  await signedOut.call("DELETE", "/auth/session");
  await owner.call("DELETE", `/me?household=${owner.householdId}`);
  const answers = await Promise.all(
    [owner, tablet, signedOut].map(({ call }) => call("GET", "/me")),
  );
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    "401 account_deleted",
    "401 account_deleted",
    "401 unauthenticated",
  ]);
  expect(readableIn(folder, [...traces, owner.householdId, fingerprint(owner.key)])).toEqual([]);
});

test("an erasure that a backup's read holds up is finished afterwards", async () => {
  const { backend, folder, otherProgram } = await backendOnDisk({ tickMs: 20 });
  const { owner, traces } = await settle(backend, "<owner>");
  otherProgram.exec("begin; select count(*) from users");
  expect((await owner.call("DELETE", "/me")).status).toBe(204);
  expect(readableIn(folder, traces)).toEqual(traces);
  otherProgram.exec("rollback");
  await expect.poll(() => readableIn(folder, traces), { timeout: 30_000 }).toEqual([]);
});

test("a large file is zeroed at once, and rewritten only at the next start", async () => {
  const { backend, folder } = await backendOnDisk();
  const { owner, traces } = await settle(backend, "<owner>");
  await sql`create table ballast as select zeroblob(17000000)`.execute(backend.db);
  const pending = () => backend.db.selectFrom("pending_erasures").selectAll().execute();
  await owner.call("DELETE", "/me");
  expect(readableIn(folder, traces)).toEqual([]);
  expect(await pending()).toHaveLength(1);
  await backend.restart();
  expect(await pending()).toEqual([]);
});

/** Counts the rewrites of the file. `replacement` runs in place of each. */
function watchRewrites(replacement = "vacuum") {
  const { exec } = Sqlite.prototype;
  const spy = vi.spyOn(Sqlite.prototype, "exec").mockImplementation(function (script) {
    return exec.call(this, script === "vacuum" ? replacement : script);
  });
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.filter(([script]) => script === "vacuum").length;
}

/** A backend whose own erasure job sleeps, and another that the test runs by hand. */
async function backendOfSize(bytes) {
  const { backend, folder } = await backendOnDisk({ tickMs: 3600_000 });
  await sql`create table ballast as select zeroblob(${sql.lit(bytes)})`.execute(backend.db);
  return { backend, folder, eraser: new Eraser(backend.db, () => backend.clock.now) };
}

test("deletions from a file over 1 MiB rewrite nothing, and share one rewrite an hour", async () => {
  const { backend, folder, eraser } = await backendOfSize(2_000_000);
  const rewrites = watchRewrites();
  async function deleteSomeone() {
    const { owner, traces } = await settle(backend, "<owner>");
    await owner.call("DELETE", "/me");
    expect(readableIn(folder, traces)).toEqual([]);
  }
  await deleteSomeone();
  expect(rewrites()).toBe(0);
  for (let count = 0; count < 3; count++) {
    await eraser.tick();
    await deleteSomeone();
  }
  expect(rewrites()).toBe(1);
  expect((await backend.dump()).pending_erasures).toHaveLength(1);

  backend.clock.now += 3600_000;
  await eraser.tick();
  expect(rewrites()).toBe(2);
  expect((await backend.dump()).pending_erasures).toEqual([]);
});

test("a rewrite that fails gives its space back, and is not tried again for an hour", async () => {
  const { backend, folder, eraser } = await backendOfSize(2_000_000);
  // As on a disk that fills halfway: much is in the log when the statement fails.
  const rewrites = watchRewrites(`
    pragma cache_size = 10;
    insert into write_probe values (randomblob(1000000)), (null)`);
  const other = await backend.newOwner();
  expect((await (await backend.newOwner()).call("DELETE", "/me")).status).toBe(204);

  await expect(eraser.tick()).rejects.toThrow();
  expect(statSync(join(folder, "schedule.db-wal")).size).toBe(0);
  await eraser.tick();
  expect(rewrites()).toBe(1);
  expect((await other.put()).body.applied).toBe(true);
  expect((await backend.dump()).pending_erasures).toHaveLength(1);
});

test("what a deletion under release 0.1.0 left behind goes at the first start", async () => {
  const folder = releasedFolder();
  const id = "id-of-the-deleted-member";
  const name = "Name of the deleted member";
  const old = new Sqlite(join(folder, "schedule.db"));
  old.exec(`
    insert into users values ('${id}', 'subject', '${name}', 0);
    update invites set used_by = '${id}', used_at = 1;
    update garbage_types set document = json_set(document, '$.updatedBy', '${id}');
    insert into clamped_stamps select id, '${id}', 2, 1 from garbage_types;
    delete from users where id = '${id}';
  `);
  old.close();
  expect(readableIn(folder, [id, name])).toEqual([id, name]);

  const server = await serveFrom(folder);
  expect(readableIn(folder, [id, name])).toEqual([]);
  expect(await (await server.signUp("Unused", release.key)).types()).toHaveLength(
    release.types.length,
  );
});

test("a deleted type that release 0.2.0 left in a receipt goes at the first start", async () => {
  const folder = releasedFolder("0.2.0");
  const old = new Sqlite(join(folder, "schedule.db"));
  old.exec(`
    update edit_receipts set previous = json_set(previous, '$.note', '<private>')
    where record in (select 'type ' || id from garbage_types where document is null);
  `);
  old.close();
  expect(readableIn(folder, ["<private>"])).toEqual(["<private>"]);
  await serveFrom(folder);
  expect(readableIn(folder, ["<private>"])).toEqual([]);
});
