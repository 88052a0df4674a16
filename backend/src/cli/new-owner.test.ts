import { expect, test } from "vitest";

import { expectRefusal, runCommand, serveFrom } from "../../test/command";
import { releasedFolder, scratchFolder } from "../../test/setup";

async function runningServer() {
  const env = { DATA_DIR: scratchFolder() };
  return {
    server: await serveFrom(env.DATA_DIR),
    newOwner: async (...args) => (await runCommand(["new-owner", ...args], env)).stdout,
    refuses: (args, advice) => expectRefusal(["new-owner", ...args], env, advice),
  };
}

async function rolesSeenBy(person) {
  const { members } = (await person.call("GET", "/me")).body.household;
  return members.map(({ userId, role }) => [userId, role]);
}

test("a member is made the owner by name, while the server runs", async () => {
  const { server, newOwner } = await runningServer();
  const lost = await server.newOwner();
  const member = await server.newMember(lost, "山田　Hana");
  const code = await lost.invite();

  expect(await newOwner("山田", "hana")).toContain('山田　Hana now owns "Home"');
  expect(await newOwner("山田", "hana")).toContain("already owns");
  const house = `/households/${member.householdId}`;
  expect((await member.call("GET", `${house}/invites`)).body).toMatchObject([{ code }]);
  expect((await member.call("DELETE", `${house}/members/${lost.id}`)).status).toBe(204);
});

test("an owner who lived alone gets the household back with a new account", async () => {
  const { server, newOwner, refuses } = await runningServer();
  const lost = await server.newOwner({}, "Taro");
  await lost.put({ name: "Cans" });
  const again = await server.signUp("Taro");

  await refuses(["Taro"], /Several accounts are called "Taro".*by its id/);
  expect(await newOwner()).toMatch(
    new RegExp(`"Home"\n  ${lost.id}.*Taro \\(owner\\)\nIn no household\n  ${again.id}.*Taro\n`),
  );
  await newOwner(again.id);
  expect(await rolesSeenBy(again)).toEqual([
    [again.id, "owner"],
    [lost.id, "member"],
  ]);
  again.householdId = lost.householdId;
  expect(await again.types()).toMatchObject([{ name: "Cans" }]);
});

test("among several households, the command guesses none and moves nobody out", async () => {
  const { server, newOwner, refuses } = await runningServer();
  const first = await server.newOwner({ name: "First" }, "One");
  const second = await server.newOwner({ name: "Second" }, "Two");
  const newcomer = await server.signUp("New");

  await refuses(["Nobody"], /There is no account "Nobody"/);
  await refuses(["New"], /Add --household/);
  await refuses(["One", "--household", second.householdId], /One must first leave "First"/);
  await newOwner("New", "--household", second.householdId);
  expect(await rolesSeenBy(first)).toEqual([[first.id, "owner"]]);
  expect((await rolesSeenBy(second))[0]).toEqual([newcomer.id, "owner"]);
});

test("the command neither makes a database nor upgrades one under an older server", async () => {
  await expectRefusal(["new-owner"], { DATA_DIR: scratchFolder() }, /There is no database/);
  await expectRefusal(["new-owner"], { DATA_DIR: releasedFolder() }, /another release wrote it/);
});
