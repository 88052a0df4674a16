import { expect, test } from "vitest";

import { SKILL_SECRET } from "../../../test/backend";
import { backendForTest, ownerAndMember } from "../../../test/setup";

const signIn = (backend, body) => backend.call("POST", "/auth/session", undefined, body);

test("a key opens the same account again, however it is typed", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const typed = owner.key
    .toUpperCase()
    .replace(/..../g, "$&－ ")
    .replace(/\d/g, (d) => "０１２３４５６７８９"[d]);
  const { body } = await signIn(backend, { credential: typed, displayName: "Other" });
  expect(body).toMatchObject({
    user: { id: owner.id, displayName: "Owner" },
    householdId: owner.householdId,
  });
  expect(body.token).not.toBe(owner.token);
});

test("a mistyped key opens no account", async () => {
  const backend = await backendForTest();
  expect(await signIn(backend, { credential: "a".repeat(32) })).toMatchObject({
    status: 401,
    body: { code: "unknown_key" },
  });
  expect(await signIn(backend, { credential: "password", displayName: "A" })).toMatchObject({
    status: 422,
    body: { fields: [{ path: "credential", code: "invalid" }] },
  });
  expect((await backend.dump()).users).toEqual([]);
});

test("only an injected stand-in takes any credential, and its user is an ordinary one", async () => {
  const real = await backendForTest();
  const standIn = await backendForTest({ db: real.db, identify: () => "fixed" });
  const owner = await standIn.newOwner();
  const body = { credential: "anything", displayName: "Other" };
  const { token } = (await signIn(standIn, body)).body;
  expect((await real.call("GET", "/me", token)).body).toMatchObject({
    user: { id: owner.id, displayName: "Owner" },
    household: { id: owner.householdId },
  });

  // Without it, neither that credential nor the stand-in's subject opens the account.
  for (const credential of ["anything", "fixed"]) {
    expect((await signIn(real, { ...body, credential })).status).toBe(422);
  }
  expect((await signIn(real, { credential: owner.key })).body.code).toBe("unknown_key");
  expect((await real.dump()).users).toHaveLength(1);
});

test("a token is checked against the database on every request", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  expect((await owner.call("GET", "/me")).status).toBe(200);
  await backend.db.deleteFrom("sessions").execute();
  expect((await owner.call("GET", "/me")).status).toBe(401);
});

test("signing out ends that session and its device token, and no other", async () => {
  const backend = await backendForTest();
  const phone = await backend.newOwner();
  const browser = await backend.signUp("Owner", phone.key);
  const setting = { enabled: true, time: "07:00", remindWhenEmpty: false };
  await phone.call("PUT", "/me/reminder", { ...setting, deviceToken: "local:phone" });
  const both = await browser.call("PUT", "/me/reminder", {
    ...setting,
    deviceToken: "web:browser",
  });
  expect(both.body.deviceTokens.sort()).toEqual(["local:phone", "web:browser"]);

  await phone.call("DELETE", "/auth/session");
  expect((await phone.call("GET", "/me")).status).toBe(401);
  expect((await browser.call("GET", "/me")).body.reminder.deviceTokens).toEqual(["web:browser"]);
});

test("deleting the account of a sole owner leaves no row behind", async () => {
  const backend = await backendForTest();
  const empty = await backend.dump();
  const owner = await backend.newOwner();
  await owner.put({ updatedAt: "2099-01-01T00:00:00Z" });
  await owner.invite();
  await owner.call("PUT", "/me/reminder", {
    enabled: true,
    time: "07:00",
    remindWhenEmpty: true,
    deviceToken: "web:a",
  });
  await backend.linkSpeaker(owner);

  expect((await owner.call("DELETE", "/me")).status).toBe(204);
  expect(await backend.dump()).toEqual(empty);
  expect((await owner.call("GET", `/households/${owner.householdId}/types`)).status).toBe(401);
});

test("an owner with members keeps the account; a member's types outlive theirs", async () => {
  const { owner, member } = await ownerAndMember();
  await member.put({ name: "Cans" });
  expect(await owner.call("DELETE", "/me")).toMatchObject({
    status: 409,
    body: { code: "owner_cannot_leave" },
  });
  await member.call("DELETE", "/me");
  expect(await owner.types()).toMatchObject([{ name: "Cans" }]);
  expect((await owner.call("GET", "/me")).body.household.members).toHaveLength(1);
});

test("no key, token, code or user id is logged, and keys and tokens are stored only as hashes", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const code = await owner.invite();
  await (await backend.signUp()).join(code);
  await owner.call("GET", `/nowhere/${code}?token=${owner.token}`);
  const linkCode = await backend.linkSpeaker(owner);

  const lines = backend.logs.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: "/api/v1/households/:id/invites", status: 200 }),
  );
  const logged = JSON.stringify(lines.map((line) => ({ ...line, time: 0, pid: 0 })));
  for (const secret of [owner.id, owner.key, owner.token, code, linkCode, SKILL_SECRET])
    expect(logged).not.toContain(secret);
  const stored = JSON.stringify(await backend.dump());
  for (const secret of [owner.key, owner.token]) expect(stored).not.toContain(secret);
});
