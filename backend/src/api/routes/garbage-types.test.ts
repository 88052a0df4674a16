import { plusDays } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { at } from "../../../test/backend";
import { weekly } from "../../../test/client";
import { ownerAndMember } from "../../../test/setup";

const names = (types) => types.map(({ name }) => name);

test("types are stored tidied, and listed in creation order whatever is edited", async () => {
  const { owner, member } = await ownerAndMember();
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

test("the time for putting out is tidied, merged beside another's edit, and taken off", async () => {
  const { owner, member } = await ownerAndMember();
  await owner.put({ putOutBy: " ８：３０", updatedAt: at(-3) }, "t");
  const renamed = await member.put({ name: "New", changed: ["name"], updatedAt: at(-2) }, "t");
  expect(renamed.body.type).toMatchObject({ name: "New", putOutBy: "08:30" });

  for (const putOutBy of ["24:00", "8:60", "8", ""]) {
    const { status, body } = await owner.put({ putOutBy }, "t");
    expect(status).toBe(422);
    expect(JSON.stringify(body)).toContain('{"path":"putOutBy","code":"invalid"}');
  }
  await owner.put({ changed: ["putOutBy"], updatedAt: at(-1) }, "t");
  expect((await owner.types())[0]).not.toHaveProperty("putOutBy");
});

test("an older or equally old write loses, and is shown what stands", async () => {
  const { owner, member } = await ownerAndMember();
  await owner.put({ name: "Newer", updatedAt: at(-1) }, "t");
  for (const updatedAt of [at(-2), at(-1)]) {
    expect((await member.put({ name: "Late", updatedAt }, "t")).body).toMatchObject({
      applied: false,
      type: { name: "Newer" },
    });
  }
});

test("a delete is a write like any other", async () => {
  const { owner, member } = await ownerAndMember();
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
  const { owner } = await ownerAndMember();
  await owner.call("DELETE", `/types/t?updatedAt=${at(-1)}`);
  expect((await owner.put({ updatedAt: at(-2) }, "t")).body.applied).toBe(false);
});

test("a future stamp counts as now, and its resend never overwrites a later write", async () => {
  const { backend, owner, member } = await ownerAndMember();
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
  const { owner, member } = await ownerAndMember();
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
  const { backend, owner } = await ownerAndMember();
  const stranger = await backend.newOwner();
  await owner.put({ updatedAt: at(-1) }, "t");
  expect((await stranger.put({ name: "Taken" }, "t")).status).toBe(403);
  expect(names(await owner.types())).toEqual(["Burnable"]);
});

test("a wrong field is named, and nothing is stored", async () => {
  const { owner } = await ownerAndMember();
  const rules = [{ kind: "biweekly", weekdays: [5], anchorDate: "2027-01-04" }];
  const { status, body } = await owner.put({ rules, updatedAt: "yesterday" });
  expect(status).toBe(422);
  expect(body.fields).toEqual([
    { path: "rules.0.anchorDate", code: "anchor_weekday" },
    { path: "updatedAt", code: "invalid" },
  ]);
  expect(await owner.types()).toEqual([]);
});

test("an edit that names what it changed writes only that, and can ask what it found", async () => {
  const { owner, member } = await ownerAndMember();
  await owner.put({ note: "Rinse", updatedAt: at(-9) }, "t");
  await owner.put({ rules: weekly(2), changed: ["rules"], updatedAt: at(-1) }, "t");
  const { body } = await member.put(
    { name: "Tins", changed: ["name", "note"], updatedAt: at(-5) },
    "t?previous=true",
  );
  expect(body).toMatchObject({
    applied: true,
    type: { name: "Tins", rules: weekly(2) },
    previous: { name: "Burnable", note: "Rinse" },
  });
  expect(body.type.note).toBeUndefined();
  const older = await member.put(
    { name: "Late", changed: ["name", "rules"], updatedAt: at(-2) },
    "t",
  );
  expect(older.body).toMatchObject({
    applied: false,
    lost: ["rules"],
    type: { name: "Late", rules: weekly(2) },
  });
  expect((await member.put({ changed: ["icon"] }, "t")).body.fields).toEqual([
    { path: "changed.0", code: "invalid" },
  ]);
});

test("an edit sent again gets its first answer, after 19 more from the user's other devices", async () => {
  const { owner } = await ownerAndMember();
  await owner.put({ updatedAt: at(-99) }, "t");
  const send = () =>
    owner.put({ name: "Tins", changed: ["name"], updatedAt: at(-50) }, "t?previous=true");
  await send();
  for (let count = 1; count <= 19; count += 1) {
    await owner.put({ note: `Note ${count}`, changed: ["note"], updatedAt: at(count - 50) }, "t");
  }
  expect((await send()).body).toMatchObject({ applied: true, previous: { name: "Burnable" } });
});

test("a date list that is left out stays, and an empty one clears it", async () => {
  const { owner } = await ownerAndMember();
  const lists = {
    addedDates: ["2027-02-02"],
    skippedDates: ["2027-02-01"],
    movedDates: { "2027-02-04": "2027-02-05" },
  };
  await owner.put({ ...lists, updatedAt: at(-9) }, "t");
  expect((await owner.put({ rules: [], updatedAt: at(-8) }, "t")).body.type).toMatchObject(lists);
  expect((await owner.put({ addedDates: lists.skippedDates, updatedAt: at(-7) }, "t")).status).toBe(
    422,
  );
  const { type } = (await owner.put({ addedDates: [], updatedAt: at(-6) }, "t")).body;
  expect([type.addedDates, type.skippedDates]).toEqual([undefined, lists.skippedDates]);
});

test("listed dates that are left out keep the end of their leaflet", async () => {
  const { owner } = await ownerAndMember();
  const listed = { rules: [], addedDates: ["2027-02-02"] };
  await owner.put({ ...listed, knownUntil: "2027-03-31", updatedAt: at(-9) }, "t");
  const renamed = await owner.put({ name: "Lamps", rules: [], updatedAt: at(-8) }, "t");
  expect(renamed.body.type.knownUntil).toBe("2027-03-31");
  const ended = await owner.put({ ...listed, updatedAt: at(-7) }, "t");
  expect(ended.body.type.knownUntil).toBeUndefined();
});

test("two edits that would leave a type with no rule and no date are not merged", async () => {
  const { owner, member } = await ownerAndMember();
  const addedDates = ["2027-02-02"];
  await owner.put({ addedDates, updatedAt: at(-9) }, "t");
  await owner.put({ addedDates, rules: [], changed: ["rules"], updatedAt: at(-8) }, "t");
  expect((await member.put({ changed: addedDates }, "t")).status).toBe(422);
  expect(await owner.types()).toMatchObject([{ addedDates }]);
});

test("the largest valid edit fits the body limit, and a date's stamp outlives many others", async () => {
  const { owner, member } = await ownerAndMember();
  const days = (year) => Array.from({ length: 400 }, (_, day) => plusDays(`${year}-01-01`, day));
  const family4 = "👨‍👩‍👧‍👦\u{E0061}\u{E0062}\u{E0063}";
  const text = { name: family4.repeat(20), note: family4.repeat(200) };
  const rules = Array.from({ length: 24 }, (_, index) => ({
    kind: "nthWeekday",
    nthPairs: [1, 2, 3, 4, 5, -1].flatMap((n) =>
      [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ n, weekday })),
    ),
    months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
    from: `${2030 + index}-01-01`,
    until: `${2030 + index}-12-31`,
  }));
  await owner.put({ updatedAt: at(-99) }, "t");
  let before = [];
  for (const [turn, year] of [2030, 2040, 2050].entries()) {
    const addedDates = days(year);
    const skippedDates = days(year + 2);
    const moved = days(year + 4);
    const changed = [...before, ...addedDates, ...skippedDates, ...moved, "name", "note", "rules"];
    const edit = {
      ...(await owner.types())[0],
      ...text,
      addedDates,
      skippedDates,
      movedDates: Object.fromEntries(moved.map((date) => [date, plusDays(date, 500)])),
      rules,
      changed,
      changedAt: Object.fromEntries(changed.map((key) => [key, at(turn - 50)])),
      updatedAt: at(turn - 50),
    };
    const escaped = JSON.stringify(edit).replace(
      /[^ -~]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
    );
    expect((await owner.call("PUT", "/types/t", escaped)).body.applied).toBe(true);
    before = [...addedDates, ...skippedDates, ...moved];
  }
  const late = { skippedDates: ["2030-01-01"], changed: ["2030-01-01"], updatedAt: at(-60) };
  expect((await member.put(late, "t")).body.applied).toBe(false);
});
