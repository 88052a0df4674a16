import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import { sql } from "kysely";
import Sqlite from "libsql";
import { expect, test } from "vitest";

import { serveFrom } from "../../test/command";
import release from "../../test/fixtures/0.1.0.json";
import { backendOnDisk, releasedFolder } from "../../test/setup";
import { fingerprint } from "../services/secrets";

/**
 * Those of `texts` that some file holds. Another process reads them, because closing a file
 * drops every lock that this one has on it.
 */
function readableIn(folder, texts) {
  const bytes = execFileSync("cat", readdirSync(folder), { cwd: folder, maxBuffer: Infinity });
  return texts.filter((text) => bytes.includes(text));
}

/** An owner with something in every table. Returns the texts that tell of them. */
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

test("what tells a deleted account's devices so holds no trace of whose it was", async () => {
  const { backend, folder } = await backendOnDisk();
  const { owner, traces } = await settle(backend, "<owner>");
  const [tablet, signedOut] = [
    await backend.signUp("Unused", owner.key),
    await backend.signUp("Unused", owner.key),
  ];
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

test("what a deletion under release 0.1.0 left behind goes at the first start", async () => {
  const folder = releasedFolder();
  const [id, name] = ["id-of-the-deleted-member", "Name of the deleted member"];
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
