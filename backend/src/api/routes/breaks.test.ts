import { expect, test } from "vitest";

import { SKILL_SECRET, at } from "../../../test/backend";
import { ownerAndMember } from "../../../test/setup";

const YEAR_END = [{ from: "12-31", to: "01-03" }];
const SUMMER = [{ from: "08-13", to: "08-15" }];

test("any member sets the breaks, the newer write wins, and a field that is left out stays", async () => {
  const { owner, member } = await ownerAndMember();
  await owner.setBreaks([], { collectsAtNewYear: true, updatedAt: at(-9) });
  expect((await member.setBreaks(SUMMER, { updatedAt: at(-5) })).body).toMatchObject({
    applied: true,
    breaks: SUMMER,
  });
  expect((await owner.setBreaks([], { updatedAt: at(-6) })).body).toMatchObject({
    applied: false,
    breaks: SUMMER,
  });
  expect((await owner.call("GET", "/me")).body.household.breakSetting).toEqual({
    breaks: [{ ...SUMMER[0], id: expect.any(String) }],
    collectsAtNewYear: true,
    updatedAt: at(-5),
  });
});

test("a break keeps the id that it is given, and no two may share one", async () => {
  const { owner } = await ownerAndMember();
  const named = [{ ...SUMMER[0], id: "obon" }];
  expect((await owner.setBreaks(named)).body.breaks).toEqual(named);
  const { body } = await owner.setBreaks([...named, { ...YEAR_END[0], id: "obon" }]);
  expect(body.fields).toEqual([{ path: "breaks", code: "repeated_id" }]);
});

test("a yearly break over New Year and 'collection goes on' are never both stored", async () => {
  const { owner, member } = await ownerAndMember();
  await owner.setBreaks([...SUMMER, ...YEAR_END], { updatedAt: at(-9) });
  const goesOn = { collectsAtNewYear: true, changed: ["collectsAtNewYear"], updatedAt: at(-8) };
  expect((await member.setBreaks([], goesOn)).body).toMatchObject({
    breaks: SUMMER,
    collectsAtNewYear: true,
  });
  expect((await owner.setBreaks(YEAR_END, { changed: ["breaks.01"] })).body).toMatchObject({
    breaks: [...YEAR_END, ...SUMMER],
    collectsAtNewYear: false,
  });
});

test("a wrong break is named", async () => {
  const { owner } = await ownerAndMember();
  const { status, body } = await owner.setBreaks([{ from: "02-30", to: "03-01" }]);
  expect([status, body.fields[0].path]).toEqual([422, "breaks.0.from"]);
});

test("two edits cannot merge into more than 20 breaks", async () => {
  const { owner, member } = await ownerAndMember();
  const august = Array.from({ length: 20 }, (_, day) => ({ from: "08-01", to: `08-${day + 10}` }));
  await owner.setBreaks(august, { updatedAt: at(-5) });
  const { status, body } = await member.setBreaks(YEAR_END, { changed: ["breaks.01"] });
  expect([status, body.fields]).toEqual([422, [{ path: "breaks", code: "too_many" }]]);
});

test("the speaker keeps to a break, and calls no unknown day empty", async () => {
  const { backend, owner } = await ownerAndMember();
  await owner.put();
  await backend.linkSpeaker(owner);
  const ask = async () =>
    (
      await backend.call("POST", "/voice/query", SKILL_SECRET, {
        assistantUserId: "kitchen",
        day: "tomorrow",
      })
    ).body.speech;
  expect(await ask()).toContain("Burnable");
  await owner.setBreaks([{ from: "2027-01-07", to: "2027-01-07" }]);
  expect(await ask()).toBe("There is nothing to put out tomorrow.");
  await owner.put({
    name: "Cans",
    rules: [],
    addedDates: ["2027-01-05"],
    knownUntil: "2027-01-06",
  });
  const unknown = "The dates for Cans are not known. Please check the new leaflet.";
  expect(await ask()).toBe(unknown);
  await owner.setBreaks([], { updatedAt: at(1) });
  expect(await ask()).toBe(`Tomorrow's garbage is Burnable. ${unknown}`);
});
