import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useMinute } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { dateAndTime } from "@/lib/messages/wording";
import { planReminders } from "@/lib/reminders/plan";
import { timeZoneOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

/** A phone announces the schedule it last saw, so the last sync stands beside the next reminder. */
export function ReminderStatus({ isOn }: { isOn: boolean }): ReactNode {
  const [t, now] = [useMessages(), useMinute()];
  const state = useDevice((whole) => whole);
  const at = (instant: number): string => dateAndTime(instant, timeZoneOf(state), t);
  const [next] = planReminders(state, now).reminders;
  const lines = [
    isOn && (next ? t.settings.nextReminder(at(next.at)) : t.settings.noNextReminder),
    state.snapshot && t.settings.lastSync(at(state.snapshot.syncedAt)),
  ];
  return (
    <AppText size="small" tone="muted">
      {lines.filter(Boolean).join("\n")}
    </AppText>
  );
}
