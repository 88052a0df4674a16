import type { ReminderSetting } from "@garbage/protocol";
import type { ReactNode } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TimeField } from "@/components/ui/fields/time-field";
import { Notice } from "@/components/ui/notice";
import { showDialog } from "@/components/ui/overlays/dialog";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { showFailure, useAction } from "@/components/use-action";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";
import { register, useRegistration } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import { reminderOf } from "@/lib/store/selectors";
import { device, useReminderSetting } from "@/lib/store/store";
import { submit } from "@/lib/sync/edits";

import { ReminderStatus } from "./reminder-status";

export function ReminderSection(): ReactNode {
  const t = useMessages();
  const setting = useReminderSetting();
  const { status } = useRegistration();
  // The setting is the account's. This device also needs its own permission.
  const isOn = setting.enabled && status === "registered";
  const { openNotifications, openExactAlarms } = systemSettings;

  // Not through `useAction`: a second change must not wait for the first one's reply.
  function change(changes: Partial<ReminderSetting>): void {
    const base = reminderOf(device.state);
    submit(device, [
      { kind: "reminder", id: device.userId, base, fields: { ...base, ...changes } },
    ]).catch((error: unknown) => showFailure(failureText(error, t)));
  }

  const [switchOn] = useAction(async () => {
    if (await register()) change({ enabled: true });
  });

  const [open] = useAction((screen: (() => Promise<unknown>) | null) =>
    screen
      ? screen()
      : showDialog({
          title: t.settings.reminder,
          body: t.settings.browserSettings,
          action: t.common.ok,
        }),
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
