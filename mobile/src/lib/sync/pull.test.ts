import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { renameHousehold } from "../account/household";
import { signOut } from "../account/sign-out";
import { breaksOf, reminderOf } from "../store/selectors";
import { pull, pullHolidays } from "./pull";

async function statusesOfSync(phone) {
  const statuses = [];
  phone.network = async (request) => {
    const response = await fetch(request);
    statuses.push(response.status);
    return response;
  };
  await phone.sync();
  return statuses;
}

test("a refresh is one empty reply until anything changes, and still counts as a sync", async () => {
  const { backend, owner, member, mine, theirs, remove } = await family();
  const changes = [
    [() => theirs.save("cans", "Tins"), () => mine.names(), ["Tins"]],
    [() => remove(theirs), () => mine.names(), []],
    [
      () => owner.put({ name: "Old", updatedAt: "2020-01-01T00:00:00Z" }),
      () => mine.names(),
      ["Old"],
    ],
    [
      () => theirs.edit(owner.householdId, { collectsAtNewYear: true }, { kind: "breaks" }),
      () => breaksOf(mine.device.state).collectsAtNewYear,
      true,
    ],
    [
      () =>
        member.call("PUT", "/me/reminder", {
          enabled: true,
          time: "06:00",
          remindWhenEmpty: false,
        }),
      () => reminderOf(mine.device.state).time,
      "06:00",
    ],
  ];
  for (const [change, read, expected] of changes) {
    backend.clock.now += 60_000;
    expect(await statusesOfSync(mine)).toEqual([304]);
    expect(mine.device.state.snapshot.syncedAt).toBe(backend.clock.now);
    await change();
    expect([await statusesOfSync(mine), read()]).toEqual([[200, 200], expected]);
  }
});

test("a change of the device's own that another then undoes does not pass for no change", async () => {
  const { owner, theirs } = await family();
  await renameHousehold(theirs.device, owner.householdId, "Flat");
  await owner.call("PATCH", `/households/${owner.householdId}`, { name: "Home" });
  await theirs.sync();
  expect(theirs.device.state.account.household.name).toBe("Home");
});

test("a slow refresh does not undo a save that overtook it", async () => {
  const { mine, makeNews } = await family();
  await makeNews();
  mine.network = async (request) => {
    const response = await fetch(request);
    if (request.url.endsWith("/types")) {
      mine.network = NETWORK.up;
      await mine.save("paper", "Paper");
    }
    return response;
  };
  await pull(mine.device);
  expect(mine.names()).toEqual(["Cans", "Paper"]);
});

test("a reply that arrives after sign-out is stored nowhere", async () => {
  const { mine, makeNews } = await family();
  await makeNews();
  mine.network = async (request) => {
    const response = await fetch(request);
    if (request.url.endsWith("/types")) await signOut(mine.device);
    return response;
  };
  await expect(pull(mine.device)).rejects.toThrow();
  expect([mine.names(), [...mine.items.keys()].filter((key) => key.includes("users"))]).toEqual([
    undefined,
    [],
  ]);
});

test("a cached year of holidays stays when the server fails, and no year is stored empty", async () => {
  const { mine } = await family();
  await pullHolidays(mine.device, 2027);
  await expect(pullHolidays(mine.device, 2051)).rejects.toThrow();
  mine.network = NETWORK.answers(200, "[]");
  for (const year of [2027, 2028]) await expect(pullHolidays(mine.device, year)).rejects.toThrow();
  await mine.restart();
  expect(
    Object.entries(mine.device.state.holidaysByYear).map(([year, days]) => [year, days.length]),
  ).toEqual([["2027", 17]]);
});

test.each([
  [403, '{"code":"forbidden"}'],
  [404, '{"code":"not_found"}'],
  [429, '{"code":"rate_limited"}'],
  [200, '{"hello":"world"}'],
])(
  "a refresh that gets %i %s marks the schedule as stale, until one succeeds",
  async (status, body) => {
    const { mine, makeNews } = await family();
    for (const path of ["/me", "/types"]) {
      await makeNews();
      mine.network = (request) =>
        request.url.endsWith(path) ? NETWORK.answers(status, body)() : fetch(request);
      await expect(mine.sync()).rejects.toThrow();
      expect([mine.device.state.stale, mine.names()]).toEqual([true, ["Cans"]]);
      await mine.reconnect();
      expect(mine.device.state.stale).toBe(false);
    }
  },
);
