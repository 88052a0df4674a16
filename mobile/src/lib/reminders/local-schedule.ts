// Schedules a phone's reminders as local notifications, so that they go off with no network.
import { type ReminderKind, kindsOn } from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import * as Notifications from "expo-notifications";

import { currentMessages } from "../messages";
import type { DeviceState } from "../store/device";
import { reminderOf, unreadableTypesOf } from "../store/selectors";
import { device } from "../store/store";
import { announcedHere, keepDayCache } from "./day-cache";
import { planReminders } from "./plan";
import { CHANNEL_ID, pushGateway } from "./push-gateway";
import type { ReceivedReminder } from "./push-gateway.types";
import { wordReminder } from "./wording";

/**
 * Reminders this close are not rescheduled: iOS rounds a date down to the second, and throws if
 * that has passed.
 */
const MARGIN_MS = 5000;
const LAST_CALL_ID = "open-the-app";

type Request = { identifier: string; at: number; content: ReceivedReminder };

function identifierOf(kind: ReminderKind, date: IsoDate): string {
  return kind === "daily" ? date : `${kind}-${date}`;
}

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

const lastCallAt = (at: number): Request => ({
  identifier: LAST_CALL_ID,
  at,
  content: currentMessages().reminder.lastCall,
});

/**
 * After the server ends a session, swaps the reminders for one that asks to open the app. The user
 * may not know of the sign-out, and would take silence for a day with nothing due.
 */
async function askToReturn({ dayCache }: DeviceState, now: number): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const next = dayCache?.days.find(({ at }) => at > now);
  if (next) await schedule(lastCallAt(next.at));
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
  if (state.lastSession?.endedBy === "server") return askToReturn(state, now);
  const announced = announcedHere(state, now);
  const { reminders, runsOutAt } =
    permission === "granted"
      ? planReminders(state, now, [announced])
      : { reminders: [], runsOutAt: null };
  const t = currentMessages();
  const requests: Request[] = reminders.map((reminder) => ({
    identifier: identifierOf(reminder.kind, reminder.date),
    at: reminder.at,
    content: wordReminder(reminder, t, unreadableTypesOf(state)),
  }));
  const wanted = new Set<string>();
  if (runsOutAt !== null) {
    requests.push(lastCallAt(runsOutAt));
    // Android can hold an alarm past its time. Cancelling that one would lose the day's reminder.
    for (const kind of kindsOn(reminderOf(state))) {
      const date = announced[kind];
      if (date) wanted.add(identifierOf(kind, date));
    }
  }
  for (const { identifier } of requests) wanted.add(identifier);

  const days = reminders.map(({ kind, date, garbageTypeIds, at }) => ({
    kind,
    date,
    garbageTypeIds,
    at,
  }));
  await keepDayCache(device, userId, announced, days);
  for (const { identifier } of pending) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const request of requests) await schedule(request);
}

let lastRun: Promise<void> = Promise.resolve();
let isWaiting = false;

/**
 * Makes the phone's pending notifications match the device's state. Runs never overlap, and all
 * calls made during one run share the next.
 */
export function reconcileReminders(): Promise<void> {
  if (isWaiting) return lastRun;
  isWaiting = true;
  const run = (): Promise<void> => {
    isWaiting = false;
    return reconcileNow();
  };
  lastRun = lastRun.then(run, run);
  return lastRun;
}
