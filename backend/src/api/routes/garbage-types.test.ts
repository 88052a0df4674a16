import { expect, test } from "vitest";

import { START } from "../../../test/backend";
import { weekly } from "../../../test/client";
import { backendForTest } from "../../../test/setup";

const at = (seconds) => new Date(START + seconds * 1000).toISOString();
const names = (types) => types.map(({ name }) => name);

async function family() {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  return { backend, owner, member: await backend.newMember(owner) };
}

test("types are stored tidied, and listed in creation order whatever is edited", async () => {
  const { owner, member } = await family();
  await owner.put({ name: "First", updatedAt: at(-5) }, "z");
  await owner.put({ name: "Second" }, "a");
  const { body } = await member.put(
    { name: "　Edited ", note: "Rinse", rules: weekly(4, 1, 4) },
    "z",
  );
  expect(body).toMatchObject({
    applied: true,
    type: { name: "Edited", rules: weekly(1, 4), updatedBy: member.id },
  });
  expect(await owner.types()).toEqual([body.type, expect.objectContaining({ name: "Second" })]);
});

test("an older or equally old write loses, and is shown what stands", async () => {
  const { owner, member } = await family();
  await owner.put({ name: "Newer", updatedAt: at(-1) }, "t");
  for (const updatedAt of [at(-2), at(-1)]) {
    expect((await member.put({ name: "Late", updatedAt }, "t")).body).toMatchObject({
      applied: false,
      type: { name: "Newer" },
    });
  }
});

test("a delete is a write like any other", async () => {
  const { owner, member } = await family();
  const remove = async (seconds) =>
    (await member.call("DELETE", `/types/t?updatedAt=${at(seconds)}`)).body;
  await owner.put({ updatedAt: at(-8) }, "t");
  expect(await remove(-9)).toMatchObject({ applied: false, type: { id: "t" } });
  expect(await remove(-6)).toEqual({ applied: true, type: null });
  expect((await owner.put({ updatedAt: at(-7) }, "t")).body).toEqual({
    applied: false,
    type: null,
  });
  expect(await owner.types()).toEqual([]);
  await owner.put({ name: "Back", updatedAt: at(-5) }, "t");
  expect(names(await owner.types())).toEqual(["Back"]);
});

test("a delete that overtakes the create still wins", async () => {
  const { owner } = await family();
  await owner.call("DELETE", `/types/t?updatedAt=${at(-1)}`);
  expect((await owner.put({ updatedAt: at(-2) }, "t")).body.applied).toBe(false);
});

test("a future stamp counts as now, and its resend never overwrites a later write", async () => {
  const { backend, owner, member } = await family();
  const resend = async () =>
    (await owner.put({ name: "Fast clock", updatedAt: at(86_400) }, "t")).body;
  expect((await resend()).type.updatedAt).toBe(at(0));
  backend.clock.now += 5000;
  expect(await resend()).toMatchObject({ applied: true, type: { updatedAt: at(0) } });
  await member.put({ name: "Later" }, "t");
  for (const wait of [5000, 2 * 86_400_000]) {
    backend.clock.now += wait;
    expect(await resend()).toMatchObject({ applied: false, type: { name: "Later" } });
  }
});

test("at most 30 types, also under concurrent requests, and deleted ones do not count", async () => {
  const { owner, member } = await family();
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, i) => (i % 2 ? owner : member).put({ updatedAt: at(-9) })),
  );
  expect(
    replies.filter(({ body }) => body.code === "type_limit").map(({ status }) => status),
  ).toEqual(Array(10).fill(422));
  const [first, second, ...rest] = await owner.types();
  expect(rest).toHaveLength(28);
  expect((await owner.put({ name: "Edit" }, first.id)).body.applied).toBe(true);
  await owner.call("DELETE", `/types/${second.id}?updatedAt=${at(-8)}`);
  expect((await owner.put()).body.applied).toBe(true);
  expect((await owner.put({}, second.id)).body.code).toBe("type_limit");
});

test("a type never changes household", async () => {
  const { backend, owner } = await family();
  const stranger = await backend.newOwner();
  await owner.put({ updatedAt: at(-1) }, "t");
  expect((await stranger.put({ name: "Taken" }, "t")).status).toBe(403);
  expect(names(await owner.types())).toEqual(["Burnable"]);
});

test("a wrong field is named, and nothing is stored", async () => {
  const { owner } = await family();
  const rules = [{ kind: "biweekly", weekdays: [5], anchorDate: "2027-01-04" }];
  const { status, body } = await owner.put({ rules, updatedAt: "yesterday" });
  expect(status).toBe(422);
  expect(body.fields).toEqual([
    { path: "rules.0.anchorDate", code: "anchor_weekday" },
    { path: "updatedAt", code: "invalid" },
  ]);
  expect(await owner.types()).toEqual([]);
});
