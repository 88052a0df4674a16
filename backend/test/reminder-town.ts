// A household with the daily reminder on, and a dispatcher that the test ticks.
import { pino } from "pino";

import { ReminderDispatcher } from "../src/services/reminder-dispatch";
import { weekly } from "./client";
import { backendForTest } from "./setup";

export const japan = (dayAndTime) => Date.parse(`2027-01-${dayAndTime.replace(" ", "T")}+09:00`);
const SETTING = { enabled: true, time: "07:00", remindWhenEmpty: false, deviceToken: "web:a" };

/**
 * Settings go through the API. The server ticks once at its start, and after that only `tickAt`
 * does.
 */
export async function town(household) {
  const backend = await backendForTest({ tickMs: 3_600_000 });
  const logs = [];
  const sent = [];
  const broken = new Set();
  const transport = {
    reaches: () => true,
    async send({ userId, token }, { kind, date, body, checkYearEnd }) {
      if (broken.has(userId)) throw new Error("broken");
      sent.push(
        `${token} ${kind === "evening" ? "eve of " : ""}${date} ${body}${checkYearEnd ? "?" : ""}`,
      );
    },
  };
  const owner = await backend.newOwner(household);
  await owner.put({ name: "Plastic", rules: weekly(1, 3, 4), skipHolidays: true });
  await owner.put({ name: "Cans", rules: weekly(3) });
  await owner.call("PUT", "/me/reminder", SETTING);

  /** A new dispatcher each time, as after a restart. Returns what this tick sent. */
  async function tickAt(instant, db = backend.db) {
    await new ReminderDispatcher(
      { db, now: () => instant },
      transport,
      pino({}, { write: (line) => logs.push(line) }),
    ).tick();
    return sent.splice(0);
  }
  const choose = (changes, person = owner) =>
    person.call("PUT", "/me/reminder", { ...SETTING, ...changes });
  return { backend, owner, broken, logs, tickAt, choose };
}
