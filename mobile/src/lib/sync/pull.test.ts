import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { renameHousehold } from "../account/household";
import { breaksOf, reminderOf } from "../store/selectors";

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
