import * as Notifications from "expo-notifications";

import { currentMessages } from "../messages";
import type { DayCache } from "../storage/records";
import { device } from "../store/store";
import { keepDayCache, remindedOnOf } from "./day-cache";
import { planReminders } from "./plan";
import { CHANNEL_ID, pushGateway } from "./push-gateway";
import type { ReceivedReminder } from "./push-gateway.types";
import { wordReminder } from "./wording";

/** iOS rounds a date down to the second and throws if that has passed, so the nearest are left be. */
const MARGIN_MS = 5000;
const LAST_CALL_ID = "open-the-app";

type Request = { identifier: string; at: number; content: ReceivedReminder };

/** A request replaces a pending one that has its identifier. */
function schedule({ identifier, at, content }: Request): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: "default" },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  });
}

async function reconcileNow(): Promise<void> {
  const [permission, pending] = await Promise.all([
    pushGateway.permission(),
    Notifications.getAllScheduledNotificationsAsync(),
  ]);
  const { state } = device;
  const userId = state.session?.userId ?? state.dayCache?.userId;
  if (!userId) return Notifications.cancelAllScheduledNotificationsAsync();

  const now = Date.now() + MARGIN_MS;
  const remindedOn = remindedOnOf(state, now);
  const { reminders, runsOutAt } = planReminders(state, now);
  const t = currentMessages();
  const active = permission === "granted" && runsOutAt !== null;
  const requests: Request[] = active
    ? [
        ...reminders.map((day) => ({
          identifier: day.date,
          at: day.at,
          content: wordReminder(day, t),
        })),
        { identifier: LAST_CALL_ID, at: runsOutAt, content: t.reminder.lastCall },
      ]
    : [];

  // Android can hold an alarm past its time. Cancelling that one would lose the day's reminder.
  const wanted = new Set([...requests.map(({ identifier }) => identifier), active && remindedOn]);
  const days: DayCache["days"] = active
    ? reminders.map(({ date, garbageTypeIds, at }) => ({ date, garbageTypeIds, at }))
    : [];
  await keepDayCache(device, { userId, remindedOn, days });
  for (const { identifier } of pending) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const request of requests) await schedule(request);
}

let lastRun: Promise<void> = Promise.resolve();

/** Makes the phone's pending notifications match the device's state. Runs one at a time. */
export function reconcileReminders(): Promise<void> {
  lastRun = lastRun.then(reconcileNow, reconcileNow);
  return lastRun;
}
