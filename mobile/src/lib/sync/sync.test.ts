import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { signOut } from "../account/sign-out";
import { en } from "../messages/en";
import { failureText } from "../messages/wording";
import { reminderOf } from "../store/selectors";
import { submit } from "./edits";

const DAY = 86_400_000;

test("edits made offline show at once, outlive a restart, and replay in order", async () => {
  const { mine, onServer, remove } = await family();
  mine.network = NETWORK.down;
  expect(await mine.save("z", "Paper")).toBe("queued");
  await mine.save("a", "Glass");
  await mine.save("z", "Newspaper");
  await remove(mine);
  await mine.restart();
  expect(mine.names()).toEqual(["Newspaper", "Glass"]);
  await mine.reconnect();
  expect(await onServer()).toEqual(["Newspaper", "Glass"]);
  await mine.restart();
  expect([mine.names(), mine.outbox()]).toEqual([["Newspaper", "Glass"], []]);
});

test("an edit loses to a later delete, and its author is told", async () => {
  const { mine, theirs, onServer, remove } = await family();
  mine.network = NETWORK.down;
  await mine.save("cans", "Tins");
  await remove(theirs);
  await mine.reconnect();
  expect([await onServer(), mine.names(), mine.outbox()]).toEqual([[], [], ["Tins lost"]]);
});

test("a delete loses to a later edit, and its author is told", async () => {
  const { mine, theirs, onServer, remove } = await family();
  mine.network = NETWORK.down;
  await remove(mine);
  await theirs.save("cans", "Tins");
  await mine.reconnect();
  expect([await onServer(), mine.names(), mine.outbox()]).toEqual([
    ["Tins"],
    ["Tins"],
    ["Tins lost"],
  ]);
});

test("an edit whose reply was lost is neither doubled, nor called lost, nor put over a later one", async () => {
  const { mine, theirs, onServer } = await family();
  mine.network = NETWORK.losesReplies;
  await mine.save("paper", "Paper");
  await mine.reconnect();
  expect([await onServer(), mine.outbox()]).toEqual([["Cans", "Paper"], []]);

  mine.network = NETWORK.losesReplies;
  await mine.save("cans", "Mine");
  await theirs.save("cans", "Theirs");
  await mine.reconnect();
  expect(await onServer()).toEqual(["Theirs", "Paper"]);
});

test.each([
  ["fast", DAY],
  ["slow", -DAY],
])("with a clock a day %s, the edit made last wins", async (_, skew) => {
  const { mine, theirs, onServer } = await family({ skew });
  mine.network = NETWORK.down;
  await mine.restart();
  await mine.save("cans", "Mine, first");
  await theirs.save("cans", "Theirs, second");
  await mine.reconnect();
  expect(await onServer()).toEqual(["Theirs, second"]);

  mine.network = NETWORK.down;
  await theirs.save("cans", "Theirs, third");
  await mine.save("cans", "Mine, fourth");
  await mine.reconnect();
  expect(await onServer()).toEqual(["Mine, fourth"]);
});

test("a 31st type made offline becomes a draft, and blocks nothing after it", async () => {
  const { owner, mine, onServer } = await family();
  mine.network = NETWORK.down;
  await mine.save("extra", "Extra");
  await mine.save("cans", "Tins");
  for (let i = 0; i < 29; i++) await owner.put();
  await mine.reconnect();
  await mine.restart();
  expect(mine.device.state.outbox).toMatchObject([
    { status: "refused", refusalCode: "type_limit", fields: { name: "Extra" } },
  ]);
  expect((await onServer())[0]).toBe("Tins");
  expect(mine.names()).not.toContain("Extra");

  await expect(mine.save("extra", "Extra again")).rejects.toMatchObject({ code: "type_limit" });
  expect(mine.outbox()).toEqual(["Extra refused"]);
});

test("removal while offline clears the household from the phone, and says why", async () => {
  const { owner, member, mine } = await family();
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  await owner.call("DELETE", `/households/${owner.householdId}/members/${member.id}`);
  await mine.reconnect();
  await mine.restart();
  expect(mine.device.state).toMatchObject({
    account: { household: null },
    outbox: [],
    removal: { householdName: "Home", unsentEdits: 1 },
  });
  expect([...mine.items.values()].join()).not.toMatch(/Cans|Paper/);
});

