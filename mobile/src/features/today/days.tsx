import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { decidingHolidayYears } from "@/lib/dates/holiday-book";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";

import { NOTE_CHIP, type Room, chipSizesFor } from "./chip-layout";
import { ComingUp } from "./coming-up";
import { DayPanel } from "./day-panel";
import { outlookOn } from "./outlook";
import { PromptCards } from "./prompt-cards";
import { Region } from "./region";
import { TypeChips } from "./type-chips";

type Props = {
  types: GarbageType[];
  today: IsoDate;
  room: Room;
  /** Notices, which come straight after what is due. */
  children: ReactNode;
};

/** Today and tomorrow first and whole, then all that can wait for a scroll. */
export function Days({ types, today, room, children }: Props): ReactNode {
  const [t, holidays] = [useMessages(), useHolidayBook()];
  const { today: now, tomorrow: next, comingUp } = outlookOn(today, types, holidays, t);
  const [nowSize, nextSize] = chipSizesFor(now, next, room);
  const noted = nowSize.noteLines > 0 ? now.due : [];
  const shown = nextSize.noteLines > 0 ? [...noted, ...next.due] : noted;
  const withNotesLeft = [...new Set([...now.due, ...next.due])].filter(
    (type) => type.note && !shown.includes(type),
  );
  const yearsAtStake = new Set([
    ...types.flatMap((type) => decidingHolidayYears(type, [today, next.date])),
    ...comingUp.flatMap(({ type, date }) => decidingHolidayYears(type, [date])),
  ]);
  return (
    <>
      <DayPanel isToday day={now} size={nowSize} width={room.width} />
      <DayPanel day={next} size={nextSize} width={room.width} />
      {children}
      {withNotesLeft.length > 0 && (
        <Region title={t.today.notes}>
          <TypeChips types={withNotesLeft} size={NOTE_CHIP} width={room.width} />
        </Region>
      )}
      <PromptCards types={types} today={today} />
      <ComingUp dates={comingUp} today={today} width={room.width} />
      {[...yearsAtStake].map((year) => (
        <MissingHolidaysNote key={year} year={year} />
      ))}
    </>
  );
}
