import { readLeaflet } from "@garbage/leaflet";
import { fromLocalDate, occurrencesBetween, plusDays } from "@garbage/recurrence";
import ICAL from "ical.js";
import { sql } from "kysely";
import { parseICS } from "node-ical";
import { expect, onTestFinished, test, vi } from "vitest";

import { weekly } from "../../../test/client";
import { backendForTest } from "../../../test/setup";
import { HOLIDAY_DATES } from "../../services/holidays";

const DAILY = weekly(0, 1, 2, 3, 4, 5, 6);
const YEAR_END = [{ from: "12-31", to: "01-03" }];
const BOTH_ALARMS = "?morning=06:45&evening=20:00";
const LONGEST_EMOJI = "👩🏻‍❤️‍💋‍👨🏼";

async function household(options = {}) {
  const backend = await backendForTest(options);
  const owner = await backend.newOwner({ name: "Surname" }, "Given name");
  const get = (path, headers = {}) => fetch(backend.url + path, { headers });
  return {
    backend,
    owner,
    get,
    read: async (path) => (await get(path)).text(),
    link: async (person = owner) => (await person.call("POST", "/me/calendar-feed")).body.path,
    file: (query = "") =>
      get(`/api/v1/me/calendar.ics${query}`, { authorization: `Bearer ${owner.token}` }),
    setBreaks(breaks, more = {}) {
      backend.clock.now += 1000;
      return owner.setBreaks(breaks, more);
    },
  };
}

/** The events as read by a parser that shares no code with the writer. */
const eventsIn = (calendar) =>
  Object.values(parseICS(calendar))
    .filter(({ type }) => type === "VEVENT")
    .map((event) => ({ ...event, date: fromLocalDate(event.start) }));

const datesOf = (calendar, name) =>
  eventsIn(calendar).flatMap(({ summary, date }) => (summary === name ? [date] : []));

/** Each alarm as the phone's clock shows it when it rings, with its text, in order. */
function alarmsIn(calendar, from = "", to = "9999") {
  const events = new ICAL.Component(ICAL.parse(calendar)).getAllSubcomponents("vevent");
  const alarms = events.flatMap((event) =>
    event.getAllSubcomponents("valarm").map((alarm) => {
      const time = event.getFirstPropertyValue("dtstart").clone();
      time.isDate = false;
      time.addDuration(alarm.getFirstPropertyValue("trigger"));
      const title = event.getFirstPropertyValue("summary");
      expect(alarm.getFirstPropertyValue("description")).toBe(title);
      return `${time.toString().slice(0, 16)} ${title}`;
    }),
  );
  return alarms.filter((alarm) => alarm >= from && alarm < to).sort();
}

async function readBack(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  return readLeaflet(bytes, { today: "2027-01-06", holidays: HOLIDAY_DATES }).districts[0];
}

const meaningOf = (types, breaks) =>
  types.map((type) => ({
    name: type.name,
    note: type.note,
    dates: occurrencesBetween({ ...type, breaks }, "2026-10-01", "2028-02-29", HOLIDAY_DATES),
  }));

/** Counts the events that the server writes. */
function watchWriter() {
  const writer = vi.spyOn(ICAL.stringify, "component");
  onTestFinished(() => writer.mockRestore());
  return () => writer.mock.calls.length;
}

test("a link exists once asked for, shows on a second device, and is replaced or ended", async () => {
  const { backend, owner, get, link } = await household();
  const secondDevice = await backend.signUp("Unused", owner.key);
  const shown = async () => (await secondDevice.call("GET", "/me/calendar-feed")).body.path;
  const members = await link(await backend.newMember(owner));
  expect(await shown()).toBeNull();

  const first = await link();
  expect([await shown(), (await get(first)).status]).toEqual([first, 200]);
  const second = await link();
  expect([await shown(), (await get(first)).status]).toEqual([second, 404]);
  expect((await get(second)).status).toBe(200);

  const end = async () => (await owner.call("DELETE", "/me/calendar-feed")).status;
  expect([await end(), await end()]).toEqual([204, 204]);
  expect([await shown(), (await get(second)).status]).toEqual([null, 404]);
  expect((await get(members)).status).toBe(200);
});

