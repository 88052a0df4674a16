// What Today asks when a leaflet ends.
import { type IsoDate, firstUnknownDay, plusDays } from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { saveChanges } from "@/components/save-changes";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { showDialog } from "@/components/ui/overlays/dialog";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { monthAndDay, unknownLines } from "@/lib/messages/wording";
import { type GarbageType, fieldsOfType } from "@/lib/store/garbage-type";

import { LEAFLET_LEAD_DAYS } from "./prompts";
import { Question } from "./question";

function TypeAnswers({ type, today }: { type: GarbageType; today: IsoDate }): ReactNode {
  const t = useMessages();
  const say = t.today.leaflet;
  const since = firstUnknownDay(type) ?? today;
  const [markEnded] = useAction(async () => {
    const body = say.endedBody(monthAndDay(since, today, t));
    const question = { title: say.endedTitle(type.name), body, action: say.ended };
    if (!(await showDialog({ ...question, cancel: t.common.cancel }))) return;
    const base = fieldsOfType(type);
    await saveChanges(
      [{ kind: "type", id: type.id, base, fields: { ...base, knownUntil: undefined } }],
      t,
    );
  });
  return (
    <View role="group" aria-label={type.name} style={styles.type}>
      <AppText size="label">{type.name}</AppText>
      <View style={styles.links}>
        <ActionButton
          kind="quiet"
          label={say.pick}
          onPress={() => router.navigate(`/schedule/${type.id}?from=today&year=${since}`)}
          style={styles.link}
        />
        <ActionButton kind="quiet" label={say.ended} onPress={markEnded} style={styles.link} />
      </View>
    </View>
  );
}

/** Asks for the new leaflet. It cannot be dismissed until each type has new dates or has ended. */
export function NewLeafletCard({
  types,
  today,
}: {
  types: GarbageType[];
  today: IsoDate;
}): ReactNode {
  const t = useMessages();
  const say = t.today.leaflet;
  const [isOpen, setOpen] = useState(false);
  return (
    <Question
      title={say.title}
      lines={unknownLines(types, today, plusDays(today, LEAFLET_LEAD_DAYS), t)}
    >
      <View style={styles.buttons}>
        <ActionButton
          kind="secondary"
          label={say.enter}
          onPress={() => router.navigate("/import")}
          style={styles.grows}
        />
        {!isOpen && (
          <ActionButton
            kind="quiet"
            label={say.byType}
            onPress={() => setOpen(true)}
            style={styles.link}
          />
        )}
      </View>
      {isOpen && types.map((type) => <TypeAnswers key={type.id} type={type} today={today} />)}
    </Question>
  );
}

type CompareProps = { end: IsoDate; today: IsoDate; onSeen: () => void };

export function CompareCard({ end, today, onSeen }: CompareProps): ReactNode {
  const t = useMessages();
  const say = t.today.leaflet;
  return (
    <View role="region" aria-label={say.title}>
      <AppText size="small" tone="muted">
        {say.compare(monthAndDay(end, today, t))}
      </AppText>
      <View style={styles.links}>
        <ActionButton
          kind="quiet"
          label={say.enter}
          onPress={() => router.navigate("/import")}
          style={styles.link}
        />
        <ActionButton kind="quiet" label={say.dismiss} onPress={onSeen} style={styles.link} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, paddingBottom: SPACE.md },
  grows: { flexGrow: 1 },
  type: { paddingTop: SPACE.xs },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.md,
    marginHorizontal: -SPACE.sm,
  },
  link: { flexShrink: 1, paddingHorizontal: SPACE.sm },
});
