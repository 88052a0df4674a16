import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { serveFrom } from "../../test/command";
import { backendOnDisk, scratchFolder } from "../../test/setup";

const LONG_NOTE = "燃".repeat(200);
const rename = (owner, name) => owner.call("PATCH", `/households/${owner.householdId}`, { name });

/** Adds types until a save fails. Returns that reply, and how many were saved before it. */
async function saveUntilRefused(owners) {
  for (let saved = 0; saved < 30 * owners.length; saved++) {
    const reply = await owners[saved % owners.length].put({ note: LONG_NOTE });
    if (reply.status !== 200) return { reply, saved };
  }
  throw new Error("Every save succeeded");
}

test("writes wait for another program's lock, and reads go on meanwhile", async () => {
  const { backend, otherProgram } = await backendOnDisk();
  const [owner, leaver, reader] = await Promise.all([1, 2, 3].map(() => backend.newOwner()));
  otherProgram.exec("begin immediate");
  let answered = 0;
  // A sign-out is a single statement, outside any transaction of its own.
  const writes = [rename(owner, "Renamed"), leaver.call("DELETE", "/auth/session")].map((write) =>
    write.finally(() => answered++),
  );
  await sleep(200);
  expect((await reader.call("GET", "/me")).status).toBe(200);
  expect(await reader.types()).toEqual([]);
  expect(answered).toBe(0);

  otherProgram.exec("rollback");
  expect((await Promise.all(writes)).map(({ status }) => status)).toEqual([200, 204]);
  const stored = (query) => otherProgram.prepare(query).pluck().all();
  expect(stored("select name from households")).toContain("Renamed");
  expect(stored("select user_id from sessions")).not.toContain(leaver.id);
});

test("a lock that stays fails writes and the health check, and no failure outlives it", async () => {
  const { backend, otherProgram } = await backendOnDisk();
  const owner = await backend.newOwner();
  const leaver = await backend.newOwner();
  expect((await backend.call("GET", "/health")).status).toBe(200);
  const attempt = () =>
    Promise.all([
      rename(owner, "Renamed"),
      leaver.call("DELETE", "/auth/session"),
      backend.call("GET", "/health"),
    ]);

  otherProgram.exec("begin immediate");
  for (const reply of await attempt()) {
    expect(reply).toMatchObject({
      status: 503,
      body: { code: "unavailable", message: expect.stringContaining("locked") },
    });
  }
  otherProgram.exec("rollback");
  expect((await owner.put()).status).toBe(200);
  expect((await attempt()).map(({ status }) => status)).toEqual([200, 204, 200]);
  expect(otherProgram.prepare("select user_id from sessions").pluck().all()).toEqual([owner.id]);
});

test("a full disk fails the health check at once, and both recover with free space", async () => {
  const { backend } = await backendOnDisk();
  const owner = await backend.newOwner();
  expect((await backend.call("GET", "/health")).status).toBe(200);
  await sql`vacuum`.execute(backend.db);
  await sql`pragma max_page_count = 1`.execute(backend.db);

  const { reply, saved } = await saveUntilRefused([owner]);
  expect(reply).toMatchObject({ status: 503, body: { message: expect.stringContaining("full") } });
  for (let i = 0; i < 3; i++) expect((await backend.call("GET", "/health")).status).toBe(503);
  expect(await owner.types()).toHaveLength(saved);

  await sql`pragma max_page_count = 1000000`.execute(backend.db);
  expect((await backend.call("GET", "/health")).status).toBe(200);
  expect((await owner.put({ note: LONG_NOTE })).status).toBe(200);
});

test("a commit that the disk refuses is not acknowledged, and loses nothing earlier", async () => {
  const folder = scratchFolder();
  const server = await serveFrom(folder, {}, { maxFileBytes: 1024 * 1024 });
  const owners = await Promise.all([1, 2, 3].map(() => server.newOwner()));
  const count = async () => (await Promise.all(owners.map((one) => one.types()))).flat().length;
  const { reply, saved } = await saveUntilRefused(owners);
  expect(reply).toMatchObject({ status: 503, body: { code: "unavailable" } });
  expect((await server.call("GET", "/health")).status).toBe(503);
  expect(await count()).toBe(saved);

  await server.kill("SIGKILL");
  await serveFrom(folder, { PORT: server.port });
  expect(await count()).toBe(saved);
});

test("a commit that fails leaves no transaction open", async () => {
  const { backend, otherProgram } = await backendOnDisk();
  const failing = backend.db.transaction().execute(async (tx) => {
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    await sql`insert into sessions values ('hash', 'nobody', 0)`.execute(tx);
  });
  await expect(failing).rejects.toThrow(/FOREIGN KEY/);
  const { id } = await backend.signUp();
  expect(otherProgram.prepare("select user_id from sessions").pluck().all()).toEqual([id]);
});

test("health checks write to the disk now and then, not each time", async () => {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const { backend, otherProgram } = await backendOnDisk();
  async function checkCommits() {
    const version = () => otherProgram.prepare("pragma data_version").pluck().all()[0];
    const before = version();
    expect((await backend.call("GET", "/health")).status).toBe(200);
    return version() !== before;
  }
  expect(await checkCommits()).toBe(true);
  for (let i = 0; i < 10; i++) expect(await checkCommits()).toBe(false);
  vi.advanceTimersByTime(5000);
  expect(await checkCommits()).toBe(true);
});
