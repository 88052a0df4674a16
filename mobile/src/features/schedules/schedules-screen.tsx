import { LIMITS } from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BreaksRow } from "@/components/breaks-row";
import { FirstTypePrompt } from "@/components/first-type-prompt";
import { LeafletActions } from "@/components/leaflet-actions";
import { NotLoaded } from "@/components/not-loaded";
import { useSwipes } from "@/components/swipes";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppPressable } from "@/components/ui/app-pressable";
import { Icon } from "@/components/ui/icon";
import { showDialog } from "@/components/ui/overlays/dialog";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useToday } from "@/lib/dates/clock";
import { isPastPickup } from "@/lib/dates/pickups";
import { useMessages } from "@/lib/messages";
import { unreadableTypesOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { ScheduleRow } from "./schedule-row";
import { useNewRow } from "./use-new-row";

function AddButton({ isFull }: { isFull: boolean }): ReactNode {
  const t = useMessages();
  const { accent } = usePalette();
  const explainLimit = (): void =>
    void showDialog({
      title: t.schedules.limitTitle,
      body: t.failure.byCode.type_limit,
      action: t.common.ok,
    });
  return (
    <AppPressable
      aria-label={t.schedules.add}
      onPress={isFull ? explainLimit : () => router.navigate("/schedule/new")}
      style={[styles.add, { backgroundColor: accent }]}
    >
      <Icon name="add" size={28} tone="onAccent" />
    </AppPressable>
  );
}

export function SchedulesScreen(): ReactNode {
  useSwipes();
  const t = useMessages();
  const types = useTypes();
  const today = useToday();
  useRefreshOnFocus();
  const { newId, rowRef, scrollRef, contentRef } = useNewRow();
  const unreadable = useDevice(unreadableTypesOf);
  const count = (types?.length ?? 0) + unreadable.length;
  const hasTypes = types !== null && count > 0;
  const [showsPast, setShowsPast] = useState(false);
  const folded = showsPast
    ? []
    : (types ?? []).filter((type) => type.id !== newId && isPastPickup(type, today));
  return (
    <SyncedPage
      title={t.tabs.schedules}
      scrollRef={scrollRef}
      floating={hasTypes && <AddButton isFull={count >= LIMITS.typesPerHousehold} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SyncNotices />
        {types === null && <NotLoaded />}
        {types !== null && !hasTypes && <FirstTypePrompt />}
        {hasTypes && (
          <RowPanel>
            {types
              .filter((type) => !folded.includes(type))
              .map((type) => (
                <View
                  key={type.id}
                  ref={type.id === newId ? rowRef : undefined}
                  collapsable={false}
                >
                  <ScheduleRow type={type} today={today} isNew={type.id === newId} />
                </View>
              ))}
            {unreadable.map(({ id, name }) => (
              <Row key={id} label={name} detail={t.sync.updateApp} tone="muted" />
            ))}
            {folded.length > 0 && (
              <Row
                label={t.schedules.pastPickups(folded.length)}
                tone="muted"
                onPress={() => setShowsPast(true)}
              >
                <Icon name="expand" size={20} tone="muted" />
              </Row>
            )}
          </RowPanel>
        )}
      </View>
      {hasTypes && <BreaksRow />}
      {hasTypes && <LeafletActions />}
    </SyncedPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
  add: { width: 56, height: 56, alignItems: "center", justifyContent: "center", borderRadius: 16 },
});