test("a link ends with the membership, however that ends, and outlasts a sign-out", async () => {
  const { backend, owner, get, link, file } = await household();
  const house = `/households/${owner.householdId}`;
  const endings = [
    (member) => member.call("DELETE", `${house}/members/${member.id}`),
    (member) => owner.call("DELETE", `${house}/members/${member.id}`),
    (member) => member.call("DELETE", "/me"),
  ];
  for (const end of endings) {
    const member = await backend.newMember(owner);
    const path = await link(member);
    expect((await end(member)).status).toBe(204);
    await member.call("POST", "/households/join", { code: await owner.invite() });
    expect((await get(path)).status).toBe(404);
  }

  const member = await backend.newMember(owner);
  const path = await link(member);
  await member.call("DELETE", "/auth/session");
  expect((await get(path)).status).toBe(200);
  await owner.call("DELETE", house);
  expect((await get(path)).status).toBe(404);
  expect((await backend.dump()).calendar_feeds).toEqual([]);
  expect((await owner.call("POST", "/me/calendar-feed")).body.code).toBe("not_member");
  expect((await file()).status).toBe(403);
});

test("events follow holidays, breaks and one-off dates, and name nobody", async () => {
  const { owner, get, link, setBreaks } = await household();
  await owner.put({
    note: "By 8:00",
    skipHolidays: true,
    addedDates: ["2027-01-12"],
    skippedDates: ["2027-01-21"],
  });
  await setBreaks([...YEAR_END, { from: "2027-01-25", to: "2027-01-26" }]);
  const response = await get(await link());
  expect(response.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  const calendar = Buffer.from(await response.arrayBuffer()).toString();
  expect(calendar).toMatch(/^BEGIN:VCALENDAR\r\n/);

  const events = eventsIn(calendar).filter(({ date }) => date > "2026-12-27" && date < "2027-02");
  expect(events.map(({ date }) => date.slice(5)).join(" ")).toBe(
    "12-28 01-04 01-07 01-12 01-14 01-18 01-28",
  );
  for (const { summary, description, status, datetype, date, end } of events) {
    expect([summary, description, status]).toEqual(["Burnable", "By 8:00", undefined]);
    expect([datetype, fromLocalDate(end)]).toEqual(["date", plusDays(date, 1)]);
  }
  for (const secret of ["Surname", "Given name", owner.id, owner.householdId]) {
    expect(calendar).not.toContain(secret);
  }
});

test("it covers whole months, 3 back and 13 ahead, and turns at the household's midnight", async () => {
  const { backend, owner, read, link } = await household();
  await owner.put({ rules: DAILY });
  const path = await link();
  async function spanAt(time) {
    backend.clock.now = Date.parse(`${time}+09:00`);
    const dates = datesOf(await read(path), "Burnable");
    return [dates[0], dates.at(-1), dates.length];
  }
  expect(await spanAt("2027-01-31T23:59:59")).toEqual(["2026-10-01", "2028-02-29", 517]);
  expect(await spanAt("2027-02-01T00:00:00")).toEqual(["2026-11-01", "2028-03-31", 517]);
});

test("a year-end date is tentative and says why, until the household has answered", async () => {
  const { owner, read, link, setBreaks } = await household();
  await owner.put({ note: "By 8:00", addedDates: ["2027-12-29"] });
  const path = await link();
  const unsure = async () => eventsIn(await read(path)).filter(({ status }) => status);
  const warned = (date) => ({
    date,
    summary: "Burnable",
    status: "TENTATIVE",
    description: expect.stringMatching(/^年末年始.*year-end break\.\nBy 8:00$/),
  });
  expect(await unsure()).toMatchObject(["2027-12-30", "2028-01-03"].map(warned));
  await setBreaks([{ from: "2026-12-31", to: "2027-01-03" }]);
  expect(await unsure()).toMatchObject(["2027-12-30", "2028-01-03"].map(warned));
  await setBreaks([], { collectsAtNewYear: true });
  expect(await unsure()).toEqual([]);
  expect(datesOf(await read(path), "Burnable")).toContain("2027-12-30");
});

test("a year-end date that is past asks for no check, and the ETag follows", async () => {
  const { backend, owner, get, link } = await household();
  await owner.put();
  const path = await link();
  let tag = '"none"';
  async function unsureOn(today) {
    backend.clock.now = Date.parse(`${today}T12:00:00+09:00`);
    const reply = await get(path, { "if-none-match": tag });
    expect(reply.status).toBe(200);
    tag = reply.headers.get("etag");
    return eventsIn(await reply.text()).flatMap(({ status, date }) => (status ? date : []));
  }
  expect(await unsureOn("2027-12-30")).toEqual(["2027-12-30", "2028-01-03", "2029-01-01"]);
  expect(await unsureOn("2027-12-31")).toEqual(["2028-01-03", "2029-01-01"]);
  expect(await unsureOn("2028-01-03")).toEqual(["2028-01-03", "2029-01-01"]);
  expect(await unsureOn("2028-01-04")).toEqual(["2029-01-01"]);
});

test("an event says by when to put its type out, and an alarm gives the day's earliest", async () => {
  const { owner, read, link } = await household();
  await owner.put({ name: "Burnable", note: "Drain", putOutBy: "10:00" });
  await owner.put({ name: "Cans", putOutBy: "08:30" });
  const path = await link();
  expect(eventsIn(await read(path))[0].description).toBe("10:00までに出す Put out by 10:00\nDrain");
  expect(alarmsIn(await read(`${path}?morning=07:00`))[0]).toBe(
    "2026-10-01T07:00 Burnable、Cans（8:30までに出す Put out by 8:30）",
  );
});

test("bytes and ETag last until something changes, and UIDs beyond that", async () => {
  const { backend, owner, get, read, link, file, setBreaks } = await household();
  await owner.put({}, "one");
  await owner.put({}, "twin");
  const saved = await (await file()).text();
  expect((await backend.dump()).calendar_feeds).toEqual([]);
  const path = await link();
  const tag = (await get(path)).headers.get("etag");

  backend.clock.now += 20 * 24 * 3600_000;
  await backend.restart();
  expect(await read(path)).toBe(saved);
  // A proxy that compresses makes the tag weak.
  for (const known of [tag, `W/${tag}`, `"other", ${tag}`]) {
    const reply = await get(path, { "if-none-match": known });
    expect([reply.status, reply.headers.get("etag"), await reply.text()]).toEqual([304, tag, ""]);
    expect(reply.headers.get("cache-control")).toBe("private, no-cache");
  }

  await owner.put({ name: "Renamed" }, "one");
  const changed = await get(path, { "if-none-match": tag });
  expect(changed.status).toBe(200);
  const uids = (calendar) => eventsIn(calendar).map(({ uid }) => uid);
  expect(uids(await changed.text())).toEqual(uids(saved));
  expect(new Set(uids(saved)).size).toBe(saved.match(/BEGIN:VEVENT/g).length);

  await setBreaks(YEAR_END);
  const stamps = eventsIn(await read(path)).map(({ dtstamp }) => dtstamp.getTime());
  expect(new Set(stamps)).toEqual(new Set([backend.clock.now]));
});

test("a feed that is read too often gets 429, which spares other feeds and the file", async () => {
  const { backend, owner, get, link, file } = await household({
    rates: { calendars: { count: 2, seconds: 600 } },
  });
  const path = await link();
  const replies = [await get(path), await get(path), await get(path)];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
  expect(Number(replies[2].headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await get(await link(await backend.newMember(owner)))).status).toBe(200);
  expect([await file(), await file(), await file()].map(({ status }) => status)).toEqual([
    200, 200, 429,
  ]);
});

test("the secret is in no log line and no error", async () => {
  const { backend, get, link } = await household({
    rates: { calendars: { count: 2, seconds: 600 } },
  });
  const path = await link();
  const secret = path.split("/").at(-2);
  const replies = [
    await get(path),
    await get(`${path}x`),
    await get(path.replace(secret, `${secret}%00`)),
  ];
  replies.push(await fetch(backend.url + path, { method: "POST" }));
  await sql`drop table household_breaks`.execute(backend.db);
  replies.push(await get(path), await get(path));
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 404, 404, 500, 429]);
  const said = [...backend.logs, ...(await Promise.all(replies.map((reply) => reply.text())))];
  expect(said.join()).toContain("/feeds/:secret/");
  expect(said.join()).not.toContain(secret);
});

