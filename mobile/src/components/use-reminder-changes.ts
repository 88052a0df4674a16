import type { ReminderSetting } from "@garbage/protocol";

import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import { failureText } from "@/lib/messages/wording";
import { register } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import { SHARED_KEYS } from "@/lib/storage/keys";
import { reminderOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { submit } from "@/lib/sync/edits";

import { showDialog } from "./ui/overlays/dialog";
import { showFailure, useAction } from "./use-action";

type Change = (changes: Partial<ReminderSetting>) => void;

/**
 * Offers exact alarms once on each phone, since expo-notifications cannot tell if they are allowed.
 */
async function offerExactAlarms({ settings }: Messages): Promise<void> {
  const { openExactAlarms } = systemSettings;
  if (!openExactAlarms || (await device.sharedStorage.read(SHARED_KEYS.exactAlarmsOffered))) return;
  await device.sharedStorage.cache(SHARED_KEYS.exactAlarmsOffered, true);
  const accepted = await showDialog({
    title: settings.exactAlarmsTitle,
    body: settings.exactAlarmsBody,
    action: settings.openSettings,
    cancel: settings.notNow,
  });
  if (accepted) await openExactAlarms();
}

/** `switchOn` gets this device's permission first, and changes nothing without it. */
export function useReminderChanges(
  onSwitchedOn?: () => void,
): Record<"change" | "switchOn", Change> {
  const t = useMessages();
  const report = (error: unknown): void => showFailure(failureText(error, t));

  // Not through `useAction`: a second change must not wait for the first one's reply.
  function change(changes: Partial<ReminderSetting>): void {
    const base = reminderOf(device.state);
    submit(device, [
      { kind: "reminder", id: device.userId, base, fields: { ...base, ...changes } },
    ]).catch(report);
  }

  const [switchOn] = useAction(async (changes: Partial<ReminderSetting>) => {
    if (!(await register())) return;
    change(changes);
    onSwitchedOn?.();
    offerExactAlarms(t).catch(report);
  });

  return { change, switchOn };
}
