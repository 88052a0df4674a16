import { NOON, clockText } from "@garbage/protocol";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TimeField } from "@/components/ui/fields/time-field";
import { Notice } from "@/components/ui/notice";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useAction } from "@/components/use-action";
import { useReminderChanges } from "@/components/use-reminder-changes";
import { ZoneNote } from "@/components/zone-note";
import { useToday } from "@/lib/dates/clock";
import { isOverAt, timeMissedAt } from "@/lib/dates/put-out-by";
import { useMessages } from "@/lib/messages";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { useRegistration } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import { useReminderSetting, useTypes } from "@/lib/store/store";

import { BlockedNotice } from "./reminder-permission";
import { ReminderStatus } from "./reminder-status";

type SwitchField = "enabled" | "eveningEnabled";

/** Offers calendar alarms instead, where the app cannot remind, or only while it is open. */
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

/** Says when the daily reminder would come after the garbage has to be out. */
function LateTimeNotice({ hasEvening }: { hasEvening: boolean }): ReactNode {
  const t = useMessages();
  const { enabled, time } = useReminderSetting();
  const types = useTypes() ?? [];
  const missed = timeMissedAt(types, useToday(), time);
  if (missed && enabled) {
    return <Notice text={t.reminder.tooLate(clockText(time), clockText(missed))} />;
  }
  // Some towns collect at night, so an afternoon reminder can still be in time.
  const isStillInTime = types.length > 0 && !types.some((type) => isOverAt(type, time));
  if (time < NOON || isStillInTime || hasEvening) return null;
  return <Notice text={t.settings.lateDailyTime(time)} />;
}

export function ReminderSection(): ReactNode {
  const t = useMessages();
  const setting = useReminderSetting();
  const { status } = useRegistration();
  // The setting belongs to the account, but each device also needs its own permission.
  const isOn = (field: SwitchField): boolean => setting[field] && status === "registered";
  const { openExactAlarms } = systemSettings;
  const { change, switchOn } = useReminderChanges();
  const [open] = useAction((screen: () => Promise<unknown>) => screen());

  const switchProps = (field: SwitchField): Omit<ComponentProps<typeof SwitchRow>, "label"> => ({
    value: isOn(field),
    disabled: status === "blocked",
    onChange: (on) => (on ? switchOn({ [field]: true }) : change({ [field]: false })),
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
              half="pm"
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
      {status !== "blocked" && <LateTimeNotice hasEvening={isOn("eveningEnabled")} />}
      <ReminderStatus isOn={isOn("enabled") || isOn("eveningEnabled")} />
      <ZoneNote />
      {status !== "blocked" && pushGateway.sentByServer && <CalendarAlarmRow />}
    </Section>
  );
}