test.each([
  [[], ""],
  [YEAR_END, ""],
  [[], BOTH_ALARMS],
])("the reader takes the file back, with breaks %j and alarms %j", async (breaks, query) => {
  const { owner, file, setBreaks } = await household();
  const types = [
    { name: "燃やすごみ", note: "水を切る、8時まで;\n袋に入れる", skipHolidays: true },
    { name: "びん、缶", rules: [{ kind: "nthWeekday", nthPairs: [{ n: -1, weekday: 3 }] }] },
    { name: "🗑 A, B; C", rules: [{ kind: "biweekly", weekdays: [2], anchorDate: "2027-01-05" }] },
    { name: "枝（雨天中止）", rules: [{ kind: "monthlyDate", monthDays: [31], months: [5, 7] }] },
    {
      name: "Listed",
      note: 'Book;by="phone":1',
      rules: [],
      addedDates: ["2027-01-02", "2027-06-17"],
    },
    { name: "Moved", rules: weekly(5), addedDates: ["2027-03-06"], skippedDates: ["2027-03-05"] },
  ];
  for (const type of types) expect((await owner.put(type)).status).toBe(200);
  await setBreaks(breaks);

  const district = await readBack(await file(query));
  expect(district.problems).toEqual([]);
  expect(meaningOf(district.types, district.breaks)).toEqual(
    meaningOf(await owner.types(), breaks),
  );
});

