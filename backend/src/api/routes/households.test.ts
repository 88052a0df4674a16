import { expect, test } from "vitest";

import { backendForTest, ownerAndMember } from "../../../test/setup";

const WEEK = 7 * 86_400_000;

test("a household has a tidied name and a real zone, and a user has one", async () => {
  const backend = await backendForTest();
  const user = await backend.signUp();
  const create = (body) => user.call("POST", "/households", body);
  expect((await create({ name: "x".repeat(31), timezone: "Mars/Base" })).body.fields).toEqual([
    { path: "name", code: "too_long" },
    { path: "timezone", code: "invalid" },
  ]);
  expect((await create({ name: " うち　" })).body).toMatchObject({
    name: "うち",
    timezone: "Asia/Tokyo",
    ownerId: user.id,
  });
  expect((await create({ name: "Second" })).status).toBe(409);
  expect((await backend.dump()).households).toHaveLength(1);
});

test("a code is read as people type it", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const code = await owner.invite();
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  const wide = code
    .toLowerCase()
    .replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  const { body } = await (
    await backend.signUp("Member")
  ).join(` ${wide.slice(0, 4)}-${wide.slice(4)}　`);
  expect(body.members).toMatchObject([
    { role: "owner" },
    { displayName: "Member", role: "member" },
  ]);
});

test("one of several racers gets the code", async () => {
  const backend = await backendForTest();
  const code = await (await backend.newOwner()).invite();
  const racers = await Promise.all(Array.from({ length: 6 }, () => backend.signUp()));
  const replies = await Promise.all(racers.map((racer) => racer.join(code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422, 422]);
});

test("wrong, used and expired codes get one answer", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const used = await owner.invite();
  const expired = await owner.invite();
  backend.clock.now += WEEK - 1;
  expect((await (await backend.signUp()).join(used)).status).toBe(200);
  const late = await backend.signUp();
  const answers = [await late.join(used), await late.join("nonsense")];
  backend.clock.now += 1;
  answers.push(await late.join(expired));
  expect(answers.map(({ status, body }) => [status, body.message])).toEqual(
    Array(3).fill([422, "Code not valid"]),
  );
});

test("someone who has a household does not use up a code", async () => {
  const backend = await backendForTest();
  const code = await (await backend.newOwner()).invite();
  expect((await (await backend.newOwner()).join(code)).status).toBe(409);
  expect((await (await backend.signUp()).join(code)).status).toBe(200);
});

test("after ten wrong guesses, even the right code waits", async () => {
  const backend = await backendForTest();
  const code = await (await backend.newOwner()).invite();
  const guesser = await backend.signUp();
  const replies = await Promise.all(Array.from({ length: 15 }, () => guesser.join("AAAAAAAA")));
  expect(replies.filter(({ status }) => status === 422)).toHaveLength(10);
  const refused = await guesser.join(code);
  expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);
});

test("a removed member loses access at once, and open invites end", async () => {
  const { owner, member } = await ownerAndMember();
  const seen = await owner.invite();
  await owner.call("DELETE", `/households/${owner.householdId}/members/${member.id}`);
  expect((await member.put()).status).toBe(403);
  expect((await member.call("GET", "/me")).body.household).toBeNull();
  expect((await member.join(seen)).status).toBe(422);
});

test("the owner leaves only after handing over, and only to a member", async () => {
  const { backend, owner, member } = await ownerAndMember();
  const leave = () => owner.call("DELETE", `/households/${owner.householdId}/members/${owner.id}`);
  const transfer = ({ id }) =>
    owner.call("POST", `/households/${owner.householdId}/transfer`, { userId: id });
  expect((await leave()).body.code).toBe("owner_cannot_leave");
  expect((await transfer(await backend.newOwner())).status).toBe(404);
  expect((await transfer(member)).body.ownerId).toBe(member.id);
  expect((await leave()).status).toBe(204);
});

test("deleting a household removes all that is in it, and no account", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  await backend.newMember(owner);
  await Promise.all([owner.put(), owner.invite(), owner.call("POST", "/voice-links")]);
  await owner.call("DELETE", `/households/${owner.householdId}`);
  const filled = Object.entries(await backend.dump()).filter(([, rows]) => rows.length > 0);
  expect(filled.map(([table, rows]) => [table, rows.length])).toEqual([
    ["sessions", 2],
    ["users", 2],
  ]);
});

test("speakers and open codes stay when the owner hands over and deletes their account", async () => {
  const { backend, owner, member } = await ownerAndMember();
  const code = await owner.invite();
  await backend.linkSpeaker(owner);
  await owner.call("POST", `/households/${owner.householdId}/transfer`, { userId: member.id });
  await owner.call("DELETE", "/me");
  expect((await member.call("GET", "/voice-links")).body).toMatchObject([
    { status: "linked", assistantUserId: "kitchen" },
  ]);
  expect((await (await backend.signUp()).join(code)).status).toBe(200);
});
