import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useMinute } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { dateAndTime } from "@/lib/messages/wording";
import { TASK_ENDS_WITH_APP } from "@/lib/reminders/background-task";
import { announcedHere } from "@/lib/reminders/day-cache";
import { planReminders } from "@/lib/reminders/plan";
import { pushGateway } from "@/lib/reminders/push-gateway";
import type { DeviceState } from "@/lib/store/device";
import { timeZoneOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

function nextReminderAt(state: DeviceState, now: number): number | undefined {
  const announced = [announcedHere(state, now)];
  // Once the server has sent a reminder to one browser, it sends it to no other that day.
  if (pushGateway.sentByServer && state.account) announced.push(state.account.reminder.announced);
  return planReminders(state, now, announced, 1).reminders[0]?.at;
}

/**
 * Shows the next reminder and the last sync, since a phone reminds from the schedule it last saw.
 */
export function ReminderStatus({ isOn }: { isOn: boolean }): ReactNode {
  const t = useMessages();
  const now = useMinute();
  const timeZone = useDevice(timeZoneOf);
  const at = (instant: number): string => dateAndTime(instant, timeZone, t);
  const next = useDevice((state) => (isOn ? nextReminderAt(state, now) : undefined));
  const lastSync = useDevice(({ snapshot }) => snapshot && at(snapshot.syncedAt));
  const lines = [
    isOn && lastSync && (next ? t.settings.nextReminder(at(next)) : t.settings.noNextReminder),
    lastSync && t.settings.lastSync(lastSync),
    isOn && pushGateway.sentByServer && t.settings.onlyWhileOpen,
    isOn && TASK_ENDS_WITH_APP && t.settings.openNowAndThen,
  ];
  return (
    <AppText size="small" tone="muted">
      {lines.filter(Boolean).join("\n")}
    </AppText>
  );
}
