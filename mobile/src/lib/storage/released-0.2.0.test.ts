// The fixtures are never regenerated: each later release must open them as they are.
import { join } from "node:path";

import { occurrencesBetween } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { openDatabase } from "../../../../backend/src/database/open";
import server from "../../../../backend/test/fixtures/0.2.0.json";
import { backendForTest, releasedFolder } from "../../../../backend/test/setup";
import dump from "../../../test/fixtures/storage-0.2.0.json";
import { newPhone } from "../../../test/phone";
import { switchServer } from "../account/server";
import { holidayBookOf } from "../dates/holiday-book";
import { breaksOf, reminderOf, typesOf } from "../store/selectors";
import { SHARED_KEYS, STORAGE_KEYS } from "./keys";

const HOME = "https://garbage.example.com";

/** The phone as 0.2.0 left it, with the database that its server then had. */
async function releasedPhone(prepare = () => {}) {
  const db = await openDatabase(join(releasedFolder("0.2.0"), "schedule.db"));
  const backend = await backendForTest({ db });
  backend.clock.now = Date.parse(server.now);
  const items = new Map(Object.entries(dump.items));
  const secrets = new Map(Object.entries(dump.secrets));
  prepare(items);
  const phone = await newPhone({ ...backend, url: HOME }, { skew: -90_000, items, secrets });
  phone.network = (request) => fetch(new Request(request.url.replace(HOME, backend.url), request));
  return phone;
}

function january({ state }) {
  const daysOf = (type) =>
    occurrencesBetween(type, "2027-01-01", "2027-01-31", holidayBookOf(state).dates).map((date) =>
      Number(date.slice(-2)),
    );
  return Object.fromEntries(typesOf(state).map((type) => [type.name, daysOf(type)]));
}

const JANUARY = {
  燃やすごみ: [7, 11, 15, 18, 21, 28],
  "Waste paper": [5, 26],
  Batteries: [20],
  Cans: [6, 12, 16, 20, 27],
  Glass: [8, 15, 22, 29],
};
const NOTICES = ["Old paper lost", "Batteries replaced", "Cans doubled", "Extra refused"];

test("what release 0.2.0 stored opens whole", async () => {
  const phone = await releasedPhone();
  const { device } = phone;
  const { state, storage, sharedStorage } = device;
  expect(january(device)).toEqual(JANUARY);
  const unsent = ["Glass", "燃やすごみ", "枝葉", "breaks", "reminder"];
  expect(phone.outbox()).toEqual([...NOTICES, ...unsent.map((name) => `${name} queued`)]);
  expect(phone.notices()).toHaveLength(NOTICES.length);
  expect(state.holidaysByYear[2027]).toHaveLength(17);
  expect(state).toMatchObject({
    clockOffset: 90_000,
    dayCache: { eveningRemindedOf: "2027-01-06", days: [{ kind: "evening", date: "2027-01-07" }] },
    removal: { householdName: "Old home", reason: "removed" },
  });
  const choices = [SHARED_KEYS.language, SHARED_KEYS.calendarView, SHARED_KEYS.exactAlarmsOffered];
  expect(await Promise.all(choices.map((key) => sharedStorage.read(key)))).toEqual([
    "ja",
    "names",
    true,
  ]);
  expect(await storage.read(STORAGE_KEYS.keySeenBy)).toBe(device.userId);
  expect(
    await storage.read(STORAGE_KEYS.prompts(device.userId, server.account.household.id)),
  ).toEqual({
    yearEndFrom: "2027-12-01",
    endingsSeen: ["batteries 2027-06-09"],
  });
  expect(await state.server.accountKey.read()).toBe(dump.secrets["account-key"]);

  await switchServer(device, "https://other.example");
  expect(device.state).toMatchObject({
    session: null,
    inviteCode: "AB23CD45",
    lastSession: { endedBy: "user" },
  });
  expect(Object.values(dump.secrets)).toContain(await device.state.server.accountKey.read());
});

test("six listed dates are known until the last, until the type is marked as ended", async () => {
  const addedDates = [1, 2, 3, 4, 5, 6].map((month) => `2027-0${month}-09`);
  const phone = await releasedPhone((items) => {
    for (const [key, text] of items)
      items.set(key, text.replaceAll('["2027-01-20","2027-06-09"]', JSON.stringify(addedDates)));
  });
  expect(phone.shown("batteries").knownUntil).toBe("2027-06-09");
  await phone.sync();
  await phone.edit("batteries", { addedDates, knownUntil: undefined });
  await phone.restart();
  expect(phone.shown("batteries")).toMatchObject({ addedDates });
  expect(phone.shown("batteries").knownUntil).toBeUndefined();
});

test("500 edits that 0.2.0 queued for one type are sent as one", async () => {
  const phone = await releasedPhone((items) => {
    const [key, text] = [...items].find(([name]) => name.endsWith("/type/burnable"));
    const first = JSON.parse(text);
    let last = first;
    for (let count = 1; count <= 500; count += 1) {
      const updatedAt = new Date(Date.parse(first.updatedAt) + count).toISOString();
      last = {
        ...last,
        base: last.fields,
        fields: { ...last.fields, note: `Note ${count}` },
        updatedAt,
      };
      items.set(key.replace(first.updatedAt, updatedAt), JSON.stringify(last));
    }
  });
  expect([...phone.items.keys()].filter((key) => key.endsWith("/type/burnable"))).toHaveLength(1);
  await phone.sync();
  expect([january(phone.device), phone.shown("burnable").note]).toEqual([JANUARY, "Note 500"]);
});

test("edits that 0.2.0 left unsent reach the server", async () => {
  const phone = await releasedPhone();
  await phone.sync();
  expect(phone.outbox()).toEqual(NOTICES);
  expect(january(phone.device)).toEqual(JANUARY);
  expect(breaksOf(phone.device.state).breaks.map(({ from }) => from)).toEqual([
    "12-31",
    "2027-08-13",
    "05-03",
  ]);
  expect(reminderOf(phone.device.state)).toMatchObject({
    eveningEnabled: true,
    eveningTime: "19:30",
  });
});

test("an evening that 0.2.0 set to midnight becomes 20:00, and its edit is not refused", async () => {
  const phone = await releasedPhone((items) => {
    for (const [key, text] of items)
      items.set(key, text.replace(/"eveningTime":"[\d:]+"/g, '"eveningTime":"00:00"'));
  });
  const setting = { eveningEnabled: true, eveningTime: "20:00" };
  expect(reminderOf(phone.device.state)).toMatchObject(setting);
  await phone.sync();
  expect(phone.outbox()).toEqual(NOTICES);
  expect(phone.device.state.account.reminder).toMatchObject(setting);
});
