// Turns the month grids of a file into a sheet for each district's calendar.
import { dateIn, kindOf, kindsOf, monthAt } from "@garbage/recurrence";

import { type Sheet, calendarSheet } from "../../entry";
import type { LeafletContext } from "../../leaflet";
import { groupBy, unique } from "../../lists";
import { type Source, problemAt } from "../../problem";
import type { Page } from "../page";
import { notRead } from "../read-parts";
import { NOT_COLLECTED, OTHER_EVENT, isTypeName } from "../wording";
import { type Calendar, calendarsOf, nameOf, periodOf } from "./calendars";
import {
  type Collections,
  type DatedCell,
  type Day,
  collectionsOf,
  wordsBeside,
} from "./collections";
import { doubtfulDays, isForSeveralDistricts } from "./doubts";
import { keyOf } from "./key";
import { unmatchedRules } from "./stated-rules";

const MOST_NOTICES = 10;
const DATE = /\d ?月 ?\d\d? ?日|\d\/\d/;

/** Whether months are missing between the grids, or the file seems to have more than were read. */
function lacksMonths(
  { months, pages }: Calendar,
  otherPages: Page[],
  { days }: Collections,
): boolean {
  const busy = unique(
    days.filter(({ names }) => names.length > 0).map(({ dates }) => dates[0]?.slice(0, 7)),
  );
  const spanned = (months.at(-1)?.month ?? 0) - (months[0]?.month ?? 0) + 1;
  if (busy.length < spanned) return true;
  if (spanned >= 12) return false;
  // Towns publish by the month, the quarter or the half year.
  return (
    12 % spanned !== 0 ||
    pages.some((page) => page.hasUnreadGrid) ||
    otherPages.some((page) => page.hasUnreadGrid || page.isMostlyDrawn)
  );
}

const quoted = ({ page, dates, texts }: Day): Source => ({
  line: page,
  text: [...dates, ...texts].join(" "),
});

/** What the reader should compare with the page, if anything leaves a doubt. */
function firstDoubt(
  calendar: Calendar,
  otherPages: Page[],
  collections: Collections,
  context: LeafletContext,
): Source | undefined {
  const [day] = doubtfulDays(collections, context.holidays);
  if (day) return quoted(day);
  // A name where no day is: the cells were not cut as they are drawn, or it heads a whole column.
  const written = new Set(collections.days.flatMap(({ texts }) => texts));
  const strays = calendar.months.map(({ grid }) => grid.strays.filter(isTypeName));
  const hasStrays =
    strays.flat().some((text) => written.has(text)) || strays.every(({ length }) => length > 0);
  const isDoubtful = hasStrays || lacksMonths(calendar, otherPages, collections);
  return isDoubtful ? { line: calendar.pages[0].number, text: "" } : undefined;
}

/** 乾電池は不燃ごみの日に names a type that the days do not. */
const sharesADay = ({ text }: Source): boolean =>
  /は.+(?:の|と同じ)日に/.test(text) && kindsOf(text).length > 1;

const isNotice = ({ text }: Source): boolean =>
  DATE.test(text) &&
  (/収集|回収/.test(text) ||
    ((kindOf(text) !== undefined || /年末|年始/.test(text)) &&
      NOT_COLLECTED.test(text) &&
      !OTHER_EVENT.test(text)));

/** The first day of each wording that names garbage and gave no collection: 粗大ごみ 持込. */
function daysPassedOver({ days, types, unclear }: Collections): Source[] {
  const collected = new Set([...types.values()].flat());
  const passedOver = days
    .filter((day) => !unclear.includes(day))
    .filter(
      ({ names, others, dates }) =>
        others.some(kindOf) || (names.length > 0 && !dates.some((date) => collected.has(date))),
    );
  return [...groupBy(passedOver, ({ texts }) => texts.join()).values()].flatMap((alike) =>
    alike.slice(0, 1).map(quoted),
  );
}

function sheetOf(
  calendar: Calendar,
  otherPages: Page[],
  context: LeafletContext,
): Sheet | undefined {
  const cells = calendar.months.flatMap(({ grid, month, page }): DatedCell[] =>
    grid.cells.map((cell) => ({
      ...cell,
      page,
      dates: cell.days.map((day) => dateIn(monthAt(month), day)),
    })),
  );
  const pages = [...calendar.pages, ...otherPages];
  const collections = collectionsOf(cells, keyOf(pages.map(({ phrases }) => phrases)));
  const wholePage = { line: calendar.pages[0].number, text: "" };
  if (collections.types.size === 0) return undefined;
  const lines = pages.flatMap(({ number, phrases }) =>
    unique(phrases.map(({ text }) => text)).map((text) => ({ line: number, text })),
  );
  const pageText = lines.map(({ text }) => text).join("\n");
  if (isForSeveralDistricts(collections, pageText)) return notRead(wholePage.line);

  const period = periodOf(calendar);
  const unmatched = unmatchedRules(lines, {
    types: collections.types,
    period,
    today: context.today,
  });
  // Every town collects it, so its days are given in a way that was not read.
  const lacksBurnable = ![...collections.types.keys(), ...unmatched.map(({ text }) => text)]
    .flatMap(kindsOf)
    .some((kind) => kind === "burnable" || kind === "food");
  const doubt =
    firstDoubt(calendar, otherPages, collections, context) ??
    (lacksBurnable ? wholePage : undefined);
  const problems = [
    ...(doubt ? [problemAt(doubt, "calendar_not_read")] : []),
    ...unmatched.slice(0, MOST_NOTICES),
    ...[
      ...lines.filter((line) => isNotice(line) || sharesADay(line)),
      ...daysPassedOver(collections),
    ]
      .slice(0, MOST_NOTICES)
      .map((line) => problemAt(line, "notice")),
  ];
  const sheet = calendarSheet("", collections.types, period);
  const entries = sheet.entries.map((entry) => ({
    ...entry,
    notes: wordsBeside(entry.dates, collections),
  }));
  return { ...sheet, entries, problems };
}

/** Undefined if the file has no grids, or none of them gives a type. */
export function readGrids(pages: Page[], context: LeafletContext): Sheet[] | undefined {
  const calendars = calendarsOf(pages, context.today) ?? [];
  const otherPages = pages.filter(({ grids }) => grids.length === 0);
  const sheets = calendars.map((calendar) => sheetOf(calendar, otherPages, context));
  if (!sheets.some(Boolean)) return undefined;
  return calendars.map((calendar, at) => ({
    ...(sheets[at] ?? notRead(calendar.pages[0].number)),
    name: nameOf(calendar, calendars),
  }));
}
