import { kindText } from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { SPACE } from "@/components/ui/theme";
import { decidingHolidayYears } from "@/lib/dates/holiday-book";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import type { GarbageType } from "@/lib/store/garbage-type";

import { type ChipSize, ROW, sizesToTry } from "./chip-sizes";
import { ComingUp } from "./coming-up";
import { DayPanel } from "./day-panel";
import { type Day, outlookAt } from "./outlook";
import { Prompt } from "./prompts/prompt";
import { Region } from "./region";
import { TypeChips } from "./type-chips";
import { useFit } from "./use-fit";
import { useIsNarrow } from "./use-narrow";

type Props = {
  types: GarbageType[];
  today: IsoDate;
  time: string;
  /** The height that is in view without a scroll. */
  room: number;
  /** Notices, which come straight after what is due. */
  children: ReactNode;
};

/** All that decides how tall a day is. */
function textsOf({ date, holiday, due, over, remarks, yearEndCheck }: Day): unknown[] {
  const chips = due.map(({ name, note, putOutBy }) => [name, note, putOutBy]);
  return [date, holiday, chips, over.length, remarks, yearEndCheck];
}

/** The types still to go out whose note, kind or time does not fit on a chip of this size. */
function cutShort({ due, over, sharedTime }: Day, size: ChipSize, t: Messages): GarbageType[] {
  return due.filter((type) => {
    const detail = kindText(type.name, t.language) ?? (!sharedTime && type.putOutBy);
    return !over.includes(type) && ((type.note && !size.hasNote) || (detail && !size.detail));
  });
}

/** Today and tomorrow, sized to fit the screen, and below them all that can wait for a scroll. */
export function Days({ types, today, time, room, children }: Props): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook();
  const { width, fontScale } = useWindowDimensions();
  const outlook = outlookAt(today, time, types, holidays, t);
  const { tomorrow, leading, comingUp, furtherAhead } = outlook;
  const todayLeads = leading !== tomorrow;

  const content = [
    width,
    fontScale,
    t.language,
    todayLeads,
    textsOf(outlook.today),
    textsOf(tomorrow),
  ];
  const sizes = sizesToTry(todayLeads, leading.due.length, useIsNarrow());
  const fit = useFit(sizes, room, JSON.stringify(content));
  const [todaySize, tomorrowSize] = fit.choice;
  const withMore = new Set([
    ...cutShort(outlook.today, todaySize, t),
    ...cutShort(tomorrow, tomorrowSize, t),
  ]);

  const yearsAtStake = new Set([
    ...types.flatMap((type) => decidingHolidayYears(type, [today, tomorrow.date])),
    ...[...comingUp, ...furtherAhead].flatMap(({ due, date }) =>
      due.flatMap((type) => decidingHolidayYears(type, [date])),
    ),
  ]);
  return (
    <>
      <View key={fit.key} onLayout={fit.onLayout} style={styles.days}>
        <DayPanel isToday day={outlook.today} leads={todayLeads} size={todaySize} />
        <DayPanel day={tomorrow} leads={!todayLeads} size={tomorrowSize} />
      </View>
      {children}
      {withMore.size > 0 && (
        <Region title={t.today.notes}>
          <TypeChips types={[...withMore]} size={ROW} showsTime />
        </Region>
      )}
      <Prompt types={types} today={today} />
      <ComingUp near={comingUp} far={furtherAhead} today={today} />
      {[...yearsAtStake].map((year) => (
        <MissingHolidaysNote key={year} year={year} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ days: { gap: SPACE.lg } });
