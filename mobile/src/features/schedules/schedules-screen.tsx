import { LIMITS } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ask } from "@/components/dialog";
import { FirstTypePrompt } from "@/components/first-type-prompt";
import { Glyph } from "@/components/glyph";
import { NotLoaded } from "@/components/not-loaded";
import { Page } from "@/components/page";
import { RowPanel } from "@/components/panel";
import { SyncNotices } from "@/components/sync-notices";
import { Tappable } from "@/components/tappable";
import { usePalette } from "@/components/theme";
import { useToday } from "@/lib/clock";
import { useHolidayBook } from "@/lib/holidays";
import { useMessages } from "@/lib/messages";
import { useRefreshOnFocus } from "@/lib/refresh";
import { useTypes } from "@/lib/this-device";

import { ScheduleRow } from "./schedule-row";

function AddButton({ isFull }: { isFull: boolean }): ReactNode {
  const [t, { accent }] = [useMessages(), usePalette()];
  const explainLimit = (): void =>
    void ask({
      title: t.schedules.limitTitle,
      body: t.failure.byCode.type_limit,
      action: t.common.ok,
    });
  return (
    <Tappable
      aria-label={t.schedules.add}
      onPress={isFull ? explainLimit : () => router.navigate("/schedule/new")}
      style={[styles.add, { backgroundColor: accent }]}
    >
      <Glyph name="add" size={28} tone="onAccent" />
    </Tappable>
  );
}

export function SchedulesScreen(): ReactNode {
  const [t, types, today, holidays] = [useMessages(), useTypes(), useToday(), useHolidayBook()];
  useRefreshOnFocus();
  const hasTypes = types !== null && types.length > 0;
  return (
    <Page
      title={t.tabs.schedules}
      floating={hasTypes && <AddButton isFull={types.length >= LIMITS.typesPerHousehold} />}
    >
      <SyncNotices />
      {types === null && <NotLoaded />}
      {types?.length === 0 && <FirstTypePrompt />}
      {hasTypes && (
        <RowPanel>
          {types.map((type) => (
            <ScheduleRow key={type.id} type={type} today={today} holidays={holidays.dates} />
          ))}
        </RowPanel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  add: { width: 56, height: 56, alignItems: "center", justifyContent: "center", borderRadius: 16 },
});
