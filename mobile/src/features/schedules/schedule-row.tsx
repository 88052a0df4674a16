import { putOutByText } from "@garbage/protocol";
import { type IsoDate } from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { confirmAndDelete } from "@/components/delete-type";
import { Swipeable } from "@/components/swipes";
import { TypeMark } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SwipeArea } from "@/components/ui/swipe-area";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { scheduleText } from "@/lib/messages/wording";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";

import { NextDate } from "./next-date";

type Props = { type: GarbageType; today: IsoDate; isNew: boolean };

export function ScheduleRow({ type, today, isNew }: Props): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const [remove] = useAction(() =>
    confirmAndDelete(type.id, fieldsOfType(type), t).finally(() => swipeable.current?.close()),
  );
  useAnnouncement(isNew ? t.schedules.saved(type.name) : undefined);
  const time = type.putOutBy && putOutByText(type.putOutBy, t.language);
  const summary = [scheduleText(type, today, t), time].filter(Boolean).join(" · ");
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
        childrenContainerStyle={{ backgroundColor: isNew ? palette.accentWash : palette.surface }}
      >
        <AppPressable
          accessibilityActions={[{ name: "delete", label: t.common.delete }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && remove()
          }
          onPress={() => router.navigate(`/schedule/${type.id}`)}
          style={styles.row}
        >
          <TypeMark mark={type.mark} size={32} />
          <View style={styles.text}>
            <TypeName name={type.name} size="strong" />
            <AppText size="small">{summary}</AppText>
            <NextDate type={type} today={today} />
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
    padding: SPACE.md,
  },
  // No gap before the arrow, so that "Next: Tomorrow (Wed, May 26)" fits the smallest phone.
  text: { flex: 1, gap: 2, marginLeft: SPACE.md },
  delete: { width: 88, alignItems: "center", justifyContent: "center" },
});
