import type { ReminderSetting } from "@garbage/protocol";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { NOON } from "@/components/ui/fields/picker-props";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TimeField } from "@/components/ui/fields/time-field";
import { Notice } from "@/components/ui/notice";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { showFailure, useAction } from "@/components/use-action";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { register, useRegistration } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import { reminderOf } from "@/lib/store/selectors";
import { device, useReminderSetting } from "@/lib/store/store";
import { submit } from "@/lib/sync/edits";

import { BlockedNotice, offerExactAlarms } from "./reminder-permission";
import { ReminderStatus } from "./reminder-status";

type SwitchField = "enabled" | "eveningEnabled";

/** Follows whichever note says that the app cannot remind, or only while it is open. */
function CalendarAlarmRow(): ReactNode {
  const t = useMessages().settings;
  return (
    <RowPanel>
      <Row
        leadsOn
        label={t.useCalendar}
        detail={t.useCalendarHelp}
        onPress={() => router.navigate({ pathname: "/feed", params: { alarm: "on" } })}
      />
    </RowPanel>
  );
}

export function ReminderSection(): ReactNode {
  const t = useMessages();
  const setting = useReminderSetting();
  const { status } = useRegistration();
  // The setting is the account's. This device also needs its own permission.
  const isOn = (field: SwitchField): boolean => setting[field] && status === "registered";
  const { openExactAlarms } = systemSettings;

  // Not through `useAction`: a second change must not wait for the first one's reply.
  function change(changes: Partial<ReminderSetting>): void {
    const base = reminderOf(device.state);
    submit(device, [
      { kind: "reminder", id: device.userId, base, fields: { ...base, ...changes } },
    ]).catch((error: unknown) => showFailure(failureText(error, t)));
  }

  const [open] = useAction((screen: () => Promise<unknown>) => screen());

  const [switchOn] = useAction(async (field: SwitchField) => {
    if (!(await register())) return;
    change({ [field]: true });
    open(() => offerExactAlarms(t));
  });

  const switchProps = (field: SwitchField): Omit<ComponentProps<typeof SwitchRow>, "label"> => ({
    value: isOn(field),
    disabled: status === "blocked",
    onChange: (on) => (on ? switchOn(field) : change({ [field]: false })),
  });

  return (
    <Section title={t.settings.reminder}>
      {status === "blocked" && <BlockedNotice />}
      {status === "blocked" && <CalendarAlarmRow />}
      <RowPanel>
        <SwitchRow label={t.settings.dailyReminder} {...switchProps("enabled")} />
        <Row label={t.settings.time}>
          <TimeField
            label={t.settings.time}
            value={setting.time}
            onChange={(time) => change({ time })}
          />
        </Row>
        <SwitchRow label={t.settings.eveningReminder} {...switchProps("eveningEnabled")} />
        {isOn("eveningEnabled") && (
          <Row label={t.settings.eveningTime}>
            <TimeField
              label={t.settings.eveningTime}
              // An earlier release allowed any hour, and what is stored must show.
              half={setting.eveningTime >= NOON ? "pm" : undefined}
              value={setting.eveningTime}
              onChange={(eveningTime) => change({ eveningTime })}
            />
          </Row>
        )}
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
      {setting.time >= NOON && status !== "blocked" && !isOn("eveningEnabled") && (
        <Notice text={t.settings.lateDailyTime(setting.time)} />
      )}
      <ReminderStatus isOn={isOn("enabled") || isOn("eveningEnabled")} />
      <ZoneNote />
      {status !== "blocked" && pushGateway.sentByServer && <CalendarAlarmRow />}
    </Section>
  );
}
