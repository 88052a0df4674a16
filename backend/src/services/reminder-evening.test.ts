import { expect, test } from "vitest";

import { weekly } from "../../test/client";
import { japan, town } from "../../test/reminder-town";

async function eveningTown(more) {
  const found = await town();
  await found.choose({ eveningEnabled: true, ...more });
  return found;
}

test("the evening names the next day's garbage, and the morning still comes", async () => {
  const { tickAt } = await eveningTown();
  expect(await tickAt(japan("06 07:00"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
  expect(await tickAt(japan("06 19:59"))).toEqual([]);
  expect(await tickAt(japan("06 20:00"))).toEqual(["web:a eve of 2027-01-07 Plastic"]);
  expect(await tickAt(japan("06 20:01"))).toEqual([]);
  expect(await tickAt(japan("07 07:00"))).toEqual(["web:a 2027-01-07 Plastic"]);
  expect(await tickAt(japan("07 20:00"))).toEqual([]);
  // Monday the 11th is a holiday.
  expect(await tickAt(japan("10 20:00"))).toEqual([]);
});

test("it works alone, and is never sent after midnight", async () => {
  const { tickAt } = await eveningTown({ enabled: false, eveningTime: "23:55" });
  expect(await tickAt(japan("06 07:00"))).toEqual([]);
  expect(await tickAt(japan("07 00:02"))).toEqual([]);
  expect(await tickAt(japan("12 23:55"))).toEqual(["web:a eve of 2027-01-13 Plastic・Cans"]);
});

test("both come when they share a time, and neither again when its time is changed", async () => {
  const { owner, tickAt, choose } = await eveningTown({ time: "20:00" });
  expect(await tickAt(japan("06 20:00"))).toHaveLength(2);
  await choose({ time: "21:00", eveningTime: "21:30" });
  expect(await tickAt(japan("06 21:00"))).toEqual([]);
  expect(await tickAt(japan("06 21:30"))).toEqual([]);
  expect((await owner.call("GET", "/me")).body.reminder.announced).toEqual({
    daily: "2027-01-06",
    evening: "2027-01-07",
  });
});

test("changing one does not lose the other, which is just due", async () => {
  const { backend, tickAt, choose } = await town();
  backend.clock.now = japan("06 07:00:01");
  await choose({ eveningEnabled: true, eveningTime: "06:30" });
  expect(await tickAt(japan("06 07:00:02"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test.each(["06 19:50", "05 12:00", "07 06:00", "20 09:00"])(
  "a clock that jumps to %s and back neither repeats the evening nor loses the next",
  async (wrong) => {
    const { tickAt } = await eveningTown({ remindWhenEmpty: true });
    expect(await tickAt(japan("06 20:00"))).toHaveLength(1);
    expect(await tickAt(japan(wrong))).toEqual([]);
    expect(await tickAt(japan("06 20:20"))).toEqual([]);
    expect(await tickAt(japan("07 20:00"))).toEqual(["web:a eve of 2027-01-08 "]);
  },
);

test("today's evening is not doubted for being about tomorrow, but a later one is", async () => {
  const { tickAt } = await eveningTown();
  expect(await tickAt(japan("06 20:00"))).toHaveLength(1);
  expect(await tickAt(japan("12 20:00"))).toHaveLength(1);
  expect(await tickAt(japan("06 20:00:30"))).toEqual([]);
  expect(await tickAt(japan("12 20:00"))).toEqual(["web:a eve of 2027-01-13 Plastic・Cans"]);
});

test("an evening chosen while the clock ran ahead holds once it is corrected", async () => {
  const { backend, tickAt, choose } = await town();
  backend.clock.now = japan("20 09:00");
  await choose({ eveningEnabled: true });
  await tickAt(japan("06 12:00"));
  expect(await tickAt(japan("06 20:00"))).toEqual(["web:a eve of 2027-01-07 Plastic"]);
});

test("both follow breaks and one-off dates, and flag a year end that is unanswered", async () => {
  const { owner, tickAt } = await eveningTown();
  const moved = { skippedDates: ["2027-01-12"], addedDates: ["2027-01-14"] };
  await owner.put({ name: "Glass", rules: weekly(2), ...moved });
  await owner.setBreaks([{ from: "2027-01-13", to: "2027-01-14" }]);
  const sent = [];
  for (const time of ["11 20:00", "12 07:00", "12 20:00", "13 07:00", "13 20:00", "14 07:00"]) {
    sent.push(...(await tickAt(japan(time))));
  }
  expect(sent).toEqual(["web:a eve of 2027-01-14 Glass", "web:a 2027-01-14 Glass"]);
  expect(await tickAt(Date.parse("2027-12-28T20:00+09:00"))).toEqual([
    "web:a eve of 2027-12-29 Plastic・Cans?",
  ]);
});

test("a body without the evening leaves it as stored, and an earlier edit of it stands", async () => {
  const { backend, choose } = await eveningTown({ eveningTime: "２１:１５" });
  const offlineAt = new Date((backend.clock.now += 1000)).toISOString();
  backend.clock.now += 1000;
  const stored = { time: "06:30", eveningEnabled: true, eveningTime: "21:15" };
  expect((await choose({ time: "06:30" })).body).toMatchObject(stored);
  expect((await choose({ changed: ["eveningEnabled"] })).body).toMatchObject(stored);
  const late = { eveningTime: "19:00", changed: ["eveningTime"], updatedAt: offlineAt };
  expect((await choose(late)).body).toMatchObject({ ...stored, eveningTime: "19:00" });
  expect((await choose({ eveningTime: "19:03" })).body.fields).toEqual([
    { path: "eveningTime", code: "invalid" },
  ]);
});

test("an evening is from noon on", async () => {
  const { choose } = await eveningTown();
  for (const eveningTime of ["00:00", "１１:５５"]) {
    expect((await choose({ eveningTime })).body.fields).toEqual([
      { path: "eveningTime", code: "out_of_range" },
    ]);
  }
  expect((await choose({ eveningTime: "12:00" })).body.eveningTime).toBe("12:00");
});

test("an evening that release 0.2.0 stored as 00:00 comes at 20:00, about the next day", async () => {
  const { backend, owner, tickAt } = await eveningTown({ enabled: false });
  const stored = { evening_time: "00:00", next_at: japan("12 00:00") };
  await backend.db.updateTable("reminder_settings").set(stored).execute();
  expect((await owner.call("GET", "/me")).body.reminder.eveningTime).toBe("20:00");
  expect(await tickAt(japan("12 00:00"))).toEqual([]);
  expect(await tickAt(japan("12 20:00"))).toEqual(["web:a eve of 2027-01-13 Plastic・Cans"]);
});
