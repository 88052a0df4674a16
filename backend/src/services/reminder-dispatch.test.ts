import { join } from "node:path";

import { CompiledQuery } from "kysely";
import Sqlite from "libsql";
import { expect, test } from "vitest";

import { japan, town } from "../../test/reminder-town";
import { backendForTest, releasedFolder } from "../../test/setup";
import { openDatabase } from "../database/open";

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
  const off = await backend.newMember(owner);
  const gone = await backend.newMember(owner);
  await choose({ enabled: false }, off);
  await choose({}, gone);
  await gone.call("DELETE", `/households/${owner.householdId}/members/${gone.id}`);
  expect((await tickAt(japan("06 07:00"))).map((line) => line.split(" ")[0])).toEqual([
    "web:a",
    "web:b",
  ]);
});

test("one failing user does not stop the others, and is tried again", async () => {
  const { backend, owner, broken, logs, tickAt, choose } = await town();
  await choose({ deviceToken: "web:member", time: "07:05" }, await backend.newMember(owner));
  broken.add(owner.id);
  expect(await tickAt(japan("06 07:05"))).toEqual(["web:member 2027-01-06 Plastic・Cans"]);
  expect(logs).toEqual([expect.stringContaining("reminder failed")]);
  expect(logs[0]).not.toContain(owner.id);
  broken.clear();
  expect(await tickAt(japan("06 07:06"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test("a tick reads no row of users who are not due", async () => {
  const { backend, tickAt } = await town();
  const queries = [];
  const rows = [];
  const watched = backend.db.withPlugin({
    transformQuery: ({ node, queryId }) => (
      queries.push(backend.db.getExecutor().compileQuery(node, queryId)),
      node
    ),
    transformResult: async ({ result }) => (rows.push(...result.rows), result),
  });
  await tickAt(japan("06 06:30"), watched);
  expect(rows).toEqual([]);

  // A scan also returns no row, after reading every one.
  expect(queries).not.toEqual([]);
  for (const { sql, parameters } of queries) {
    const plan = await backend.db.executeQuery(
      CompiledQuery.raw(`explain query plan ${sql}`, parameters),
    );
    expect(plan.rows.map(({ detail }) => detail)).toEqual([
      expect.stringMatching(/^SEARCH .* INDEX \w+ \(\w+_at[<>]/),
    ]);
  }
});

test.each(["06 12:00", "07 06:30", "20 09:00"])(
  "reminders go on after the clock jumps ahead to %s and is corrected",
  async (wrong) => {
    const { tickAt } = await town();
    expect(await tickAt(japan(wrong))).toEqual([]);
    expect(await tickAt(japan("06 06:59"))).toEqual([]);
    expect(await tickAt(japan("06 07:00"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
    expect(await tickAt(japan("07 07:00"))).toEqual(["web:a 2027-01-07 Plastic"]);
  },
);

test("a reminder that a wrong clock skipped goes out when it is corrected in time", async () => {
  const { tickAt } = await town();
  await tickAt(japan("06 12:00"));
  expect(await tickAt(japan("06 07:10"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test("a time chosen while the clock ran ahead holds once it is corrected", async () => {
  const { backend, tickAt, choose } = await town();
  backend.clock.now = japan("20 09:00");
  await choose({ time: "07:30" });
  expect(await tickAt(japan("06 07:00"))).toEqual([]);
  expect(await tickAt(japan("06 07:30"))).toEqual(["web:a 2027-01-06 Plastic・Cans"]);
});

test("a jump ahead neither repeats today's reminder nor uses up a later day's", async () => {
  const { tickAt } = await town();
  expect(await tickAt(japan("06 07:00"))).toHaveLength(1);
  expect(await tickAt(japan("07 07:00"))).toHaveLength(1);
  expect(await tickAt(japan("20 07:00"))).toHaveLength(1);
  expect(await tickAt(japan("06 07:00:30"))).toEqual([]);
  for (const day of ["07", "13", "20"]) {
    expect(await tickAt(japan(`${day} 07:00:01`))).toEqual([expect.stringContaining(`-${day} `)]);
    expect(await tickAt(japan(`${day} 07:00`))).toEqual([]);
  }
});

test.each(["06 06:50", "05 12:00", "01 00:00"])(
  "a clock that falls back to %s and is corrected repeats nothing",
  async (wrong) => {
    const { tickAt } = await town();
    expect(await tickAt(japan("06 07:00"))).toHaveLength(1);
    expect(await tickAt(japan(wrong))).toEqual([]);
    expect(await tickAt(japan("06 07:20"))).toEqual([]);
    expect(await tickAt(japan("07 07:00"))).toHaveLength(1);
  },
);

test("the ledger does not grow with the days", async () => {
  const { backend, tickAt, choose } = await town();
  await choose({ remindWhenEmpty: true });
  for (let day = 10; day < 30; day++) expect(await tickAt(japan(`${day} 07:00`))).toHaveLength(1);
  expect((await backend.dump()).reminder_sends).toHaveLength(8);
});

test("a reminder that a wrong clock stalled under release 0.1.0 goes on", async () => {
  const file = join(releasedFolder(), "schedule.db");
  const old = new Sqlite(file);
  old.exec(
    `update reminder_settings set time = '07:00', next_at = ${japan("30 07:00")}, timed_at = 0`,
  );
  old.close();
  const { db } = await backendForTest({ db: await openDatabase(file) });
  const times = () => db.selectFrom("reminder_settings").select("next_at").execute();
  await expect.poll(times, { timeout: 10_000 }).toEqual([{ next_at: japan("06 07:00") }]);
});

test("a browser that reconnects after a restart over the time gets the reminder once", async () => {
  const { backend, owner } = await town();
  async function listen() {
    const response = await owner.listen("web:a");
    await owner.call("GET", "/me");
    const [text] = await Promise.all([response.text(), backend.restart()]);
    return text.match(/^data: .*/gm) ?? [];
  }
  await backend.restart(() => (backend.clock.now = japan("06 07:03")));
  expect(await listen()).toEqual([expect.stringContaining('"body":"Plastic・Cans"')]);
  expect(await listen()).toEqual([]);
});
