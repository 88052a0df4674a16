import { expect, test } from "vitest";

import { backendForTest } from "../../test/setup";

const MANY_SIGN_INS = { rates: { signIns: { count: 999, seconds: 60 } } };

/** Runs `action` `count` times, a second apart, and returns the results. */
async function repeat(backend, count, action) {
  const results = [];
  for (let index = 0; index < count; index++) {
    backend.clock.now += 1000;
    results.push(await action(index));
  }
  return results;
}

const statusesOf = (...people) =>
  Promise.all(people.map(async ({ call }) => (await call("GET", "/me")).status));

test("past 100 sessions the oldest ends, sparing a device that is reminded", async () => {
  const backend = await backendForTest(MANY_SIGN_INS);
  const neighbour = await backend.signUp();
  const phone = await backend.newOwner();
  const setting = { enabled: true, time: "07:00", remindWhenEmpty: false };
  await phone.call("PUT", "/me/reminder", { ...setting, deviceToken: "local:phone" });
  const others = await repeat(backend, 100, () => backend.signUp("Unused", phone.key));
  expect(await statusesOf(neighbour, phone, others[0], others[1])).toEqual([200, 200, 401, 200]);

  backend.clock.now -= 86_400_000;
  expect(await statusesOf(await backend.signUp("Unused", phone.key))).toEqual([200]);
  expect((await backend.dump()).sessions).toHaveLength(101);
});

test("a household keeps its last 50 invite codes, used or not", async () => {
  const backend = await backendForTest();
  const neighbours = await (await backend.newOwner()).invite();
  const owner = await backend.newOwner();
  await backend.newMember(owner);
  const codes = await repeat(backend, 51, owner.invite);
  const stored = (await backend.dump()).invites.map(({ code }) => code);
  expect(stored).toEqual([neighbours, ...codes.slice(1)]);
});

test("a household keeps its last 50 speakers", async () => {
  const backend = await backendForTest();
  await backend.linkSpeaker(await backend.newOwner(), "next door");
  const owner = await backend.newOwner();
  await repeat(backend, 51, (index) => backend.linkSpeaker(owner, `speaker ${index}`));
  const linked = (await backend.dump()).speaker_links.map((link) => link.assistant_user_id);
  expect([linked.length, ...linked.slice(0, 2)]).toEqual([51, "next door", "speaker 1"]);
});

test.each([
  [1, 401],
  [undefined, 200],
])("with a limit of %s households, the first of 101 strangers gets %i", async (limit, status) => {
  const backend = await backendForTest({ ...MANY_SIGN_INS, maxHouseholds: limit });
  const owner = await backend.newOwner();
  const former = await backend.newMember(owner);
  await former.call("DELETE", `/households/${owner.householdId}/members/${former.id}`);
  const [first, second] = await repeat(backend, 101, () => backend.signUp("Stranger"));
  expect(await statusesOf(owner, former, first, second)).toEqual([200, 200, status, 200]);
});

const stampOf = (backend) => new Date(backend.clock.now).toISOString();

function deleteType(backend, person, id) {
  backend.clock.now += 1;
  return person.call("DELETE", `/types/${id}?updatedAt=${stampOf(backend)}`);
}

test("types that come and go, or never were, leave 200 tombstones and 100 receipts", async () => {
  const backend = await backendForTest();
  const neighbour = await backend.newOwner();
  const owner = await backend.newOwner();
  await deleteType(backend, neighbour, "theirs");
  await owner.put({}, "kept");
  await repeat(backend, 210, async (index) => {
    if (index % 5 === 0) expect((await owner.put({}, `type-${index}`)).body.applied).toBe(true);
    expect((await deleteType(backend, owner, `type-${index}`)).body.applied).toBe(true);
  });

  const { garbage_types: types, edit_receipts: receipts } = await backend.dump();
  expect(types.slice(0, 3).map(({ id }) => id)).toEqual(["theirs", "kept", "type-10"]);
  expect(types).toHaveLength(2 + 200);
  expect(receipts).toHaveLength(1 + 100);
});

test("a write from before a forgotten deletion still loses to it, also when sent again", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const creation = { updatedAt: stampOf(backend) };
  await owner.put(creation, "cans");
  await deleteType(backend, owner, "cans");
  await repeat(backend, 200, (index) => deleteType(backend, owner, `type-${index}`));
  // A very old deletion must not reopen the time since.
  await owner.call("DELETE", "/types/ancient?updatedAt=2001-01-01T00:00:00Z");

  expect(JSON.stringify(await backend.dump())).not.toMatch(/\bcans"/);
  expect((await owner.put(creation, "cans")).body).toEqual({ applied: false, type: null });
});
