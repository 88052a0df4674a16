import { TYPE_COLORS } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { weekly } from "../../../../backend/test/client";
import { family } from "../../../test/family";
import { NETWORK, newPhone } from "../../../test/phone";
import { withEdit } from "../dates/break-list";
import { describeChange } from "../messages/describe-change";
import { en } from "../messages/en";
import { sendDeviceToken } from "../reminders/device-token";
import { reread } from "../store/load";
import { reminderOf, typesOf } from "../store/selectors";

const BLUE = TYPE_COLORS[1];
const TUE_FRI = weekly(2, 5);

const told = (phone) => phone.notices().map((edit) => [edit.status, ...describeChange(edit, en)]);

test.each(["older", "newer"])(
  "a change of colour that is %s leaves the other member's new days be",
  async (age) => {
    const { owner, mine, theirs } = await family();
    mine.network = NETWORK.down;
    const edits = [
      () => mine.edit("cans", { color: BLUE }),
      () => theirs.edit("cans", { rules: TUE_FRI }),
    ];
    for (const edit of age === "older" ? edits : edits.reverse()) await edit();
    await mine.reconnect();
    expect(await owner.types()).toMatchObject([{ color: BLUE, rules: TUE_FRI }]);
    expect([mine.shown("cans").rules, mine.outbox(), theirs.outbox()]).toEqual([TUE_FRI, [], []]);
  },
);

test.each(["up", "losesReplies"])(
  "with the line %s, whoever replaces a later change is told, and can put it back",
  async (line) => {
    const { owner, mine, theirs } = await family();
    await theirs.edit("cans", { rules: TUE_FRI, note: "Rinse" });
    mine.network = NETWORK[line];
    await mine.edit("cans", { rules: weekly(3), color: BLUE });
    await mine.restart();
    await mine.reconnect();
    expect(told(mine)).toEqual([["replaced", "Days: Tue & Fri"]]);
    await mine.actOnNotice();
    expect(await owner.types()).toMatchObject([{ rules: TUE_FRI, note: "Rinse", color: BLUE }]);
    expect(mine.outbox()).toEqual([]);
  },
);

test("whoever brings back a deleted type is told, and can delete it again", async () => {
  const { mine, theirs, onServer, remove } = await family();
  await remove(theirs);
  await mine.edit("cans", { color: BLUE });
  expect([await onServer(), told(mine)]).toEqual([["Cans"], [["replaced"]]]);
  await mine.actOnNotice();
  expect([await onServer(), mine.outbox()]).toEqual([[], []]);
});

test.each([
  ["before", "lost", ["Paper"]],
  ["after", "replaced", ["Paper", "Cans"]],
])("an edit from %s a deletion that the server forgot is %s", async (when, status, names) => {
  const { backend, owner, mine, theirs, onServer, remove } = await family();
  mine.network = NETWORK.down;
  if (when === "before") await mine.edit("cans", { color: BLUE });
  await remove(theirs);
  for (let count = 0; count < 200; count++) {
    backend.clock.now += 1000;
    const updatedAt = new Date(backend.clock.now).toISOString();
    await owner.call("DELETE", `/types/other-${count}?updatedAt=${updatedAt}`);
  }
  expect((await backend.dump()).garbage_types.map(({ id }) => id)).not.toContain("cans");
  await theirs.save("paper", "Paper");
  if (when === "after") await mine.edit("cans", { color: BLUE });

  await mine.reconnect();
  expect(await onServer()).toEqual(names);
  expect(mine.notices()).toMatchObject([{ status }]);
  expect(theirs.outbox()).toEqual([]);
});

test("whoever deletes a type that was changed is told, and can put it back whole", async () => {
  const { owner, mine, theirs, remove } = await family();
  await theirs.edit("cans", { rules: TUE_FRI, addedDates: ["2027-02-03"] });
  await remove(mine);
  expect(told(mine)[0]).toEqual(
    expect.arrayContaining(["replaced", "Days: Tue & Fri", "Added: Feb 3, 2027"]),
  );
  await mine.actOnNotice();
  expect(await owner.types()).toMatchObject([{ rules: TUE_FRI, addedDates: ["2027-02-03"] }]);
  expect(mine.outbox()).toEqual([]);
});

test("each field of an edit wins or loses by itself, and one that lost can be applied again", async () => {
  const { owner, mine, theirs } = await family();
  mine.network = NETWORK.down;
  await mine.edit("cans", { name: "Tins", note: "Caps off" });
  await theirs.edit("cans", { name: "Metal", rules: TUE_FRI });
  await mine.reconnect();
  expect(await owner.types()).toMatchObject([{ name: "Metal", note: "Caps off" }]);
  expect(told(mine)).toEqual([["lost", "Name: Tins"]]);
  await mine.actOnNotice();
  expect(await owner.types()).toMatchObject([{ name: "Tins", note: "Caps off", rules: TUE_FRI }]);
  expect(mine.outbox()).toEqual([]);
});

