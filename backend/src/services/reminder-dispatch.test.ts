import { pino } from "pino";
import { expect, test } from "vitest";

import { weekly } from "../../test/client";
import { backendForTest } from "../../test/setup";
import { ReminderDispatcher } from "./reminder-dispatch";

const japan = (dayAndTime) => Date.parse(`2027-01-${dayAndTime.replace(" ", "T")}+09:00`);
const SETTING = { enabled: true, time: "07:00", remindWhenEmpty: false, deviceToken: "web:a" };

/** The routes write the settings. Only the dispatcher under test sees the clock move on. */
async function town(household) {
  const backend = await backendForTest();
  const sent = [];
  const broken = new Set();
  const transport = {
    reaches: () => true,
    async send({ userId, token }, { date, body }) {
      if (broken.has(userId)) throw new Error("broken");
      sent.push(`${token} ${date} ${body}`);
    },
  };
  const owner = await backend.newOwner(household);
  await owner.put({ name: "Plastic", rules: weekly(1, 3, 4), skipHolidays: true });
  await owner.put({ name: "Cans", rules: weekly(3) });
  await owner.call("PUT", "/me/reminder", SETTING);

  /** A new dispatcher each time, as after a restart. Returns what this tick sent. */
  async function tickAt(instant, db = backend.db) {
    await new ReminderDispatcher(
      { db, now: () => instant },
      transport,
      pino({ level: "silent" }),
    ).tick();
    return sent.splice(0);
  }
  const choose = (changes, person = owner) =>
    person.call("PUT", "/me/reminder", { ...SETTING, ...changes });
  return { backend, owner, broken, tickAt, choose };
}

test("one reminder at the chosen time, each due day", async () => {
  const { tickAt } = await town();
  expect(await tickAt(japan("06 06:59:59"))).toEqual([]);
  expect(await tickAt(japan("06 07:00"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
  expect(await tickAt(japan("06 07:00:01"))).toEqual([]);
  expect(await tickAt(japan("07 07:00"))).toEqual(["web:a 2027-01-07 Plastic"]);
});

test("the time is the household's", async () => {
  const { tickAt } = await town({ timezone: "europe/paris" });
  expect(await tickAt(japan("06 07:00"))).toEqual([]);
  expect(await tickAt(japan("06 15:00"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test("a reminder at midnight is the new day's, and yesterday's is never sent late", async () => {
  const { tickAt, choose } = await town();
  await choose({ time: "23:55" });
  expect(await tickAt(japan("07 00:02"))).toEqual([]);
  await choose({ time: "00:00" });
  expect(await tickAt(japan("07 00:00"))).toEqual(["web:a 2027-01-07 Plastic"]);
});

test("no second reminder when the time is changed after the day's", async () => {
  const { tickAt, choose } = await town();
  expect(await tickAt(japan("06 07:00"))).toHaveLength(1);
  await choose({ time: "08:00" });
  expect(await tickAt(japan("06 08:00"))).toEqual([]);
  expect(await tickAt(japan("07 08:00"))).toHaveLength(1);
});

test("a time that had passed when it was chosen waits for tomorrow", async () => {
  const { tickAt, choose } = await town();
  await choose({ time: "05:55" });
  expect(await tickAt(japan("06 06:01"))).toEqual([]);
  expect(await tickAt(japan("07 05:55"))).toHaveLength(1);
});

test("a reminder still goes out after short downtime, but not hours late", async () => {
  const { tickAt } = await town();
  expect(await tickAt(japan("06 12:00"))).toEqual([]);
  expect(await tickAt(japan("13 07:09"))).toEqual(["web:a 2027-01-13 Plastic・Cans"]);
});

test("an empty day or a skipped holiday is silent unless asked for", async () => {
  const { tickAt, choose } = await town();
  expect(await tickAt(japan("08 07:00"))).toEqual([]);
  expect(await tickAt(japan("11 07:00"))).toEqual([]);
  await choose({ remindWhenEmpty: true });
  expect(await tickAt(japan("12 07:00"))).toEqual(["web:a 2027-01-12 "]);
});

test("each browser hears once, phones not at all, and nobody who switched it off or left", async () => {
  const { backend, owner, tickAt, choose } = await town();
  await choose({ deviceToken: "local:phone" });
  await choose({ deviceToken: "web:b" });
  const [off, gone] = [await backend.newMember(owner), await backend.newMember(owner)];
  await choose({ enabled: false }, off);
  await choose({}, gone);
  await gone.call("DELETE", `/households/${owner.householdId}/members/${gone.id}`);
  expect((await tickAt(japan("06 07:00"))).map((line) => line.split(" ")[0])).toEqual([
    "web:a",
    "web:b",
  ]);
});

test("one failing user does not stop the others, and is tried again", async () => {
  const { backend, owner, broken, tickAt, choose } = await town();
  await choose({ deviceToken: "web:member", time: "07:05" }, await backend.newMember(owner));
  broken.add(owner.id);
  expect(await tickAt(japan("06 07:05"))).toEqual(["web:member 2027-01-06 Plastic・Cans"]);
  broken.clear();
  expect(await tickAt(japan("06 07:06"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test("a tick reads no row of users who are not due", async () => {
  const { backend, tickAt } = await town();
  const rowCounts = [];
  const counting = backend.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (rowCounts.push(result.rows.length), result),
  });
  await tickAt(japan("06 06:30"), counting);
  expect(rowCounts).toEqual([0]);
});

test("a browser that reconnects after a restart over the time gets the reminder once", async () => {
  const { backend, owner } = await town();
  async function listen() {
    const response = await fetch(`${backend.url}/api/v1/me/reminder/stream?deviceToken=web:a`, {
      headers: { authorization: `Bearer ${owner.token}` },
    });
    await owner.call("GET", "/me");
    const [text] = await Promise.all([response.text(), backend.restart()]);
    return text.match(/^data: .*/gm) ?? [];
  }
  await backend.restart(() => (backend.clock.now = japan("06 07:03")));
  expect(await listen()).toEqual([expect.stringContaining('"body":"Plastic・Cans"')]);
  expect(await listen()).toEqual([]);
});
