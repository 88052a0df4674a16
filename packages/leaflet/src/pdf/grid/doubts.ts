// The checks that a calendar must pass before its types count as a finished schedule.
import { type Holidays, type IsoDate, kindOf, kindsOf, weekdayOf } from "@garbage/recurrence";

import { groupBy, unique } from "../../lists";
import { AREA, NOT_COLLECTED, OTHER_EVENT, isTypeName } from "../wording";
import { type Collections, type Day, wordsBeside } from "./collections";
import { oddLooking } from "./looks";

/** A word in fewer days is taken for an event, such as a festival. */
const RECURRING = 4;

const LETTERED_AREA = new RegExp(`[A-Z\\d①-⑳東西南北](?= ?部?(?!丁目)(?:${AREA.source}))`, "g");

/** Words that come again and again, and may be a type that has no known name, or a place. */
function daysOfUnknownWords(collections: Collections): Day[][] {
  const explained = [...collections.types.values()].flatMap((dates) =>
    wordsBeside(dates, collections),
  );
  return [...collections.otherWords]
    .filter(([word, days]) => days.length >= RECURRING && !explained.includes(word))
    .map(([, days]) => days);
}

/** Such a calendar has 可燃A and 可燃B, places under its names, or one type on nearly every day. */
export function isForSeveralDistricts(collections: Collections, pageText: string): boolean {
  const { types, days } = collections;
  const names = [...types.keys()];
  // 資源A and 資源B are two groups of things, unless the page has areas A and B.
  const hasLetteredAreas = unique(pageText.match(LETTERED_AREA) ?? []).length > 1;
  const unlettered = names
    .filter((name) => hasLetteredAreas || kindOf(name) !== "recyclables")
    .map((name) =>
      name.replace(/[A-Z\d①-⑳東西南北]|[(（][^)）]*[)）]/g, (mark) =>
        isTypeName(mark) ? mark : "",
      ),
    );
  const places = daysOfUnknownWords(collections).filter((own) =>
    own.every((day) => day.names.length > 0),
  );
  return (
    unique(unlettered).length < unlettered.length ||
    names.some((name) => AREA.test(name)) ||
    places.length > 1 ||
    [...types.values()].some((dates) => dates.length > days.length / 2)
  );
}

const isYearEnd = (date: IsoDate): boolean => /-(?:12-(?:29|3\d)|01-0[1-3])$/.test(date);

/** Days whose colours or drawings say more than their words. */
function markedDays({ days }: Collections, holidays: Holidays): Day[] {
  const ordinary = days.filter(
    ({ dates: [date = "", second], banners }) =>
      !second && banners.length === 0 && !holidays.has(date) && !isYearEnd(date),
  );
  const weekdayIn = ({ dates: [date = ""] }: Day): number => weekdayOf(date);
  // Sundays and Saturdays have colours of their own, and so may each month.
  const groups = groupBy(
    ordinary,
    (day) => `${day.dates[0]?.slice(0, 7)} ${[0, 6].indexOf(weekdayIn(day))}`,
  );
  const odd = [...groups.values()].flatMap(oddLooking);
  if (odd.length >= Math.min(RECURRING, days.length / 30)) return odd;
  // One drawing is decoration, unless it stands where it could be a name, or cross one out.
  const busy = new Set(days.filter(({ names }) => names.length > 0).map(weekdayIn));
  return odd.filter((day) => busy.has(weekdayIn(day)));
}

/** Days that name garbage in a way that was not understood, so that a type may lack them. */
function garbledDays({ days, types }: Collections): Day[] {
  const isRare = (dates: IsoDate[]): boolean => dates.length * 100 < days.length;
  const usualKinds = [...types].flatMap(([name, dates]) => (isRare(dates) ? [] : kindsOf(name)));
  const variants = [...types].flatMap(([name, dates]) =>
    isRare(dates) && kindsOf(name).some((kind) => usualKinds.includes(kind)) ? dates : [],
  );
  const mayBeCollection = (text: string): boolean =>
    text.includes("\uFFFD") ||
    (kindsOf(text).length > 0 && !NOT_COLLECTED.test(text) && !OTHER_EVENT.test(text));
  return days.filter(
    ({ dates, others, banners }) =>
      dates.some((date) => variants.includes(date)) ||
      others.some(mayBeCollection) ||
      banners.some(isTypeName),
  );
}

/** The days that may hold more than was read, or less. */
export function doubtfulDays(collections: Collections, holidays: Holidays): Day[] {
  return [
    ...collections.unclear,
    ...daysOfUnknownWords(collections).flat(),
    ...garbledDays(collections),
    ...markedDays(collections, holidays),
  ];
}
