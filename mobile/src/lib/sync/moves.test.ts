import { moveDate, occurrencesBetween } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { weekly } from "../../../../backend/test/client";
import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { describeChange } from "../messages/describe-change";
import { en } from "../messages/en";

const january = (day) => `2027-01-${day}`;
const move = (from, to) => (type) => moveDate(type, january(from), january(to)).fields;
const fridays = () => ({ rules: weekly(5) });

/** Their edit reaches the server first. Mine is made offline. `first` is what both have seen. */
async function meet(their, my, age, first = () => ({})) {
  const { owner, mine, theirs } = await family();
  const act = (phone, edit) => () => phone.edit("cans", edit(phone.shown("cans")));
  await act(theirs, first)();
  await mine.sync();
  mine.network = NETWORK.down;
  const edits = [act(theirs, their), act(mine, my)];
  for (const edit of age === "newer" ? edits : edits.reverse()) await edit();
  await mine.reconnect();
  const week = async () =>
    occurrencesBetween((await owner.types())[0], january(11), january(17), new Set()).map((date) =>
      Number(date.slice(-2)),
    );
  return {
    mine,
    week,
    told: mine.notices().map((edit) => [edit.status, ...describeChange(edit, en)]),
  };
}

test.each([
  ["newer", 11, undefined, [13, 14], ["replaced", "Moved: Jan 11, 2027 → Jan 12"], [12, 14]],
  ["older", 11, undefined, [12, 14], ["lost", "Moved: Jan 11, 2027 → Jan 13"], [13, 14]],
  ["newer", 16, move(11, 16), [13, 14], ["replaced", "Moved: Jan 11, 2027 → Jan 12"], [12, 14]],
  ["older", 16, move(11, 16), [12, 14], ["lost", "Moved: Jan 11, 2027 → Jan 13"], [13, 14]],
])(
  "of two moves, mine %s and from the %ith, one stands at a time",
  async (age, from, first, days, notice, afterActing) => {
    const { mine, week, told } = await meet(move(from, 12), move(from, 13), age, first);
    expect([await week(), told]).toEqual([days, [notice]]);
    await mine.actOnNotice();
    expect([await week(), mine.outbox()]).toEqual([afterActing, []]);
  },
);

test.each([
  ["the same move", move(11, 13), [13, 14]],
  ["a move of another date", move(14, 15), [13, 15]],
  ["new days that keep its own", () => ({ rules: weekly(1, 5) }), [13, 15]],
])("a move that meets %s leaves nothing to tell", async (_, their, days) => {
  const { week, told } = await meet(their, move(11, 13), "newer");
  expect([await week(), told]).toEqual([days, []]);
});

test("a move of a day that the other's new pattern lacks is dropped, and its author is told", async () => {
  const { mine, week, told } = await meet(fridays, move(11, 13), "newer");
  expect([await week(), told]).toEqual([[15], [["lost", "Moved: Jan 11, 2027 → Jan 13"]]]);
  await mine.actOnNotice();
  expect(await week()).toEqual([15]);
});

test("whoever's new pattern drops the other's move is told, and can put both back", async () => {
  const { mine, week, told } = await meet(move(11, 13), fridays, "newer");
  expect([await week(), told]).toEqual([
    [15],
    [["replaced", "Days: Mon & Thu", "Moved: Jan 11, 2027 → Jan 13"]],
  ]);
  await mine.actOnNotice();
  expect(await week()).toEqual([13, 14]);
});
