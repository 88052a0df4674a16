// Sorts a file's grids into calendars: one for each district, over one page or several.
import { dateIn, monthAt } from "@garbage/recurrence";

import type { Span } from "../../leaflet";
import { unique } from "../../lists";
import { bareName } from "../../names";
import { least } from "../box";
import type { Page } from "../page";
import { AREA, PROSE } from "../wording";
import { type DatedGrid, dateGrids } from "./months";

/** One district's grids in the order of their months, and the pages that they are on. */
export type Calendar = { pages: [Page, ...Page[]]; months: (DatedGrid & { page: number })[] };

const AREA_NAME = new RegExp(`.(?:${AREA.source})[版用]?[】)）]?$`);

/** 2か月に1回の地区 and 全地区 describe areas, and name none. */
const NO_NAME = new RegExp(
  `(?:の|収集|回収|対象|該当|一部|回|[毎隔][週月]|^[【(（]?[全各他]|内全)(?:${AREA.source})`,
);

/** A month that comes again starts the next district. Undefined if any page's months are unsure. */
export function calendarsOf(pages: Page[], today: string): Calendar[] | undefined {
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
export function nameOf({ pages }: Calendar, all: Calendar[]): string {
  const others = all.flatMap((other) => other.pages).filter((page) => !pages.includes(page));
  const elsewhere = new Set(others.flatMap(({ phrases }) => phrases.map(({ text }) => text)));
  const own = pages[0].phrases.filter(
    ({ text }) => !elsewhere.has(text) && !PROSE.test(text) && !/曜|^\d+$/.test(text),
  );
  const areas = own.flatMap((phrase) => {
    const text = phrase.text.split(" ").find((word) => AREA_NAME.test(word) && !NO_NAME.test(word));
    return text ? { ...phrase, text } : [];
  });
  const name = least(areas.length > 0 || all.length === 1 ? areas : own, ({ size }) => -size);
  // A page that names several areas in print of one size is no single area's.
  const hasRival = areas.some(({ text, size }) => name && text !== name.text && size >= name.size);
  if (name && (all.length > 1 || !hasRival)) return bareName(name.text);
  return all.length === 1 ? "" : `p.${pages[0].number}`;
}

export function periodOf({ months }: Calendar): Span {
  const first = monthAt(months[0]?.month ?? 0);
  const last = monthAt(months.at(-1)?.month ?? 0);
  return { from: dateIn(first, 1), to: dateIn(last, last.length) };
}
