// Today's question whether collection stops at New Year.
import {
  type HouseholdBreaks,
  type IsoDate,
  comingNewYear,
  isNewYearAnswered,
} from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { saveBreaks } from "@/components/save-breaks";
import { ActionButton } from "@/components/ui/action-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { showToast } from "@/components/ui/overlays/toast";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { USUAL_YEAR_END, withEdit } from "@/lib/dates/break-list";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import { breaksOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { Question } from "./question";

type Props = { today: IsoDate; onLater: () => void };

export function YearEndCard({ today, onLater }: Props): ReactNode {
  const t = useMessages();
  const say = t.today.yearEnd;
  const [answer, isBusy] = useAction(
    async (edit: (current: HouseholdBreaks) => HouseholdBreaks) => {
      // Sync first: another member may have entered the real dates, which must not be overwritten.
      await refreshBriefly();
      const current = breaksOf(device.state);
      if (isNewYearAnswered(current, comingNewYear(today))) return showToast(say.answered);
      if ((await saveBreaks(current, edit(current), t)) && !device.state.offline)
        showToast(say.saved);
    },
  );
  return (
    <Question title={say.title} lines={[say.body(breakText(USUAL_YEAR_END, t)), say.help]}>
      <View style={styles.buttons}>
        <ActionButton
          label={t.common.save}
          busy={isBusy}
          onPress={() => answer((current) => withEdit(current, { next: USUAL_YEAR_END }))}
          style={styles.half}
        />
        <ActionButton
          kind="secondary"
          label={say.change}
          onPress={() => router.navigate("/breaks/edit")}
          style={styles.half}
        />
      </View>
      <View style={styles.links}>
        <ActionButton
          kind="quiet"
          label={say.goesOn}
          onPress={() => answer((current) => ({ ...current, collectsAtNewYear: true }))}
          style={styles.link}
        />
        <ActionButton kind="quiet" label={say.later} onPress={onLater} style={styles.link} />
      </View>
    </Question>
  );
}

/** Until December the question is one line, and a tap opens its answers. */
export function YearEndLine(props: Props): ReactNode {
  const t = useMessages();
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <YearEndCard {...props} />;
  return (
    <AppPressable aria-expanded={false} onPress={() => setOpen(true)} style={styles.line}>
      <AppText size="small" tone="muted" style={styles.question}>
        {t.today.yearEnd.title}
      </AppText>
      <Icon name="expand" size={20} tone="muted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    marginVertical: -SPACE.sm,
  },
  question: { flexShrink: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  half: { flexGrow: 1, minWidth: "45%" },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -SPACE.sm,
  },
  link: { flexShrink: 1, paddingHorizontal: SPACE.sm },
});
