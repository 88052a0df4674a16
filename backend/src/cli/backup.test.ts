import { once } from "node:events";
import { copyFileSync, readFileSync, readdirSync, statSync, watch, writeFileSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "libsql";
import { expect, test } from "vitest";

import { MAIN, expectRefusal, launch, runCommand, serveFrom } from "../../test/command";
import release from "../../test/fixtures/0.1.0.json";
import secondRelease from "../../test/fixtures/0.2.0.json";
import { releasedFolder, scratchFolder } from "../../test/setup";

const RELEASED = "backend/test/fixtures/0.1.0.db";
const modeOf = (file) => statSync(file).mode & 0o777;
const names = async (owner) => (await owner.types()).map(({ name }) => name);

function change(file, script) {
  const sqlite = new Sqlite(file);
  sqlite.exec(script);
  sqlite.close();
}

test("a backup that runs out of space leaves no file", async () => {
  const target = scratchFolder();
  const args = ["backup", join(target, "copy.db")];
  const { ended } = launch(MAIN, args, { DATA_DIR: releasedFolder() }, { maxFileBytes: 64 * 1024 });
  expect(await ended).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Cannot write/) });
  expect(readdirSync(target)).toEqual([]);
});

test("a backup that cannot be made says which file is at fault", async () => {
  const DATA_DIR = releasedFolder();
  const target = scratchFolder();
  const into = (path) => ["backup", join(target, path)];
  await expectRefusal(into("missing/copy.db"), { DATA_DIR }, /Cannot write.*writable folder/);
  writeFileSync(join(DATA_DIR, "schedule.db"), "not a database ".repeat(100));
  await expectRefusal(into("copy.db"), { DATA_DIR }, /Cannot read.*Restore an earlier/);
  expect(readdirSync(target)).toEqual([]);
});

test("a daily backup is made once a day, and older ones go only after it is whole", async () => {
  const env = { DATA_DIR: releasedFolder() };
  const folder = scratchFolder();
  const earlier = ["mine.db", ...[1, 2, 3].map((day) => `schedule-2020-01-0${day}.db`)];
  for (const name of earlier) writeFileSync(join(folder, name), "");
  const args = ["backup", folder, "--keep", "2"];

  await expectRefusal(["backup", folder, "--keep", "0"], env, /Give --keep a number/);
  expect((await launch(MAIN, args, env, { maxFileBytes: 64 * 1024 }).ended).code).toBe(1);
  expect(readdirSync(folder).sort()).toEqual(earlier);

  const [todays] = /schedule-[\d-]+\.db/.exec((await runCommand(args, env)).stdout);
  expect(readdirSync(folder).sort()).toEqual(["mine.db", "schedule-2020-01-03.db", todays]);
  expect((await runCommand(args, env)).code).toBe(0);
  expect((await runCommand(["restore", join(folder, todays)], env)).code).toBe(0);
});

test.each(["SIGINT", "SIGTERM", "SIGHUP", "SIGKILL"])(
  "a backup that %s interrupts leaves nothing that passes for one",
  async (signal) => {
    const DATA_DIR = releasedFolder();
    const target = scratchFolder();
    // The lock holds the backup at its start until the signal has been sent.
    const holder = new Sqlite(join(DATA_DIR, "schedule.db"));
    holder.exec("pragma locking_mode = exclusive; begin exclusive");
    const watcher = watch(target);
    const { child, ended } = launch(MAIN, ["backup", join(target, "copy.db")], { DATA_DIR });
    await Promise.race([once(watcher, "change"), ended]);
    watcher.close();
    child.kill(signal);
    holder.close();

    if (signal === "SIGKILL") {
      await ended;
      expect(readdirSync(target)).toEqual([expect.stringMatching(/\.partial$/)]);
      expect(modeOf(join(target, readdirSync(target)[0]))).toBe(0o600);
    } else {
      expect(await ended).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Interrupted/) });
      expect(readdirSync(target)).toEqual([]);
    }
  },
);

