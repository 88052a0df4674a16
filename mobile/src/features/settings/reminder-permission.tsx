// What the system has to allow before a reminder can come, and the ways there.
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { systemSettings } from "@/lib/reminders/system-settings";
import { SHARED_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";

export function BlockedNotice(): ReactNode {
  const { settings, common } = useMessages();
  const [open] = useAction(
    () =>
      systemSettings.openNotifications?.() ??
      showDialog({ title: settings.reminder, body: settings.browserSettings, action: common.ok }),
  );
  if (pushGateway.obstacle) return <Notice text={settings.obstacles[pushGateway.obstacle]} />;
  return (
    <Notice
      text={settings.blocked}
      actions={[{ label: settings.openSettings, onPress: () => open() }]}
    />
  );
}

/** Asks once on each phone, since expo-notifications does not tell whether they are allowed. */
export async function offerExactAlarms({ settings }: Messages): Promise<void> {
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
