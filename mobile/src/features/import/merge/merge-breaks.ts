// What a leaflet's breaks do to a household's.
import type { Span } from "@garbage/leaflet";
import {
  type Break,
  type HouseholdBreaks,
  type IsoDate,
  LIMITS,
  NO_HOLIDAYS,
  type Schedule,
  cancellationsBetween,
  isYearly,
  plusDays,
} from "@garbage/recurrence";

import { isOver, sameBreak, withEdit } from "@/lib/dates/break-list";
import { calendarStart } from "@/lib/dates/calendar-range";

import { type Setting, datesOf } from "./compare";

export type BreakItem = {
  key: string;
  period: Break;
  status: "new" | "unchanged" | "absent";
  /** Whether Save adds a new break, or deletes an absent one. */
  isChosen: boolean;
};

type Input = {
  own: HouseholdBreaks;
  ownTypes: Schedule[];
  stated: Break[];
  /** The leaflet's span. Given if the days before it have to stay as they are. */
  span: Span | undefined;
  /** The days after the span have to stay as they are too. */
  isSuperseded: boolean;
  ticks: ReadonlyMap<string, boolean>;
  /** The stated breaks that are added only if they are ticked. */
  doubtful: Break[];
};

export const breakKey = ({ from, to }: Break): string => `break ${from} ${to}`;

const DAILY: Schedule = {
  rules: [{ kind: "weekly", weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  skipHolidays: false,
};

/** A yearly break in full dates, for each time that it comes within the span. */
function turnsOf(period: Break, span: Span): Break[] {
  if (!isYearly(period.from)) return [period];
  const schedule = { ...DAILY, breaks: [period] };
  const days = cancellationsBetween(schedule, span.from, plusDays(span.to, 366), NO_HOLIDAYS);
  const turns: Break[] = [];
  for (const { date } of days) {
    const last = turns.at(-1);
    if (last && plusDays(last.to, 1) === date) last.to = date;
    else turns.push({ from: date, to: date });
  }
  return turns.filter(({ from }) => from <= span.to);
}

/** Whether the break would take away one of the household's dates before `start`. */
function reachesBack(period: Break, types: Schedule[], start: IsoDate, setting: Setting): boolean {
  const count = (type: Schedule, breaks: Break[]): number =>
    datesOf(type, calendarStart(setting.today), plusDays(start, -1), { ...setting, breaks }).length;
  return types.some(
    (type) => count(type, [...setting.breaks, period]) < count(type, setting.breaks),
  );
}

export function mergeBreaks(
  { own, ownTypes, stated, span, isSuperseded, ticks, doubtful }: Input,
  { today, holidays }: Pick<Setting, "today" | "holidays">,
): { items: BreakItem[]; result: HouseholdBreaks } {
  const turns = (period: Break): Break[] => (span ? turnsOf(period, span) : [period]);
  function shareTurn(a: Break, b: Break): boolean {
    const others = turns(b);
    return sameBreak(a, b) || turns(a).some((turn) => others.some((one) => sameBreak(turn, one)));
  }
  const itemOf = (period: Break, status: BreakItem["status"]): BreakItem => {
    const key = breakKey(period);
    const isSure = status === "new" && !doubtful.some((other) => shareTurn(period, other));
    const isChosen = status !== "unchanged" && (ticks.get(key) ?? isSure);
    return { key, period, status, isChosen };
  };
  const has = (period: Break): boolean =>
    own.breaks.some((other) => sameBreak(period, other)) ||
    (!isYearly(period.from) && own.breaks.some((other) => shareTurn(period, other)));

  const setting = { today, holidays, breaks: own.breaks };
  const wanted = stated.flatMap((period) => {
    if (!span || has(period)) return period;
    if (isSuperseded)
      return turns(period).map((turn) =>
        has(turn) || turn.to <= span.to ? turn : { ...turn, to: span.to },
      );
    const isDated = turns(period).some(has) || reachesBack(period, ownTypes, span.from, setting);
    return isDated ? turns(period) : period;
  });
  const since = span && span.from > today ? span.from : today;
  const isLater = ({ from }: Break): boolean => !!span && !isYearly(from) && from > span.to;
  const absent = own.breaks.filter(
    (period) =>
      !isOver(period, since) &&
      !isLater(period) &&
      ![...stated, ...wanted].some((other) => shareTurn(period, other)),
  );
  const items = [
    ...wanted
      .filter((period, at) => wanted.findIndex((other) => sameBreak(period, other)) === at)
      .map((period) => itemOf(period, has(period) ? "unchanged" : "new")),
    ...absent.map((period) => itemOf(period, "absent")),
  ];

  const result = items
    .filter(({ isChosen }) => isChosen)
    .reduce(
      (all, { period, status }) =>
        withEdit(all, status === "new" ? { next: period } : { old: period }),
      own,
    );
  if (result.breaks.length <= LIMITS.breaksPerHousehold) return { items, result };
  const inCalendar = result.breaks.filter((period) => !isOver(period, calendarStart(today)));
  return { items, result: { ...result, breaks: inCalendar } };
}
