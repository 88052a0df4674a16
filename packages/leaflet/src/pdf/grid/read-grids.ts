// Turns the month grids of a file into a sheet for each district's calendar.
import { dateIn, kindOf, kindsOf, monthAt } from "@garbage/recurrence";

import { type Sheet, calendarSheet } from "../../entry";
import type { LeafletContext, Span } from "../../leaflet";
import { unique } from "../../lists";
import { bareName } from "../../names";
import { type Source, problemAt } from "../../problem";
import { least } from "../box";
import type { Page } from "../page";
import { notRead } from "../read-parts";
import { AREA, NOT_COLLECTED, OTHER_EVENT, PROSE, isTypeName } from "../wording";
import { type Collections, type DatedCell, collectionsOf, wordsBeside } from "./collections";
import { doubtfulDays, isForSeveralDistricts } from "./doubts";
import { keyOf } from "./key";
import { type DatedGrid, dateGrids } from "./months";
import { unmatchedRules } from "./stated-rules";

/** One district's grids in the order of their months, and the pages that they are on. */
type Calendar = { pages: [Page, ...Page[]]; months: (DatedGrid & { page: number })[] };

const MOST_NOTICES = 10;
const DATE = /\d ?月 ?\d\d? ?日|\d\/\d/;

/** A month that comes again starts the next district. Undefined if any page's months are unsure. */
function calendarsOf(pages: Page[], today: string): Calendar[] | undefined {
  const calendars: Calendar[] = [];
  for (const page of pages.filter(({ grids }) => grids.length > 0)) {
    const current = calendars.at(-1);
    const previous = current?.months.at(-1)?.month;
    const dated = dateGrids(page.grids, page.phrases, {
      title: pages[0]?.phrases ?? [],
      previous,
      today,
    });
    if (!dated) return undefined;
    const months = dated.map((own) => ({ ...own, page: page.number }));
    if (!current || months.some(({ month }) => current.months.some((own) => own.month === month))) {
      calendars.push({ pages: [page], months });
    } else {
      current.pages.push(page);
      current.months = [...current.months, ...months].sort((a, b) => a.month - b.month);
    }
  }
  // Otherwise one district's autumn may have been joined to another's spring.
  const coverSameMonths =
    unique(calendars.map(({ months }) => months.map(({ month }) => month).join())).length === 1;
  return coverSameMonths ? calendars : undefined;
}

/** The largest print that names an area or, among several calendars, that no other has. */
function nameOf({ pages }: Calendar, all: Calendar[]): string {
  const others = all.flatMap((other) => other.pages).filter((page) => !pages.includes(page));
  const elsewhere = new Set(others.flatMap(({ phrases }) => phrases.map(({ text }) => text)));
  const own = pages[0].phrases.filter(
    ({ text }) => !elsewhere.has(text) && !PROSE.test(text) && !/曜|^\d+$/.test(text),
  );
  const areas = own.filter(
    ({ text }) => AREA.test(text) && text.replace(AREA, "") && !OTHER_EVENT.test(text),
  );
  const name = least(areas.length > 0 || all.length === 1 ? areas : own, ({ size }) => -size);
  if (name) return bareName(name.text);
  return all.length === 1 ? "" : `p.${pages[0].number}`;
}

function periodOf({ months }: Calendar): Span {
  const first = monthAt(months[0]?.month ?? 0);
  const last = monthAt(months.at(-1)?.month ?? 0);
  return { from: dateIn(first, 1), to: dateIn(last, last.length) };
}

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

/** What the reader should compare with the page, if anything leaves a doubt. */
function firstDoubt(
  calendar: Calendar,
  otherPages: Page[],
  collections: Collections,
  context: LeafletContext,
): Source | undefined {
  const [day] = doubtfulDays(collections, context.holidays);
  if (day) return { line: day.page, text: [...day.dates, ...day.texts].join(" ") };
  // A type's name where no day is means that the cells were not cut as they are drawn.
  const written = new Set(collections.days.flatMap(({ texts }) => texts));
  const hasStrays = calendar.months.some(({ grid }) =>
    grid.strays.some((text) => written.has(text) && isTypeName(text)),
  );
  const isDoubtful = hasStrays || lacksMonths(calendar, otherPages, collections);
  return isDoubtful ? { line: calendar.pages[0].number, text: "" } : undefined;
}

const isNotice = ({ text }: Source): boolean =>
  DATE.test(text) &&
  (/収集|回収/.test(text) ||
    ((kindOf(text) !== undefined || /年末|年始/.test(text)) &&
      NOT_COLLECTED.test(text) &&
      !OTHER_EVENT.test(text)));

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
  if (isForSeveralDistricts(collections)) return notRead(wholePage.line);

  const period = periodOf(calendar);
  const lines = pages.flatMap(({ number, phrases }) =>
    unique(phrases.map(({ text }) => text)).map((text) => ({ line: number, text })),
  );
  const unmatched = unmatchedRules(lines, collections.types, period, context.today);
  // Every town collects it, so its days are given in a way that was not read.
  const lacksBurnable = ![...collections.types.keys()]
    .flatMap(kindsOf)
    .some((kind) => kind === "burnable" || kind === "food");
  const doubt =
    firstDoubt(calendar, otherPages, collections, context) ??
    (lacksBurnable && unmatched.length === 0 ? wholePage : undefined);
  const problems = [
    ...(doubt ? [problemAt(doubt, "calendar_not_read")] : []),
    ...unmatched.slice(0, MOST_NOTICES),
    ...lines
      .filter(isNotice)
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
