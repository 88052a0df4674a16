import { type Holidays, type IsoDate, nextOccurrences, summarize } from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { confirmAndDelete } from "@/components/delete-type";
import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SwipeArea } from "@/components/ui/swipe-area";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { nearDay, shortDate } from "@/lib/messages/wording";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";

type Props = { type: GarbageType; today: IsoDate; holidays: Holidays };

export function ScheduleRow({ type, today, holidays }: Props): ReactNode {
  const [t, palette] = [useMessages(), usePalette()];
  const swipeable = useRef<SwipeableMethods>(null);
  const [remove] = useAction(() =>
    confirmAndDelete(type.id, fieldsOfType(type), t).finally(() => swipeable.current?.close()),
  );
  const [next] = nextOccurrences(type, today, 1, holidays);
  const near = next && nearDay(next, today, t);
  const summary = [
    summarize(type.rules, t.language),
    ...(type.skipHolidays ? [t.schedules.skipsHolidays] : []),
  ];

  // A screen reader reaches this button in a browser, and the row's "delete" action on a phone.
  const deleteButton = (): ReactNode => (
    <AppPressable
      aria-label={t.schedules.deleteNamed(type.name)}
      tabIndex={-1}
      onPress={remove}
      style={[styles.delete, { backgroundColor: palette.error }]}
    >
      <Icon name="remove" tone="canvas" />
    </AppPressable>
  );

  return (
    <SwipeArea>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={deleteButton}
        onSwipeableWillOpen={() => remove()}
        childrenContainerStyle={{ backgroundColor: palette.surface }}
      >
        <AppPressable
          accessibilityActions={[{ name: "delete", label: t.common.delete }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && remove()
          }
          onPress={() => router.navigate(`/schedule/${type.id}`)}
          style={styles.row}
        >
          <TypeMark mark={type.mark} size={20} />
          <View style={styles.text}>
            <AppText size="strong">{type.name}</AppText>
            <AppText size="small">{summary.join(" · ")}</AppText>
            {next !== undefined && (
              <AppText size={near ? "label" : "small"} tone={near ? "accent" : "muted"}>
                {t.schedules.next(shortDate(next, today, t), near)}
              </AppText>
            )}
          </View>
          <Icon name="next" size={20} tone="muted" />
        </AppPressable>
      </Swipeable>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  text: { flex: 1, gap: 2 },
  delete: { width: 88, alignItems: "center", justifyContent: "center" },
});
