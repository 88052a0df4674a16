import {
  type HouseholdBreaks,
  type IsoDate,
  comingNewYear,
  isNewYearAnswered,
} from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { saveBreaks } from "@/components/save-breaks";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { showToast } from "@/components/ui/overlays/toast";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { wholeWords } from "@/components/ui/whole-words";
import { useAction } from "@/components/use-action";
import { USUAL_YEAR_END, withEdit } from "@/lib/dates/break-list";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { breakText, namesOf, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { type Ending, asksYearEnd, endingsNear, endingsToAsk, returnAfterLater } from "./prompts";
import { usePrompts } from "./use-prompts";

function Question({
  title,
  lines,
  children,
}: {
  title: string;
  lines: string[];
  children: ReactNode;
}): ReactNode {
  return (
    <Panel role="region" aria-label={title} style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} size="strong">
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} size="small" tone="muted" {...wholeWords(line)} />
        ))}
      </View>
      {children}
    </Panel>
  );
}

function YearEndCard({ today, onLater }: { today: IsoDate; onLater: () => void }): ReactNode {
  const t = useMessages();
  const say = t.today.yearEnd;
  const [answer, isBusy] = useAction(
    async (edit: (current: HouseholdBreaks) => HouseholdBreaks) => {
      // The card is on every member's phone, and dates that one of them has typed in beat the usual ones.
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
          onPress={() => answer((current) => withEdit(current, { next: USUAL_YEAR_END }, today))}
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

function LeafletCard({
  endings,
  today,
  onSeen,
}: {
  endings: Ending[];
  today: IsoDate;
  onSeen: () => void;
}): ReactNode {
  const t = useMessages();
  const say = t.today.leaflet;
  const lines = [...new Set(endings.map(({ date }) => date))].sort().map((last) => {
    const types = endings.filter(({ date }) => date === last).map(({ type }) => type);
    return say.lastDate(shortDate(last, today, t), namesOf(types, t));
  });
  function enter(): void {
    onSeen();
    router.navigate("/import");
  }
  return (
    <Question title={say.title} lines={lines}>
      <View style={[styles.buttons, styles.last]}>
        <ActionButton kind="secondary" label={say.enter} onPress={enter} style={styles.grows} />
        <ActionButton kind="quiet" label={say.dismiss} onPress={onSeen} />
      </View>
    </Question>
  );
}

/** The cards that ask something. They stand below all that is due. */
export function PromptCards({ types, today }: { types: GarbageType[]; today: IsoDate }): ReactNode {
  const [setting, holidays, [prompts, remember]] = [
    useDevice(breaksOf),
    useHolidayBook(),
    usePrompts(),
  ];
  if (!prompts) return null;
  const endings = endingsNear(types, holidays, today);
  const toAsk = endingsToAsk(endings, prompts, today);
  return (
    <>
      {asksYearEnd(setting, prompts, today) && (
        <YearEndCard
          today={today}
          onLater={() => remember({ yearEndFrom: returnAfterLater(today) })}
        />
      )}
      {toAsk.length > 0 && (
        <LeafletCard
          endings={toAsk}
          today={today}
          onSeen={() => remember({ endingsSeen: endings.map(({ key }) => key) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.xs },
  text: { gap: 2, paddingBottom: SPACE.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  last: { paddingBottom: SPACE.md },
  half: { flexGrow: 1, minWidth: "45%" },
  grows: { flexGrow: 1 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -SPACE.sm,
  },
  link: { flexShrink: 1, paddingHorizontal: SPACE.sm },
});