test("each collection day has one alarm of each kind asked for, naming all that is due", async () => {
  const { owner, read, link } = await household();
  await owner.put({ name: "Burnable", note: "By 8:00", skipHolidays: true });
  await owner.put({ name: "びん・缶", note: "Rinse", rules: weekly(4) });
  await owner.put({ name: "Burnable", rules: weekly(4) });
  const path = await link();
  const week = async (query) => alarmsIn(await read(path + query), "2027-01-10", "2027-01-19");

  expect(await week("")).toEqual([]);
  // Monday the 11th is a holiday.
  expect(await week(BOTH_ALARMS)).toEqual([
    "2027-01-13T20:00 Burnable、びん・缶",
    "2027-01-14T06:45 Burnable、びん・缶",
    "2027-01-17T20:00 Burnable",
    "2027-01-18T06:45 Burnable",
  ]);
  expect(await week("?morning=00:00")).toEqual([
    "2027-01-14T00:00 Burnable、びん・缶",
    "2027-01-18T00:00 Burnable",
  ]);
  expect(await week("?evening=23:59")).toEqual([
    "2027-01-13T23:59 Burnable、びん・缶",
    "2027-01-17T23:59 Burnable",
  ]);

  const calendar = await read(`${path}?morning=07:00`);
  expect(eventsIn(calendar).filter(({ date }) => date === "2027-01-14")).toMatchObject([
    { description: "Burnable: By 8:00\nびん・缶: Rinse" },
  ]);
  expect(alarmsIn(calendar, "2028-01-03", "2028-01-04")).toEqual([
    expect.stringMatching(/07:00 Burnable（年末年始.*year-end break\.）$/),
  ]);
});

test("an alarm's time is taken as people type it, and anything else is refused by name", async () => {
  const { owner, get, read, link, file } = await household();
  await owner.put();
  const path = await link();
  const calendar = await (await file("?morning=07:00")).text();
  for (const typed of ["7:00", "07%3A00", "７：００"]) {
    expect(await read(`${path}?morning=${typed}`)).toBe(calendar);
  }
  expect((await (await get(`${path}?evening=00:00`)).json()).fields).toEqual([
    { path: "evening", code: "out_of_range" },
  ]);
  for (const wrong of ["", "7", "24:00", "07:60", "07:00%0AEND"]) {
    const reply = await get(`${path}?evening=${wrong}`);
    expect([reply.status, (await reply.json()).fields]).toEqual([
      422,
      [{ path: "evening", code: "invalid" }],
    ]);
  }
});

test("the ETag changes with the alarms, a deletion and the month", async () => {
  const { backend, owner, get, link } = await household();
  await owner.put({}, "one");
  await owner.put({}, "two");
  const path = await link();
  const tagOf = async (query = "") => (await get(path + query)).headers.get("etag");
  const tags = [await tagOf(), await tagOf("?morning=12:00"), await tagOf("?evening=12:00")];
  await owner.call("DELETE", "/types/one?updatedAt=2099-01-01T00:00:00Z");
  tags.push(await tagOf());
  backend.clock.now = Date.parse("2027-02-01T00:00:00+09:00");
  tags.push(await tagOf());
  expect(new Set(tags).size).toBe(5);
});

test.each(["", BOTH_ALARMS])("a feed with no events still has a component: %j", async (query) => {
  const { read, link } = await household();
  const calendar = await read((await link()) + query);
  expect(eventsIn(calendar)).toEqual([]);
  expect(calendar).toContain(
    [
      "BEGIN:VTIMEZONE",
      "TZID:UTC",
      "BEGIN:STANDARD",
      "DTSTART:19700101T000000",
      "TZOFFSETFROM:+0000",
      "TZOFFSETTO:+0000",
      "END:STANDARD",
      "END:VTIMEZONE",
      "END:VCALENDAR",
    ].join("\r\n"),
  );
});

