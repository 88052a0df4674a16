import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import dump from "../../../test/fixtures/storage-0.1.0.json";
import { newPhone } from "../../../test/phone";
import { reminderOf } from "../store/selectors";

// The fixture is never regenerated: each later release must open it as it is.
test("what release 0.1.0 stored opens whole", async () => {
  const phone = await newPhone(await backendForTest(), { items: new Map(Object.entries(dump)) });
  const { state } = phone.device;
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
  ]);
  expect(reminderOf(state)).toEqual({ enabled: true, time: "06:30", remindWhenEmpty: true });
  expect(state.holidaysByYear[2027]).toHaveLength(17);
  expect(state).toMatchObject({
    clockOffset: 90_000,
    dayCache: { remindedOn: "2027-01-04" },
    removal: { householdName: "Old home" },
  });
});
