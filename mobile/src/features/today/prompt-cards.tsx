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
import { showToast } from "@/components/ui/overlays/toast";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { USUAL_YEAR_END, withEdit } from "@/lib/dates/break-list";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { CompareCard, NewLeafletCard } from "./leaflet-cards";
import { asksYearEnd, leafletEndsToCompare, returnAfterLater, runningOut } from "./prompts";
import { Question } from "./question";
import { usePrompts } from "./use-prompts";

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

/** The cards that ask something. They stand below all that is due. */
export function PromptCards({ types, today }: { types: GarbageType[]; today: IsoDate }): ReactNode {
  const setting = useDevice(breaksOf);
  const [prompts, remember] = usePrompts();
  if (!prompts) return null;
  const unknown = runningOut(types, today);
  const ends = unknown.length > 0 ? [] : leafletEndsToCompare(types, prompts, today);
  return (
    <>
      {unknown.length > 0 && <NewLeafletCard types={unknown} today={today} />}
      {asksYearEnd(setting, prompts, today) && (
        <YearEndCard
          today={today}
          onLater={() => remember({ yearEndFrom: returnAfterLater(today) })}
        />
      )}
      {ends[0] && (
        <CompareCard
          end={ends[0]}
          today={today}
          onSeen={() => remember({ endingsSeen: [...(prompts.endingsSeen ?? []), ...ends] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