test("a lost edit is reported although its author has since changed another field", async () => {
  const { mine, theirs } = await family();
  mine.network = NETWORK.down;
  await mine.edit("cans", { name: "Tins" });
  await theirs.edit("cans", { name: "Metal" });
  await mine.edit("cans", { color: BLUE });
  await mine.reconnect();
  expect(told(mine)).toEqual([["lost", "Name: Tins"]]);
});

test("nobody is told when two members make the same change", async () => {
  const { mine, theirs } = await family();
  mine.network = NETWORK.down;
  await mine.edit("cans", { rules: TUE_FRI });
  await theirs.edit("cans", { rules: TUE_FRI, name: "Tins" });
  await mine.edit("cans", { name: "Tins" });
  await mine.reconnect();
  expect(mine.outbox()).toEqual([]);
});

test("two members' one-off dates of one type both stand", async () => {
  const { owner, mine, theirs } = await family();
  mine.network = NETWORK.down;
  await mine.edit("cans", { skippedDates: ["2027-01-11"], addedDates: ["2027-01-12"] });
  await theirs.edit("cans", { skippedDates: ["2027-01-14"] });
  await mine.reconnect();
  expect(await owner.types()).toMatchObject([
    { skippedDates: ["2027-01-11", "2027-01-14"], addedDates: ["2027-01-12"] },
  ]);
  expect(mine.outbox()).toEqual([]);
});

test("breaks made offline reach every type at once, sync, and meet other edits as types do", async () => {
  const { owner, mine, theirs } = await family();
  const setBreak = (phone, from) =>
    phone.edit(owner.householdId, { breaks: [{ from, to: "01-03" }] }, { kind: "breaks" });
  mine.network = NETWORK.down;
  await setBreak(theirs, "12-29");
  await setBreak(mine, "12-31");
  await mine.restart();
  expect(typesOf(mine.device.state)[0].breaks).toMatchObject([{ from: "12-31", to: "01-03" }]);
  await mine.reconnect();
  await theirs.sync();
  expect(typesOf(theirs.device.state)[0].breaks).toMatchObject([{ from: "12-31", to: "01-03" }]);
  expect(told(mine)).toEqual([["replaced", "Breaks: Dec 29 – Jan 3"]]);
});

test.each(["older", "newer"])(
  "a break in January that is %s leaves the other member's year-end break be",
  async (age) => {
    const { owner, mine, theirs } = await family();
    const yearEnd = { from: "12-29", to: "01-03" };
    const other = { from: "01-25", to: "01-25" };
    mine.network = NETWORK.down;
    const edits = [
      () => mine.edit(owner.householdId, { breaks: [other] }, { kind: "breaks" }),
      () => theirs.edit(owner.householdId, { breaks: [yearEnd] }, { kind: "breaks" }),
    ];
    for (const edit of age === "older" ? edits : edits.reverse()) await edit();
    await mine.reconnect();
    await theirs.sync();
    for (const phone of [mine, theirs])
      expect([typesOf(phone.device.state)[0].breaks, told(phone)]).toMatchObject([
        [yearEnd, other],
        [],
      ]);
  },
);

test.each([
  ["older", { collectsAtNewYear: false }, ["lost", "Collection goes on at New Year: On"]],
  [
    "newer",
    { breaks: [] },
    ["replaced", "Breaks: Dec 31 – Jan 3", "Collection goes on at New Year: Off"],
  ],
])(
  "'Collection goes on' that is %s meets the other's year-end break",
  async (age, result, notice) => {
    const { owner, mine, theirs } = await family();
    const answer = (phone, fields) => () =>
      phone.edit(owner.householdId, fields, { kind: "breaks" });
    mine.network = NETWORK.down;
    const edits = [
      answer(mine, { collectsAtNewYear: true }),
      answer(theirs, { breaks: [{ from: "12-31", to: "01-03" }] }),
    ];
    for (const edit of age === "older" ? edits : edits.reverse()) await edit();
    await mine.reconnect();
    expect([mine.shown("", "breaks"), told(mine)]).toMatchObject([result, [notice]]);
  },
);

