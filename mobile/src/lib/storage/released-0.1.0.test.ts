import { expect, test } from "vitest";

import { weekly } from "../../../../backend/test/client";
import { backendForTest } from "../../../../backend/test/setup";
import dump from "../../../test/fixtures/storage-0.1.0.json";
import { newPhone } from "../../../test/phone";
import { reminderOf } from "../store/selectors";

// The fixture is never regenerated: each later release must open it as it is.
test("what release 0.1.0 stored opens whole", async () => {
  const phone = await newPhone(await backendForTest(), {
    skew: 60_000,
    items: new Map(Object.entries(dump)),
  });
  const { state } = phone.device;
  // A second start finds the unsent edits in their new form.
  await phone.restart();
  expect(phone.device.state.outbox).toEqual(state.outbox);
  expect(state.session.token).toHaveLength(43);
  expect(state.account.household).toMatchObject({ name: "わが家", timezone: "Asia/Tokyo" });
  expect(state.snapshot.types.flatMap(({ rules }) => rules.map(({ kind }) => kind))).toEqual([
    "weekly",
    "nthWeekday",
    "monthlyDate",
    "biweekly",
  ]);
  expect(phone.names()).toEqual(["燃やすごみ", "Paper", "Glass"]);
  expect(phone.outbox()).toEqual([
    "Old paper lost",
    "Extra refused",
    "Glass queued",
    "Cans queued",
    "reminder queued",
  ]);
  expect(reminderOf(state)).toEqual({
    enabled: true,
    time: "06:30",
    remindWhenEmpty: true,
    eveningEnabled: false,
    eveningTime: "20:00",
  });
  expect(state.holidaysByYear[2027]).toHaveLength(17);
  expect(state).toMatchObject({
    clockOffset: 90_000,
    dayCache: { remindedOn: "2027-01-04", days: [{ kind: "daily", date: "2027-01-07" }] },
    removal: { householdName: "Old home" },
  });
});

test("edits that 0.1.0 left unsent reach the server, and replace only what they changed", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const phone = await newPhone(backend);
  await owner.put({ name: "Cans" }, "cans");
  await phone.signIn(owner);
  await owner.put(
    {
      rules: weekly(2, 5),
      updatedAt: new Date(backend.clock.now + 1).toISOString(),
      changed: ["rules"],
    },
    "cans",
  );

  const { householdId } = owner;
  const folder = `v1/users/${owner.id}`;
  for (const [second, changes] of [{ name: "Tins" }, { name: "Tins", note: "Rinse" }].entries()) {
    const updatedAt = new Date((backend.clock.now += 1000 + second)).toISOString();
    const fields = { ...phone.shown("cans"), ...changes };
    const edit = { typeId: "cans", name: "Tins", fields, householdId, updatedAt, status: "queued" };
    phone.items.set(
      `${folder}/households/${householdId}/outbox/${updatedAt}/cans`,
      JSON.stringify(edit),
    );
  }
  phone.items.set(
    `${folder}/reminder-edit`,
    '{"enabled":true,"time":"06:30","remindWhenEmpty":false}',
  );
  await phone.restart();
  await phone.sync();
  expect(await owner.types()).toMatchObject([{ name: "Tins", note: "Rinse", rules: weekly(2, 5) }]);
  expect((await owner.call("GET", "/me")).body.reminder).toMatchObject({
    enabled: true,
    time: "06:30",
  });
  expect([...phone.items.keys()].filter((key) => /outbox|reminder-edit/.test(key))).toEqual([]);
});
