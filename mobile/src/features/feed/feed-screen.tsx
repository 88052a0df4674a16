import { DEFAULT_REMINDER, NOON } from "@garbage/protocol";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { BackButton } from "@/components/ui/back-button";
import { Page } from "@/components/ui/page";
import { Panel, Section } from "@/components/ui/panel";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { saveFile } from "@/lib/platform/save-file";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { device, useDevice, useReminderSetting } from "@/lib/store/store";
import { useStored } from "@/lib/store/use-stored";

import { AlarmChoice } from "./alarm-choice";
import type { Alarms } from "./alarms";
import { fetchCalendar } from "./calendar-file";
import { FeedLink } from "./feed-link";

export function FeedScreen(): ReactNode {
  const t = useMessages().feed;
  const { time, eveningTime } = useReminderSetting();
  const suggested = {
    morning: time < NOON ? time : DEFAULT_REMINDER.time,
    evening: eveningTime,
  };
  const cameForAlarm = useLocalSearchParams<{ alarm?: string }>().alarm === "on";
  const userId = useDevice((state) => state.session?.userId ?? "");
  const [chosen, setAlarms] = useStored(device.storage, STORAGE_KEYS.feedAlarms(userId));
  const alarms: Alarms = chosen ?? (cameForAlarm ? { morning: suggested.morning } : {});
  const [save, isSaving] = useAction(async () =>
    saveFile("garbage.ics", "text/calendar", await fetchCalendar(device, alarms)),
  );
  return (
    <Page title={t.title} leading={<BackButton to="/settings" />}>
      <AppText tone="muted">{t.intro}</AppText>
      <AlarmChoice alarms={alarms} suggested={suggested} onChange={setAlarms} />
      <Section title={t.link}>
        <FeedLink alarms={alarms} onUse={() => setAlarms(alarms)} />
      </Section>
      <Section title={t.file}>
        <Panel>
          <AppText size="small" tone="muted">
            {t.fileHelp}
          </AppText>
          <ActionButton kind="secondary" label={t.save} busy={isSaving} onPress={save} />
        </Panel>
      </Section>
    </Page>
  );
}
