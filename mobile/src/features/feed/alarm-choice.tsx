import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TimeField } from "@/components/ui/fields/time-field";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { ZoneNote } from "@/components/zone-note";
import { useMessages } from "@/lib/messages";

import type { Alarms } from "./alarms";

type Props = { alarms: Alarms; suggested: Required<Alarms>; onChange: (alarms: Alarms) => void };

export function AlarmChoice({ alarms, suggested, onChange }: Props): ReactNode {
  const t = useMessages().feed;

  function rowsOf(alarm: keyof Alarms): ReactNode[] {
    const time = alarms[alarm];
    const setTime = (next: string | undefined): void => onChange({ ...alarms, [alarm]: next });
    return [
      <SwitchRow
        key="switch"
        label={t.alarm[alarm]}
        value={time !== undefined}
        onChange={(isOn) => setTime(isOn ? suggested[alarm] : undefined)}
      />,
      time !== undefined && (
        <Row key="time" label={t.alarmTime[alarm]}>
          <TimeField
            label={t.alarmTime[alarm]}
            half={alarm === "morning" ? "am" : "pm"}
            value={time}
            onChange={setTime}
          />
        </Row>
      ),
    ];
  }

  const hasAlarm = alarms.morning !== undefined || alarms.evening !== undefined;
  return (
    <Section title={t.alarms}>
      <RowPanel>
        {rowsOf("morning")}
        {rowsOf("evening")}
      </RowPanel>
      <AppText size="small" tone="muted">
        {t.alarmsHelp}
      </AppText>
      {hasAlarm && <ZoneNote />}
    </Section>
  );
}
