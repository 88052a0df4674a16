import type { ReminderSetting } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { ask } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { RowPanel, Section } from "@/components/panel";
import { Row } from "@/components/row";
import { SwitchRow } from "@/components/switch-row";
import { TimeField } from "@/components/time-field";
import { showToast } from "@/components/toast";
import { useAction } from "@/components/use-action";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";
import { register, useRegistration } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import { saveReminder } from "@/lib/sync/edits";
import { reminderOf } from "@/lib/sync/views";
import { device, useReminderSetting } from "@/lib/this-device";

import { ReminderStatus } from "./reminder-status";

export function ReminderSection(): ReactNode {
  const t = useMessages();
  const setting = useReminderSetting();
  const { status } = useRegistration();
  // The setting is the account's. This device also needs its own permission.
  const isOn = setting.enabled && status === "registered";
  const { openNotifications, openExactAlarms } = systemSettings;

  function change(changes: Partial<ReminderSetting>, token?: string): void {
    saveReminder(device, { ...reminderOf(device.state), ...changes }, token).catch(
      (error: unknown) => showToast(failureText(error, t)),
    );
  }

  const [switchOn] = useAction(async () => {
    const token = await register();
    if (token) change({ enabled: true }, token);
  });

  const [open] = useAction((screen: (() => Promise<unknown>) | null) =>
    screen
      ? screen()
      : ask({ title: t.settings.reminder, body: t.settings.browserSettings, action: t.common.ok }),
  );

  return (
    <Section title={t.settings.reminder}>
      {status === "blocked" && (
        <Notice
          text={t.settings.blocked}
          actions={[{ label: t.settings.openSettings, onPress: () => open(openNotifications) }]}
        />
      )}
      <RowPanel>
        <SwitchRow
          label={t.settings.dailyReminder}
          value={isOn}
          disabled={status === "blocked"}
          onChange={(on) => (on ? switchOn() : change({ enabled: false }))}
        />
        <Row label={t.settings.time}>
          <TimeField
            label={t.settings.time}
            value={setting.time}
            onChange={(time) => change({ time })}
          />
        </Row>
        <SwitchRow
          label={t.settings.remindWhenEmpty}
          value={setting.remindWhenEmpty}
          onChange={(remindWhenEmpty) => change({ remindWhenEmpty })}
        />
        {openExactAlarms && (
          <Row
            leadsOn
            label={t.settings.exactAlarms}
            detail={t.settings.exactAlarmsHelp}
            onPress={() => open(openExactAlarms)}
          />
        )}
      </RowPanel>
      <ReminderStatus isOn={isOn} />
      <ZoneNote />
    </Section>
  );
}