test("types whose dates have run out are named once a month and in every alarm", async () => {
  const { owner, read, link, file } = await household();
  const listed = { rules: [], addedDates: ["2027-02-03", "2027-03-03"] };
  await owner.put({ name: "Burnable", rules: weekly(1), knownUntil: "2027-03-31" });
  await owner.put({ name: "Cans", ...listed, knownUntil: "2027-03-31" });
  await owner.put({ name: "Glass", ...listed, knownUntil: "2027-04-11" });
  const path = await link();
  const notKnown = "収集日不明 Days not known:";

  const notices = eventsIn(await read(path)).filter(({ summary }) => summary.includes(notKnown));
  expect(notices).toHaveLength(12);
  expect(notices.slice(0, 3).map(({ date, summary }) => `${date} ${summary}`)).toEqual([
    `2027-04-01 ${notKnown} Cans`,
    `2027-04-12 ${notKnown} Cans、Glass`,
    `2027-05-01 ${notKnown} Cans、Glass`,
  ]);
  expect(alarmsIn(await read(`${path}?morning=07:00`), "2027-03-29", "2027-05-03")).toEqual([
    "2027-03-29T07:00 Burnable",
    `2027-04-01T07:00 ${notKnown} Cans`,
    `2027-04-05T07:00 Burnable（${notKnown} Cans）`,
    `2027-04-12T07:00 Burnable（${notKnown} Cans、Glass）`,
    `2027-04-19T07:00 Burnable（${notKnown} Cans、Glass）`,
    `2027-04-26T07:00 Burnable（${notKnown} Cans、Glass）`,
  ]);

  for (const query of ["", BOTH_ALARMS]) {
    const { types, breaks, problems } = await readBack(await file(query));
    expect(problems).toEqual([]);
    expect(meaningOf(types, breaks)).toEqual(meaningOf(await owner.types(), []));
  }
});

test.each([
  [LONGEST_EMOJI, ""],
  [LONGEST_EMOJI, BOTH_ALARMS],
  [",", BOTH_ALARMS],
])("30 daily types full of %j make under 2 MiB, and read back whole: %j", async (filler, query) => {
  const { owner, file } = await household();
  for (let number = 10; number < 40; number++) {
    await owner.put({ name: number + filler.repeat(18), note: filler.repeat(200), rules: DAILY });
  }
  const calendar = await (await file(query)).text();
  expect(Buffer.byteLength(calendar)).toBeLessThan(2 * 1024 * 1024);
  const [title] = /^SUMMARY:.*/m.exec(calendar.replaceAll("\r\n ", ""));
  expect(title.match(/\d\d/g)).toHaveLength(30);

  const { types, breaks } = await readBack(new Response(calendar));
  expect(meaningOf(types, breaks)).toEqual(meaningOf(await owner.types(), []));
});

test("a calendar has an event for each type for as long as that fits 2 MiB", async () => {
  const { owner, file } = await household();
  const addType = () => owner.put({ name: "燃".repeat(20), note: "燃".repeat(200) });
  async function countEvents() {
    const calendar = await (await file()).text();
    expect(Buffer.byteLength(calendar)).toBeLessThan(2 * 1024 * 1024);
    return calendar.match(/BEGIN:VEVENT/g).length;
  }
  for (let count = 0; count < 14; count++) await addType();
  expect(await countEvents()).toBe(14 * 148);
  await addType();
  expect(await countEvents()).toBe(148);
});

test("a 304 and a HEAD write no event", async () => {
  const { backend, owner, get, link } = await household();
  await owner.put();
  const path = await link();
  const written = watchWriter();
  const tag = (await fetch(backend.url + path, { method: "HEAD" })).headers.get("etag");
  expect((await get(path, { "if-none-match": tag })).status).toBe(304);
  expect(written()).toBe(0);
  await (await get(path)).text();
  expect(written()).toBe(148);
});

test("other requests get a turn every few dozen events of a long calendar", async () => {
  const { owner, file } = await household();
  for (let count = 0; count < 5; count++) await owner.put({ rules: DAILY });
  const written = watchWriter();
  const perTurn = [];
  const reading = file().then((reply) => reply.text());
  for (let before = 0; before < 5 * 517; before = written()) {
    await new Promise(setImmediate);
    perTurn.push(written() - before);
  }
  await reading;
  expect(perTurn.filter((count) => count > 100)).toEqual([]);
});
