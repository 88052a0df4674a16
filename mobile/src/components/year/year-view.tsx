// One type's days over twelve months: to copy from a paper calendar, and to check against it.
import type { CopyContext, Offer } from "@garbage/patterns";
import {
  type IsoDate,
  type MonthIndex,
  isListedOn,
  monthIndexOf,
  yearOf,
} from "@garbage/recurrence";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { useToday } from "@/lib/dates/clock";
import { useHolidayBook, useHolidayYears } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";

import { MissingHolidaysNote } from "../missing-holidays-note";
import { showDialog } from "../ui/overlays/dialog";
import { Page } from "../ui/page";
import { SPACE } from "../ui/theme";
import { useStableCallback } from "../ui/use-stable-callback";
import { KnownUntilRow } from "./known-until-row";
import { LargeMonths } from "./large-months";
import { type YearInput, useCopying } from "./use-copying";
import { type YearFacts, breakDaysIn, yearDaysOf } from "./year-days";
import { YearFooter } from "./year-footer";
import { YearGrid } from "./year-grid";
import { YearKey } from "./year-key";
import { spanFrom } from "./year-span";
import { YearToolbar, type Zoom } from "./year-toolbar";

type Props = Pick<CopyContext, "others" | "offersBreak"> & {
  /** The title bar with its Save button, and whatever else stays above the months. */
  renderHeader: (save: () => void) => ReactNode;
  /** Changes when the view goes on to another type. */
  typeKey: number;
  color: string;
  input: YearInput;
  onChange: (input: YearInput) => void;
  first: MonthIndex;
  onStart: (first: MonthIndex) => void;
  error: string | undefined;
  onSave: () => void;
  /** Saves these days, and changes `typeKey`. */
  onNext: ((input: YearInput) => void) | undefined;
};

type Place = {
  typeKey: number;
  zoom: Zoom;
  /** The month that opens large. */
  month?: MonthIndex;
  /** The month in which an empty year was begun, where the next type is copied from too. */
  begunAt?: MonthIndex;
};

export function YearView(props: Props): ReactNode {
  const { renderHeader, typeKey, color, input, others, offersBreak, first, error } = props;
  const { onChange, onStart, onSave, onNext } = props;
  const t = useMessages();
  const { schedule } = input;
  const today = useToday();
  const holidays = useHolidayBook();
  const year = useMemo(() => spanFrom(first), [first]);
  const years = [...new Set([year.from, year.to].map(yearOf))];
  useHolidayYears(years);

  const [place, setPlace] = useState<Place>({ typeKey, zoom: "year" });
  const go = (changes: Partial<Place>): void => setPlace((current) => ({ ...current, ...changes }));
  const context = useMemo(
    () => ({ year, today, holidays: holidays.dates, others, offersBreak }),
    [year, today, holidays, others, offersBreak],
  );
  const copying = useCopying({
    typeKey,
    input,
    context,
    onChange,
  });
  const breakDays = useMemo(() => breakDaysIn(year, schedule.breaks), [year, schedule.breaks]);
  const days = yearDaysOf(schedule, copying.suggestion, year, holidays);
  const facts: YearFacts = { ...days, color, today, holidays, breakDays };
  const hasDays = days.dueDates.length > 0;
  if (place.typeKey !== typeKey)
    go({ typeKey, zoom: hasDays ? "year" : "month", month: place.begunAt });

  const tap = useStableCallback((date: IsoDate) => {
    Keyboard.dismiss();
    const month = monthIndexOf(date);
    go({ month, begunAt: hasDays ? place.begunAt : month });
    copying.tap(date);
  });
  const setZoom = useStableCallback((zoom: Zoom) => go({ zoom }));
  const { month = first } = place;

  /** An offer's faint days can look entered, so ask before saving without them. */
  async function unlessUnfilled(save: () => void): Promise<void> {
    const question = {
      title: t.year.saveOnly(days.dueDates.length),
      body: t.year.saveOnlyBody,
      action: t.common.save,
      cancel: t.editor.keepEditing,
    };
    if (!copying.suggestion?.offer.fillsIn || !copying.undo || (await showDialog(question))) save();
  }

  async function goOn(offer?: Offer): Promise<void> {
    if (offer) onNext?.(await copying.take(offer));
    else await unlessUnfilled(() => onNext?.(input));
  }

  return (
    <Page
      banner={renderHeader(() => unlessUnfilled(onSave))}
      scrolls={false}
      footer={
        <YearFooter
          schedule={schedule}
          days={days}
          copying={copying}
          error={error}
          onNext={onNext && goOn}
        />
      }
    >
      <YearToolbar
        first={first}
        today={today}
        onStart={onStart}
        zoom={place.zoom}
        onZoom={setZoom}
      />
      {place.zoom === "month" ? (
        <LargeMonths
          key={`${typeKey} ${first}`}
          first={first}
          opensAt={month >= first && month < first + 12 ? month : first}
          facts={facts}
          onPress={tap}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <YearGrid
            first={first}
            facts={facts}
            onOpen={(opened) => go({ zoom: "month", month: opened })}
          />
          <View style={styles.notes}>
            <YearKey facts={facts} />
            {years.map((one) => (
              <MissingHolidaysNote key={one} year={one} />
            ))}
            {(hasDays || schedule.knownUntil) && (
              <KnownUntilRow
                knownUntil={schedule.knownUntil}
                yearEnd={year.to}
                isListed={isListedOn(schedule, year.to)}
                onChange={copying.setKnownUntil}
              />
            )}
          </View>
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACE.md, padding: SPACE.md + 2 } });