test("a replaced cycle is told by its first date, since only that may differ", async () => {
  const { mine, theirs } = await family();
  const cycle = (anchorDate) => ({ rules: [{ kind: "biweekly", weekdays: [2], anchorDate }] });
  await theirs.edit("cans", cycle("2027-01-12"));
  await mine.edit("cans", cycle("2027-01-05"));
  expect(told(mine)).toEqual([["replaced", "Days: Every other Tue, from Jan 12, 2027"]]);
});

test.each(["older", "newer"])(
  "a second device's %s switch leaves the reminder on, at its time",
  async (age) => {
    const { backend, member, mine } = await family();
    const tablet = await (await newPhone(backend)).signIn(member);
    tablet.network = NETWORK.down;
    const edits = [
      () => tablet.setReminder({ remindWhenEmpty: true, eveningEnabled: true }),
      () => mine.setReminder({ enabled: true, time: "21:35", eveningTime: "19:00" }),
    ];
    for (const edit of age === "older" ? edits : edits.reverse()) await edit();
    await tablet.reconnect();
    expect(reminderOf(tablet.device.state)).toEqual({
      enabled: true,
      time: "21:35",
      remindWhenEmpty: true,
      eveningEnabled: true,
      eveningTime: "19:00",
    });
  },
);

test("a device that hands in its token changes nothing of the setting", async () => {
  const { backend, member, mine } = await family();
  const tablet = await (await newPhone(backend)).signIn(member);
  await mine.setReminder({ enabled: true, time: "21:35" });
  await sendDeviceToken(tablet.device, "web:tablet");
  expect((await member.call("GET", "/me")).body.reminder).toMatchObject({
    enabled: true,
    time: "21:35",
    deviceTokens: ["web:tablet"],
  });
});

test("a second tab's slow refresh does not take back a time that was just set", async () => {
  const { backend, mine } = await family();
  const tab = await newPhone(backend, { items: mine.items });
  tab.network = async (request) => {
    const response = await fetch(request);
    if (request.url.endsWith("/me")) await mine.setReminder({ time: "21:00" });
    return response;
  };
  await tab.sync();
  await reread(mine.device);
  expect(reminderOf(mine.device.state).time).toBe("21:00");
});

test("an edit that lost to a delete is not forgotten when the author's next one loses too", async () => {
  const { mine, theirs, remove } = await family();
  mine.network = NETWORK.down;
  await mine.edit("cans", { note: "Caps off" });
  await remove(theirs);
  await mine.edit("cans", { name: "Tins" });
  mine.network = async (request) => {
    const response = await fetch(request);
    if (request.method === "PUT" && !theirs.shown("cans")) await theirs.save("cans", "Metal");
    return response;
  };
  await mine.sync();
  expect(told(mine)).toEqual([["lost", "Name: Tins", "Note: Caps off"]]);
});

test("a new type whose reply was lost is not called replaced when another member adds to it", async () => {
  const { mine, theirs } = await family();
  mine.network = NETWORK.losesReplies;
  await mine.save("glass", "Glass");
  await theirs.sync();
  await theirs.edit("glass", { skippedDates: ["2027-01-18"] });
  await mine.reconnect();
  expect([mine.shown("glass").skippedDates, mine.outbox()]).toEqual([["2027-01-18"], []]);
});

test("a break that is added beside the yearly New Year break leaves a change to that alone", async () => {
  const { owner, mine, theirs } = await family();
  const edit = (phone, change) =>
    phone.edit(owner.householdId, withEdit(phone.shown("", "breaks"), change), { kind: "breaks" });
  await edit(mine, { next: { from: "12-31", to: "01-03" } });
  await theirs.sync();
  const longer = { from: "12-29", to: "01-03" };
  const once = { from: "2028-01-03", to: "2028-01-05" };
  await edit(theirs, { old: theirs.shown("", "breaks").breaks[0], next: longer });
  await edit(mine, { next: once });
  expect([mine.shown("", "breaks").breaks, mine.outbox()]).toMatchObject([[longer, once], []]);
});

test("an edit that loses while storage is full is told of, and holds up no other", async () => {
  const { mine, theirs, onServer } = await family();
  mine.network = NETWORK.down;
  await mine.save("cans", "Tins");
  await mine.save("glass", "Glass");
  await theirs.save("cans", "Metal");
  const { multiSet } = mine.storage;
  mine.storage.multiSet = () => Promise.reject(new Error("Disk full"));
  await mine.reconnect();
  expect([mine.names(), await onServer(), mine.outbox()]).toEqual([
    ["Metal", "Glass"],
    ["Metal", "Glass"],
    ["Tins lost"],
  ]);
  mine.storage.multiSet = multiSet;
  await mine.restart();
  await mine.sync();
  expect([mine.names(), mine.outbox()]).toEqual([["Metal", "Glass"], ["Tins lost"]]);
});
