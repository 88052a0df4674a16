import { expect, test } from "vitest";

import { SKILL_SECRET, START } from "../../../test/backend";
import { backendForTest } from "../../../test/setup";

const at = (seconds) => new Date(START + seconds * 1000).toISOString();
const YEAR_END = [{ from: "12-31", to: "01-03" }];

async function family() {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const member = await backend.newMember(owner);
  const put = (person, body) => person.call("PUT", `/households/${owner.householdId}/breaks`, body);
  return { backend, owner, member, put };
}

test("any member sets the breaks, the newer write wins, and a field that is left out stays", async () => {
  const { owner, member, put } = await family();
  await put(owner, { breaks: [], collectsAtNewYear: true, updatedAt: at(-9) });
  expect((await put(member, { breaks: YEAR_END, updatedAt: at(-5) })).body).toMatchObject({
    applied: true,
    breaks: YEAR_END,
  });
  expect((await put(owner, { breaks: [], updatedAt: at(-6) })).body).toMatchObject({
    applied: false,
    breaks: YEAR_END,
  });
  expect((await owner.call("GET", "/me")).body.household.breakSetting).toEqual({
    breaks: YEAR_END,
    collectsAtNewYear: true,
    updatedAt: at(-5),
  });
});

test("a wrong break is named", async () => {
  const { owner, put } = await family();
  const { status, body } = await put(owner, {
    breaks: [{ from: "02-30", to: "03-01" }],
    updatedAt: at(0),
  });
  expect([status, body.fields[0].path]).toEqual([422, "breaks.0.from"]);
});

test("two edits cannot merge into more than 20 breaks", async () => {
  const { owner, member, put } = await family();
  const august = Array.from({ length: 20 }, (_, day) => ({ from: "08-01", to: `08-${day + 10}` }));
  await put(owner, { breaks: august, updatedAt: at(-5) });
  const { status, body } = await put(member, {
    breaks: YEAR_END,
    changed: ["breaks.01"],
    updatedAt: at(0),
  });
  expect([status, body.fields]).toEqual([422, [{ path: "breaks", code: "too_many" }]]);
});

test("the speaker keeps to a break", async () => {
  const { backend, owner, put } = await family();
  await owner.put();
  const { linkCode } = (await owner.call("POST", "/voice-links")).body;
  await backend.call("POST", "/voice/link", SKILL_SECRET, { assistantUserId: "a", linkCode });
  const ask = async () =>
    (
      await backend.call("POST", "/voice/query", SKILL_SECRET, {
        assistantUserId: "a",
        day: "tomorrow",
      })
    ).body.speech;
  expect(await ask()).toContain("Burnable");
  await put(owner, { breaks: [{ from: "2027-01-07", to: "2027-01-07" }], updatedAt: at(0) });
  expect(await ask()).toBe("There is nothing to put out tomorrow.");
});
