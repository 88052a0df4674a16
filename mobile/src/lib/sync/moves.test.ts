import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { describeChange } from "../messages/describe-change";
import { en } from "../messages/en";

const january = (day) => `2027-01-${day}`;
const move = (from, to) => ({ skippedDates: [january(from)], addedDates: [january(to)] });

/** Their edit reaches the server first. Mine is made offline, and later unless told otherwise. */
async function meet(their, my, order = "newer") {
  const home = await family();
  const { mine, theirs } = home;
  mine.network = NETWORK.down;
  const edits = [() => theirs.edit("cans", their), () => mine.edit("cans", my)];
  for (const edit of order === "newer" ? edits : edits.reverse()) await edit();
  await mine.reconnect();
  const told = mine.notices().map((edit) => [edit.status, ...describeChange(edit, en)]);
  return { ...home, told };
}

test("whoever moves a date that another has moved elsewhere is told, and can take theirs back", async () => {
  const { owner, mine, told } = await meet(move(11, 12), move(11, 13));
  expect(told).toEqual([["doubled", "As usual: Jan 13, 2027"]]);
  expect(await owner.types()).toMatchObject([{ addedDates: ["2027-01-12", "2027-01-13"] }]);
  await mine.actOnNotice();
  expect(await owner.types()).toMatchObject([move(11, 12)]);
  expect(mine.outbox()).toEqual([]);
});

test("the older of two such moves is not written", async () => {
  const { owner, told } = await meet(move(11, 12), move(11, 13), "older");
  expect(told).toEqual([["lost", "Added: Jan 13, 2027"]]);
  expect(await owner.types()).toMatchObject([move(11, 12)]);
});

test.each([
  ["the same move", move(11, 13)],
  ["a move of another date", move(14, 15)],
  ["a skip of that date", { skippedDates: ["2027-01-11"] }],
  ["an extra date", { addedDates: ["2027-01-12"] }],
])("a move that meets %s leaves nothing to tell", async (_, their) => {
  const { owner, told } = await meet(their, move(11, 13));
  expect(told).toEqual([]);
  expect((await owner.types())[0].addedDates).toContain("2027-01-13");
});

test.each([
  ["undoes their move", { skippedDates: [], addedDates: ["2027-01-13"] }],
  ["gives way to mine", move(11, 13)],
  ["takes my day out", move(11, 12)],
  ["deletes the type", null],
])("nothing is left to take back once the other %s", async (_, their) => {
  const { mine, theirs } = await meet(move(11, 12), move(11, 13));
  await theirs.sync();
  await theirs.edit("cans", their);
  await mine.sync();
  expect(mine.notices()).toEqual([]);
});

test("the notice outlasts changes to other dates, and taking back leaves those alone", async () => {
  const { owner, mine, theirs } = await family();
  await theirs.edit("cans", { addedDates: ["2027-01-20", "2027-01-27"] });
  await mine.sync();
  const moveTo = (day) => ({ ...move(11, day), addedDates: [day, 20, 27].map(january) });
  await theirs.edit("cans", moveTo(12));
  await mine.edit("cans", moveTo(13));
  await theirs.sync();
  await theirs.edit("cans", { addedDates: [12, 13, 27].map(january) });
  await mine.sync();
  expect(mine.notices()).toMatchObject([{ status: "doubled" }]);
  await mine.actOnNotice();
  expect(await owner.types()).toMatchObject([{ addedDates: [12, 27].map(january) }]);
});
