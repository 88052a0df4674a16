import { once } from "node:events";
import { chmodSync, readdirSync, statSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { expectRefusal, serveFrom } from "../../test/command";
import { scratchFolder } from "../../test/setup";

test("a second server on a folder is refused, and one left by kill -9 opens", async () => {
  const DATA_DIR = scratchFolder();
  const first = await serveFrom(DATA_DIR);
  const owner = await first.newOwner();
  await expectRefusal([], { DATA_DIR }, /Another server is using .* Stop it first/);
  expect((await owner.put()).status).toBe(200);

  await first.kill("SIGKILL");
  await serveFrom(DATA_DIR, { PORT: first.port });
  expect(await owner.types()).toHaveLength(1);
});

test("the files are private in a folder that others can read, older ones too", async () => {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const paths = () => readdirSync(folder).map((name) => join(folder, name));
  const modes = () => new Set(paths().map((path) => (statSync(path).mode & 0o777).toString(8)));
  const server = await serveFrom(folder);
  await server.newOwner();
  expect(modes()).toEqual(new Set(["600"]));

  await server.kill("SIGKILL");
  expect(paths()).toContain(join(folder, "schedule.db-wal"));
  for (const path of paths()) chmodSync(path, 0o644);
  await serveFrom(folder);
  expect(modes()).toEqual(new Set(["600"]));
});

test("SIGHUP closes the database cleanly, though the terminal is gone", async () => {
  const folder = scratchFolder();
  const server = await serveFrom(folder, { LOG_LEVEL: "info" });
  server.child.stderr.destroy();
  await server.newOwner();
  expect(await server.kill("SIGHUP")).toMatchObject({ code: 0, signal: null });
  expect(readdirSync(folder)).not.toContain("schedule.db-wal");
});

test("SIGTERM lets a slow request finish, and waits for no stream or unused connection", async () => {
  const server = await serveFrom(scratchFolder());
  const owner = await server.newOwner();
  const stream = await owner.listen("web:a");
  const spareClosed = once(connect(Number(server.port), "127.0.0.1").resume(), "close");
  const body = JSON.stringify({ name: "Renamed" });
  const slow = request(`http://127.0.0.1:${server.port}/api/v1/households/${owner.householdId}`, {
    method: "PATCH",
    headers: {
      authorization: `Bearer ${owner.token}`,
      "content-type": "application/json",
      "content-length": body.length,
      expect: "100-continue",
    },
  });
  const answered = once(slow, "response");
  await once(slow, "continue");

  const ended = server.kill("SIGTERM");
  await Promise.all([stream.text(), spareClosed, sleep(2000)]);
  slow.end(body);
  expect((await answered)[0].resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, stderr: "" });
});
