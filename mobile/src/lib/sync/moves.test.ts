import { moveCycle, moveDate, occurrencesBetween, withoutStranded } from "@garbage/recurrence";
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

test("a new pattern that loses leaves the old one's moves and skips standing", async () => {
  const first = (type) => ({ ...move(11, 13)(type), skippedDates: [january(14)] });
  const repattern = (type) => withoutStranded(type, { ...type, ...fridays() });
  const withSaturdays = () => ({ rules: weekly(1, 4, 6) });
  const { mine, week } = await meet(withSaturdays, repattern, "older", first);
  expect(await week()).toEqual([13, 16]);
  await mine.actOnNotice();
  expect([await week(), mine.outbox()]).toEqual([[15], []]);
});

test("a pattern that loses leaves the listed dates that it stood for", async () => {
  const first = () => ({ rules: [], addedDates: [january(15), january(22)] });
  const asPattern = () => ({ ...fridays(), addedDates: [] });
  const { week } = await meet(() => ({ rules: weekly(2) }), asPattern, "older", first);
  expect(await week()).toEqual([12, 15]);
});

test("an Undo stands although the pattern that was sent with it loses", async () => {
  const first = () => ({ skippedDates: [january(11)] });
  const both = () => ({ rules: weekly(1, 5), skippedDates: [] });
  const { week, told } = await meet(() => ({ rules: weekly(1, 6) }), both, "older", first);
  expect([await week(), told]).toEqual([[11, 16], [["lost", "Days: Mon & Fri"]]]);
});

test("a slip that loses leaves the move that it would have replaced", async () => {
  const rules = [{ kind: "biweekly", weekdays: [1], anchorDate: "2026-12-28" }];
  const first = () => ({ rules, movedDates: { [january(11)]: january(13) } });
  const slip = (type) => moveCycle(type, "2026-12-28", january("04")).fields;
  const { week } = await meet(() => ({ skippedDates: ["2026-12-28"] }), slip, "older", first);
  expect(await week()).toEqual([13]);
});