test("a reminder set offline outlasts the user's removal from the household", async () => {
  const { owner, member, mine } = await family();
  mine.network = NETWORK.down;
  await mine.setReminder({ time: "06:30" });
  await owner.call("DELETE", `/households/${owner.householdId}/members/${member.id}`);
  await mine.reconnect();
  expect((await member.call("GET", "/me")).body.reminder.time).toBe("06:30");
});

test("after a 401, queued edits wait for the same user, unseen by any other", async () => {
  const { backend, member, mine, onServer } = await family();
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  await backend.call("DELETE", "/auth/session", mine.device.state.session.token);
  await expect(mine.reconnect()).rejects.toThrow();
  expect(mine.device.state).toMatchObject({
    session: null,
    snapshot: null,
    lastSession: { endedBy: "server" },
  });

  const stranger = await backend.newOwner();
  await mine.signIn(stranger);
  expect([mine.names(), mine.outbox(), await stranger.types()]).toEqual([[], [], []]);
  await signOut(mine.device);
  await mine.signIn(member);
  expect(await onServer()).toEqual(["Cans", "Paper"]);
});

test.each([
  ["408", NETWORK.answers(408, '{"code":"timeout"}')],
  ["429", NETWORK.answers(429, '{"code":"rate_limited"}')],
  ["503", NETWORK.answers(503, '{"code":"internal"}')],
  ["a Wi-Fi sign-in page", NETWORK.answers(200, "<html>")],
  ["a proxy's 401 page", NETWORK.answers(401, "<html>")],
  ["a gateway's 403", NETWORK.answers(403, '{"message":"Forbidden"}')],
  ["a gateway's 401", NETWORK.answers(401, '{"message":"Unauthorized"}')],
  ["somebody else's JSON", NETWORK.answers(200, "{}")],
])("an answer of %s keeps the edit and the stored data", async (_, network) => {
  const { mine, onServer } = await family();
  mine.network = network;
  expect(await mine.save("paper", "Paper")).toBe("queued");
  await expect(mine.sync()).rejects.toThrow();
  expect(mine.names()).toEqual(["Cans", "Paper"]);
  await mine.reconnect();
  expect(await onServer()).toEqual(["Cans", "Paper"]);
});

test("damaged records take no intact edit with them", async () => {
  const { mine, onServer } = await family();
  mine.network = NETWORK.down;
  await mine.save("broken", "Broken");
  await mine.save("paper", "Paper");
  for (const key of mine.items.keys())
    if (/(types|account|broken)$/.test(key)) mine.items.set(key, '{"types":[{');
  await mine.restart();
  expect([mine.names(), mine.outbox()]).toEqual([undefined, ["Paper queued"]]);
  await mine.reconnect();
  expect([await onServer(), mine.names()]).toEqual([
    ["Cans", "Paper"],
    ["Cans", "Paper"],
  ]);
});

test("edits that only partly fit in storage are not saved at all, and the cause is named", async () => {
  const { mine, onServer } = await family();
  const { multiSet } = mine.storage;
  mine.storage.multiSet = (pairs) =>
    multiSet(pairs.slice(0, 12)).then(() => Promise.reject(new Error("Disk full")));
  const fields = mine.shown("cans");
  const changes = Array.from({ length: 29 }, (_, at) => ({
    kind: "type",
    id: `new-${at}`,
    base: null,
    fields,
  }));
  const error = await submit(mine.device, changes).catch((thrown) => thrown);
  expect(failureText(error, en)).toContain("storage is full");
  expect(mine.names()).toEqual(["Cans"]);
  await mine.restart();
  await mine.sync();
  expect(await onServer()).toEqual(["Cans"]);
});

test("a reminder setting chosen offline applies at once and is sent later", async () => {
  const { member, mine } = await family();
  const setting = {
    enabled: true,
    time: "06:30",
    remindWhenEmpty: false,
    eveningEnabled: true,
    eveningTime: "20:00",
  };
  mine.network = NETWORK.down;
  await mine.setReminder({ enabled: true, time: "06:00" });
  await mine.setReminder({ time: "06:30", eveningEnabled: true });
  await mine.restart();
  expect(reminderOf(mine.device.state)).toEqual(setting);
  await mine.reconnect();
  expect((await member.call("GET", "/me")).body.reminder).toMatchObject(setting);
});
