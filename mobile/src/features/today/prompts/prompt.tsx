import { kindsOn } from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import { type ReactNode, useEffect } from "react";

import { useRegistration } from "@/lib/reminders/registration";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf } from "@/lib/store/selectors";
import { useDevice, useReminderSetting } from "@/lib/store/store";

import { CompareCard, NewLeafletCard } from "./leaflet-cards";
import {
  asksYearEnd,
  isYearEndNear,
  leafletEndsToCompare,
  returnAfterLater,
  runningOut,
} from "./prompts";
import { ReminderOffer } from "./reminder-offer";
import { usePrompts } from "./use-prompts";
import { YearEndCard, YearEndLine } from "./year-end-prompt";

/** Shows at most one question on Today, the most urgent, below all that is due. */
export function Prompt({ types, today }: { types: GarbageType[]; today: IsoDate }): ReactNode {
  const breaks = useDevice(breaksOf);
  const [prompts, remember] = usePrompts();
  const status = useRegistration((registration) => registration.status);
  const isReminding = kindsOn(useReminderSetting()).length > 0 && status === "registered";
  const isOfferOpen = prompts !== undefined && !prompts.reminderAnswered;

  // Whoever has had the reminder on is not asked again when they switch it off.
  useEffect(() => {
    if (isOfferOpen && isReminding) remember({ reminderAnswered: true });
  }, [isOfferOpen, isReminding, remember]);

  const unknown = runningOut(types, today);
  if (unknown.length > 0) return <NewLeafletCard types={unknown} today={today} />;

  if (!prompts || (isOfferOpen && status === "unknown")) return null;
  if (isOfferOpen && !isReminding) {
    return (
      <ReminderOffer
        types={types}
        today={today}
        onAnswered={() => remember({ reminderAnswered: true })}
      />
    );
  }

  const isYearEndOpen = asksYearEnd(breaks, prompts, today);
  const onLater = (): void => remember({ yearEndFrom: returnAfterLater(today) });
  if (isYearEndOpen && isYearEndNear(today)) return <YearEndCard today={today} onLater={onLater} />;

  const ends = leafletEndsToCompare(types, prompts, today);
  if (ends[0]) {
    const endingsSeen = [...(prompts.endingsSeen ?? []), ...ends];
    return <CompareCard end={ends[0]} today={today} onSeen={() => remember({ endingsSeen })} />;
  }
  return isYearEndOpen && <YearEndLine today={today} onLater={onLater} />;
}
