import { type ReminderKind, type ReminderSetting, clockText, kindsOn } from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { showToast } from "@/components/ui/overlays/toast";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { useReminderChanges } from "@/components/use-reminder-changes";
import { timeMissedAt } from "@/lib/dates/put-out-by";
import { useMessages } from "@/lib/messages";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { useRegistration } from "@/lib/reminders/registration";
import { systemSettings } from "@/lib/reminders/system-settings";
import type { GarbageType } from "@/lib/store/garbage-type";
import { useReminderSetting } from "@/lib/store/store";

import { Question } from "./question";

type Props = { types: GarbageType[]; today: IsoDate; onAnswered: () => void };
type Offer = { lines: string[]; label: string; onPress: () => void };

/**
 * The kind that is on for the user's other devices. Otherwise the daily one, unless it is too late.
 */
function kindToOffer(setting: ReminderSetting, types: GarbageType[], today: IsoDate): ReminderKind {
  return kindsOn(setting)[0] ?? (timeMissedAt(types, today, setting.time) ? "evening" : "daily");
}

/** What to offer on this device: the app's reminder, the system's settings, or a calendar alarm. */
function useOffer({ types, today, onAnswered }: Props): Offer {
  const t = useMessages();
  const say = t.reminder.offer;
  const setting = useReminderSetting();
  const isBlocked = useRegistration(({ status }) => status === "blocked");
  const { switchOn } = useReminderChanges(() => showToast(say.isOn));
  const [openSettings] = useAction(async () => systemSettings.openNotifications?.());

  if (isBlocked && systemSettings.openNotifications) {
    return { lines: [say.blocked], label: say.allow, onPress: () => openSettings() };
  }
  if (isBlocked) {
    return {
      lines: [say.notInBrowser],
      label: say.useCalendar,
      onPress() {
        onAnswered();
        router.navigate({ pathname: "/feed", params: { alarm: "on" } });
      },
    };
  }
  const kind = kindToOffer(setting, types, today);
  const promise = say[kind](clockText(kind === "daily" ? setting.time : setting.eveningTime));
  return {
    lines: pushGateway.sentByServer ? [promise, t.settings.onlyWhileOpen] : [promise],
    label: say.accept,
    onPress: () => switchOn(kind === "daily" ? { enabled: true } : { eveningEnabled: true }),
  };
}

export function ReminderOffer(props: Props): ReactNode {
  const t = useMessages();
  const { lines, label, onPress } = useOffer(props);
  return (
    <Question title={t.reminder.offer.title} lines={lines}>
      <View style={styles.buttons}>
        <ActionButton kind="secondary" label={label} onPress={onPress} style={styles.grows} />
        <ActionButton
          kind="quiet"
          label={t.reminder.offer.decline}
          onPress={props.onAnswered}
          style={styles.link}
        />
      </View>
    </Question>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, paddingBottom: SPACE.md },
  grows: { flexGrow: 1, flexShrink: 1 },
  link: { flexShrink: 1, paddingHorizontal: SPACE.sm },
});
