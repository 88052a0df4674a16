import { copyFileSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import manifest from "../../package.json";
import { weekly } from "../test/client";
import { expectRefusal, launch, runCommand, serveFrom } from "../test/command";
import { scratchFolder } from "../test/setup";
import { MIGRATIONS } from "./database/migrations";
import { openDatabase } from "./database/open";

test("the command also runs from source, as the npm scripts start it", async () => {
  const { ended } = launch("backend/src/main.ts", ["--version"], {});
  expect(await ended).toMatchObject({ code: 0, stdout: `${manifest.version}\n` });
});

test("every acknowledged write outlives kill -9 under load", async () => {
  const folder = scratchFolder();
  const server = await serveFrom(folder);
  const owners = await Promise.all(Array.from({ length: 8 }, () => server.newOwner()));
  const acknowledged = new Map();
  let count = 0;
  await Promise.allSettled(
    owners.map(async (owner) => {
      for (let version = 0; version < 200; version++) {
        const id = `${owner.id}-${version % 10}`;
        const { body } = await owner.put(
          { name: String(version), updatedAt: new Date(version).toISOString() },
          id,
        );
        if (body.applied) acknowledged.set(id, version);
        if (++count === 300) void server.kill("SIGKILL");
      }
    }),
  );
  expect(count).toBeGreaterThanOrEqual(300);
  expect(count).toBeLessThan(1600);

  await serveFrom(folder, { PORT: server.port });
  const stored = (await Promise.all(owners.map((owner) => owner.types()))).flat();
  for (const [id, version] of acknowledged) {
    expect(Number(stored.find((type) => type.id === id).name)).toBeGreaterThanOrEqual(version);
  }
});

test("a backup of a busy server restores whole, and SIGTERM stops a server cleanly", async () => {
  const folder = scratchFolder();
  const restored = scratchFolder();
  const server = await serveFrom(folder);
  const owner = await server.newOwner();
  const busy = await server.newOwner();
  await owner.put({ name: "びん・缶" });
  const types = await owner.types();

  const file = join(scratchFolder(), "family's backup.db");
  let result;
  void runCommand(["backup", file], { DATA_DIR: folder }).then((ended) => (result = ended));
  for (let i = 0; i < 1000 && !result; i++) await busy.put({}, "busy");
  await expect.poll(() => result?.code, { timeout: 30_000 }).toBe(0);
  expect(await server.kill("SIGTERM")).toMatchObject({ code: 0, stderr: "" });

  copyFileSync(file, join(restored, "schedule.db"));
  await serveFrom(restored, { PORT: server.port });
  expect(await owner.types()).toEqual(types);
});

test("the voice command links and asks with the generated secret", async () => {
  const DATA_DIR = scratchFolder();
  const server = await serveFrom(DATA_DIR);
  const owner = await server.newOwner();
  await owner.put({ rules: weekly(0, 1, 2, 3, 4, 5, 6) });
  const { linkCode } = (await owner.call("POST", "/voice-links")).body;
  const { stdout } = await runCommand(["voice", "--code", linkCode, "tomorrow"], {
    DATA_DIR,
    PORT: server.port,
  });
  expect(stdout).toBe("Tomorrow's garbage is Burnable.\n");
  expect(statSync(join(DATA_DIR, "voice-skill-secret")).mode & 0o077).toBe(0);
});

test("an operator's mistake gets one line that says what to do", async () => {
  const running = scratchFolder();
  const newer = scratchFolder();
  const damaged = scratchFolder();
  const { port } = await serveFrom(running);
  const future = await openDatabase(join(newer, "schedule.db"), {
    ...MIGRATIONS,
    "9999_next": { up: async () => {} },
  });
  await future.destroy();
  const file = join(damaged, "schedule.db");
  writeFileSync(file, "not a database ".repeat(100));

  const mistakes = [
    [[], { PORT: port }, /is in use.*set PORT/],
    [[], { PORT: "eighty" }, /Set PORT to a port number/],
    [[], { MAX_HOUSEHOLDS: "one" }, /Set MAX_HOUSEHOLDS to a whole number/],
    [[], { DATA_DIR: join(file, "below") }, /Cannot write.*Set DATA_DIR/],
    [[], { DATA_DIR: newer }, /newer release. Install/],
    [[], { DATA_DIR: damaged }, /Cannot open.*restore a backup/],
    [["backup", file], { DATA_DIR: running }, /already exists/],
    [["--prot"], {}, /Unknown option '--prot'. See --help/],
  ];
  for (const [args, env, advice] of mistakes) {
    await expectRefusal(args, { DATA_DIR: scratchFolder(), ...env }, advice);
  }
  expect(readFileSync(file, "utf8")).toBe("not a database ".repeat(100));
});

test("MAX_HOUSEHOLDS turns away new households, and lets invited members in", async () => {
  const server = await serveFrom(scratchFolder(), { MAX_HOUSEHOLDS: "1" });
  const people = [await server.signUp(), await server.signUp()];
  const create = (person) => person.call("POST", "/households", { name: "Home" });
  const replies = await Promise.all(people.map(create));
  const [owner, stranger] = replies[0].status === 200 ? people : people.reverse();
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await create(stranger)).body.code).toBe("household_limit");
  expect((await stranger.call("GET", "/me")).body.household).toBeNull();
  expect((await create(owner)).body.code).toBe("already_in_household");

  owner.householdId = (await owner.call("GET", "/me")).body.household.id;
  expect((await server.newMember(owner)).householdId).toBe(owner.householdId);
  await owner.call("DELETE", `/households/${owner.householdId}`);
  expect((await create(stranger)).status).toBe(200);
});
