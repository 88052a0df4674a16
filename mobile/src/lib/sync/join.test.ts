import { setImmediate } from "node:timers/promises";

import { TYPE_COLORS, plusDays } from "@garbage/recurrence";
import { describe, expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK, newPhone } from "../../../test/phone";

/** The phone has found out that it is offline, so it tries no edit. */
async function goOffline(phone) {
  phone.network = NETWORK.down;
  await phone.sync().catch(() => {});
}

describe.each([
  ["offline", goOffline],
  ["on a line that has just failed", (phone) => (phone.network = NETWORK.down)],
  ["on a line that loses replies", (phone) => (phone.network = NETWORK.losesReplies)],
])("%s", (_, cut) => {
  test.each([
    ["skip", "type", { skippedDates: ["2027-01-21"] }, { skippedDates: [] }],
    ["switch", "type", { skipHolidays: true }, { skipHolidays: false }],
    ["break", "breaks", { breaks: [{ from: "08-13", to: "08-15" }] }, { breaks: [] }],
  ])(
    "a %s that is undone leaves the same one of another member",
    async (_what, kind, change, undo) => {
      const { owner, mine, theirs } = await family();
      const id = kind === "type" ? "cans" : owner.householdId;
      await cut(mine);
      await theirs.edit(id, change, { kind });
      await mine.edit(id, change, { kind });
      await mine.restart();
      await mine.edit(id, undo, { kind });
      await mine.reconnect();
      expect([mine.shown(id, kind), mine.outbox()]).toMatchObject([change, []]);
    },
  );

  test("a skip of one's own that is undone is gone", async () => {
    const { owner, mine } = await family();
    await cut(mine);
    await mine.edit("cans", { skippedDates: ["2027-01-21"] });
    await mine.edit("cans", { skippedDates: [] });
    await mine.reconnect();
    expect((await owner.types())[0].skippedDates).toBeUndefined();
  });

  test("a delete that is undone leaves the other member's delete", async () => {
    const { mine, theirs, onServer, remove } = await family();
    const cans = mine.shown("cans");
    await cut(mine);
    await remove(theirs);
    await remove(mine);
    await mine.edit("cans", cans);
    await mine.reconnect();
    expect([await onServer(), mine.outbox()]).toEqual([[], []]);
  });
});

test("whoever undoes a skip that another member has since made too is told", async () => {
  const { mine, theirs } = await family();
  const skip = { skippedDates: ["2027-01-21"] };
  await mine.edit("cans", skip);
  await theirs.edit("cans", skip);
  await mine.edit("cans", { skippedDates: [] });
  expect(mine.notices()).toMatchObject([{ status: "replaced", fields: skip }]);
});

test("each part of a joined edit wins or loses by its own time", async () => {
  const { owner, mine, theirs } = await family();
  await goOffline(mine);
  await mine.edit("cans", { color: TYPE_COLORS[1] });
  await theirs.edit("cans", { color: TYPE_COLORS[2], name: "Metal" });
  await mine.save("cans", "Tins");
  expect(mine.outbox()).toEqual(["Tins queued"]);
  await mine.reconnect();
  await mine.restart();
  expect(await owner.types()).toMatchObject([{ color: TYPE_COLORS[2], name: "Tins" }]);
  expect(mine.outbox().sort()).toEqual(["Metal replaced", "Tins lost"]);
});

test.each([
  ["joined", { skippedDates: ["2027-01-18", "2027-01-21"] }],
  ["undone", { skippedDates: undefined }],
])("a tab that slept sends an edit as another tab has since %s it", async (_, later) => {
  const { backend, owner, mine } = await family();
  await goOffline(mine);
  await mine.edit("cans", { skippedDates: ["2027-01-18"] });
  const tab = await newPhone(backend, { items: mine.items });
  await mine.edit("cans", later);
  await tab.sync();
  expect([(await owner.types())[0].skippedDates, tab.outbox()]).toEqual([later.skippedDates, []]);
});

test("500 unsent edits of one type are one record and one request", async () => {
  const { owner, mine } = await family();
  await goOffline(mine);
  const addedDates = [];
  for (let count = 0; count < 250; count += 1) {
    addedDates.push(plusDays("2027-02-01", count));
    await mine.edit("cans", { addedDates: [...addedDates] });
    await mine.edit("cans", { note: `Note ${count}` });
    // As between taps. It lets the client hear that the server has closed an idle connection.
    await setImmediate();
  }
  expect([...mine.items.keys()].filter((key) => key.includes("outbox"))).toHaveLength(1);
  const methods = [];
  mine.network = (request) => (methods.push(request.method), fetch(request));
  await mine.sync();
  expect(methods.filter((method) => method === "PUT")).toHaveLength(1);
  expect(await owner.types()).toMatchObject([{ addedDates, note: "Note 249" }]);
});
