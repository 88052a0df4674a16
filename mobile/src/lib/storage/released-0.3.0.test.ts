// The fixtures are never regenerated: each later release must open them as they are.
import { join } from "node:path";

import { dayOf, firstUnknownDay, occurrencesBetween, undoOneOff } from "@garbage/recurrence";
import { expect, test } from "vitest";

import { openDatabase } from "../../../../backend/src/database/open";
import server from "../../../../backend/test/fixtures/0.3.0.json";
import { backendForTest, releasedFolder } from "../../../../backend/test/setup";
import dump from "../../../test/fixtures/storage-0.3.0.json";
import { newPhone } from "../../../test/phone";
import { reminderOf, typesOf } from "../store/selectors";
import { STORAGE_KEYS } from "./keys";

const HOME = "https://garbage.example.com";

const january = (type) =>
  occurrencesBetween(type, "2027-01-01", "2027-01-31", new Set()).map(dayOf);

function expectWhole({ device, notices }) {
  const types = typesOf(device.state);
  expect(types.map((type) => [type.name, january(type), firstUnknownDay(type)])).toEqual([
    ["燃やすごみ", [7, 11, 16, 18, 21], undefined],
    ["Paper", [12, 26], undefined],
    ["Batteries", [20], undefined],
    ["Glass", [8], "2027-02-01"],
  ]);
  const [burnable, paper] = types;
  expect(burnable.putOutBy).toBe("08:30");
  expect(january(undoOneOff(paper, "2027-01-12").fields)).toEqual([5, 20]);
  expect(reminderOf(device.state).eveningTime).toBe("19:30");
  expect(notices().map(({ status }) => status)).toEqual(["lost", "replaced"]);
}

test("what release 0.3.0 stored opens whole, and its unsent edits reach the server", async () => {
  const db = await openDatabase(join(releasedFolder("0.3.0"), "schedule.db"));
  const backend = await backendForTest({ db });
  backend.clock.now = Date.parse(server.now);
  const phone = await newPhone(
    { ...backend, url: HOME },
    { items: new Map(Object.entries(dump.items)), secrets: new Map(Object.entries(dump.secrets)) },
  );
  expectWhole(phone);
  const { storage, userId } = phone.device;
  expect(await storage.read(STORAGE_KEYS.feedAlarms(userId))).toEqual({ morning: "06:45" });
  expect(await storage.read(STORAGE_KEYS.prompts(userId, server.account.household.id))).toEqual({
    endingsSeen: ["2027-03-31"],
    reminderAnswered: true,
  });

  phone.network = (request) => fetch(new Request(request.url.replace(HOME, backend.url), request));
  await phone.sync();
  expect(phone.outbox()).toHaveLength(2);
  expectWhole(phone);
});
