// Says that the system blocks reminders, and how to allow them.
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { systemSettings } from "@/lib/reminders/system-settings";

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
