import { DEFAULT_REMINDER } from "@garbage/protocol";
import { TYPE_COLORS, plusDays, reminderOn } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { typesOf } from "../store/selectors";
import { planReminders } from "./plan";

const NOW = Date.parse("2027-01-06T06:00+09:00");
const everyNth = (step, from) => Array.from({ length: 400 }, (_, n) => plusDays(from, n * step));

function stateOf(setting, types) {
  const reminder = { ...DEFAULT_REMINDER, enabled: true, eveningEnabled: true, ...setting };
  const stored = types.map((fields, index) => ({
    id: `type-${index}`,
    name: `Type ${index}`,
    color: TYPE_COLORS[0],
    skipHolidays: false,
    rules: [],
    ...fields,
  }));
  return { outbox: [], holidaysByYear: {}, account: { reminder }, snapshot: { types: stored } };
}

test.each(["07:00", "21:00"])(
  "at %s, a full household's plan is the server's, day by day",
  (time) => {
    const types = Array.from({ length: 30 }, (_, index) => ({
      addedDates: everyNth(2 + (index % 7), plusDays("2026-12-01", index)),
    }));
    const state = stateOf({ time }, types);
    const { reminders } = planReminders(state, NOW, []);
    expect(reminders).toHaveLength(60);
    for (const { kind: _kind, at: _at, ...reminder } of reminders) {
      expect(reminder).toEqual(
        reminderOn(typesOf(state), reminder.date, new Set(), DEFAULT_REMINDER),
      );
    }
    expect(planReminders(state, NOW, [], 1).reminders).toEqual(reminders.slice(0, 1));
  },
);

test("the plan covers 60 days, and the evening of the last is about the 61st", () => {
  const state = stateOf({}, [{ addedDates: ["2027-03-07", "2027-03-08"] }]);
  expect(planReminders(state, NOW, [])).toMatchObject({
    reminders: [{ kind: "evening", date: "2027-03-07" }],
    runsOutAt: Date.parse("2027-03-07T07:00+09:00"),
  });
});