test("restore refuses beside a server, and afterwards replays no leftover log", async () => {
  const DATA_DIR = scratchFolder();
  const file = join(scratchFolder(), "copy.db");
  const server = await serveFrom(DATA_DIR);
  const owner = await server.newOwner();
  await owner.put({ name: "Before" });
  expect((await runCommand(["backup", file], { DATA_DIR })).code).toBe(0);
  await owner.put({ name: "After" });
  await expectRefusal(["restore", file], { DATA_DIR }, /Another server is using/);

  await server.kill("SIGKILL");
  expect(statSync(join(DATA_DIR, "schedule.db-wal")).size).toBeGreaterThan(0);
  const { stdout } = await runCommand(["restore", file], { DATA_DIR });
  const replaced = /replaced is (.*\.db)/.exec(stdout)[1];
  expect([file, replaced, join(DATA_DIR, "schedule.db")].map(modeOf)).toEqual([
    0o600, 0o600, 0o600,
  ]);
  const restored = await serveFrom(DATA_DIR, { PORT: server.port });
  expect(await names(owner)).toEqual(["Before"]);

  await restored.kill("SIGTERM");
  await runCommand(["restore", replaced], { DATA_DIR });
  await serveFrom(DATA_DIR, { PORT: server.port });
  expect(await names(owner)).toEqual(["Before", "After"]);
});

/** Settings with which the command is killed as it is about to rename a file to `name`. */
const killedBeforeRenameTo = (name) => ({
  NODE_OPTIONS: "--import=./backend/test/kill-at-rename.mjs",
  KILL_AT_RENAME: name,
});

test("a restore that is killed leaves the old data or a refusal, and can be run again", async () => {
  const DATA_DIR = releasedFolder();
  const args = ["restore", "backend/test/fixtures/0.2.0.db"];
  async function killRestoreAt(name) {
    const { signal } = await runCommand(args, { DATA_DIR, ...killedBeforeRenameTo(name) });
    expect(signal).toBe("SIGKILL");
  }
  async function expectDataOf({ token }) {
    const server = await serveFrom(DATA_DIR);
    expect((await server.call("GET", "/me", token)).status).toBe(200);
    await server.kill("SIGTERM");
  }

  await killRestoreAt("before-restore");
  await expectDataOf(release);

  await killRestoreAt("schedule.db");
  await expectRefusal([], { DATA_DIR }, /restore did not finish.*before-restore-\w+\.db/);
  await runCommand(args, { DATA_DIR });
  await expectDataOf(secondRelease);
  expect(readdirSync(DATA_DIR).filter((name) => name.includes("partial"))).toEqual([]);
});

test("a killed restore into a new folder starts no empty server either", async () => {
  const DATA_DIR = scratchFolder();
  await runCommand(["restore", RELEASED], { DATA_DIR, ...killedBeforeRenameTo("schedule.db") });
  await expectRefusal([], { DATA_DIR }, /restore did not finish/);
});

test("restore takes a crashed folder's database with the log beside it", async () => {
  const crashed = scratchFolder();
  const DATA_DIR = join(scratchFolder(), "new");
  const server = await serveFrom(crashed);
  const owner = await server.newOwner();
  await owner.put({ name: "Latest" });
  await server.kill("SIGKILL");
  await runCommand(["restore", join(crashed, "schedule.db")], { DATA_DIR });
  await serveFrom(DATA_DIR, { PORT: server.port });
  expect(await names(owner)).toEqual(["Latest"]);
});

test("a file of release 0.1.0 restores over a damaged database", async () => {
  const DATA_DIR = scratchFolder();
  for (const name of ["schedule.db", "schedule.db-wal"]) {
    writeFileSync(join(DATA_DIR, name), "not a database ".repeat(1000));
  }
  expect((await runCommand(["restore", RELEASED], { DATA_DIR })).code).toBe(0);
  const server = await serveFrom(DATA_DIR);
  expect(await (await server.signUp("Unused", release.key)).types()).toMatchObject(release.types);
});

test("restore changes nothing when the file is no whole backup, or the database is open", async () => {
  const DATA_DIR = releasedFolder();
  const folder = scratchFolder();
  const database = join(DATA_DIR, "schedule.db");
  const file = join(folder, "copy.db");
  const whole = readFileSync(RELEASED);
  const refuses = (advice) => expectRefusal(["restore", file], { DATA_DIR }, advice);

  await refuses(/There is no file/);
  const overwritten = Buffer.from(whole).fill(7, 4 * 4096, 5 * 4096);
  for (const content of ["", "some text", whole.subarray(0, whole.length / 2), overwritten]) {
    writeFileSync(file, content);
    await refuses(/is not a usable backup/);
  }
  copyFileSync(RELEASED, file);
  change(file, "insert into kysely_migration values ('9999_next', '2099-01-01')");
  await refuses(/newer release/);
  expect(readFileSync(database).equals(whole)).toBe(true);
  expect(readdirSync(DATA_DIR).sort()).toEqual(["schedule.db", "server.lock"]);

  // As a server of release 0.1.0 has it, which takes no lock on the folder.
  const other = new Sqlite(database);
  other.exec("pragma journal_mode = wal; select count(*) from users");
  copyFileSync(RELEASED, file);
  await refuses(/Another program is using/);
  other.close();
});
