// A page may give each type, or each month, a table of its own. A district is in several of them.
import { type Entry, type Sheet, byName, deferredSheet, joinEntries, leftOut } from "../entry";
import { fold } from "../grammar/tokenize";
import type { Problem } from "../leaflet";
import { groupBy, sorted, unique } from "../lists";
import { nameKey, placesIn } from "../names";
import { problemAt } from "../problem";
import { spanning } from "../span";
import { EVERYWHERE } from "../vocabulary";

/** The districts of one table, or of several that continue one list. */
export type Listing = { line: number; sheets: Sheet[] };

/** A calendar with so many dates of a type knows more than a rule beside it. */
const FULL_CALENDAR = 11;

const daysOf = ({ rules, dates }: Entry): string => JSON.stringify([rules, sorted(dates)]);

/** Lists for the same months are those of two districts. Lists for different months are one. */
function overlap(lists: Entry[]): boolean {
  const months = lists.flatMap(({ dates }) => unique(dates.map((date) => date.slice(0, 7))));
  return unique(months).length < months.length;
}

/** Of one type's entries in different tables, those that can be trusted together. */
function trusted(same: Entry[], hasCalendar: boolean): Entry[] {
  const ruled = same.filter(({ rules }) => rules.length > 0);
  const listed = same.filter(({ rules }) => rules.length === 0);
  const isFull = hasCalendar && listed.flatMap(({ dates }) => dates).length >= FULL_CALENDAR;
  if (ruled.length > 0 && !isFull) return ruled.length === 1 ? ruled : [];
  return overlap(listed) ? [] : listed;
}

function joinSheets(sheets: Sheet[]): Sheet {
  const calendars = sheets.filter(({ dating }) => dating === "calendar");
  const problems = sheets.flatMap((sheet) => sheet.problems);
  const entries = byName(sheets.flatMap((sheet) => sheet.entries)).flatMap((all) => {
    const distinct = Array.from(groupBy(all, daysOf).values(), ([first]) => first as Entry);
    const kept = new Set(trusted(distinct, calendars.length > 0));
    for (const entry of distinct)
      if (!kept.has(entry)) problems.push(leftOut(entry, "repeated_name"));
    return kept.size > 0 ? joinEntries([...kept]) : [];
  });
  return {
    name: "",
    entries,
    problems,
    breaks: sheets.flatMap((sheet) => sheet.breaks),
    closed: sheets.flatMap((sheet) => sheet.closed),
    period: spanning(sheets.map((sheet) => sheet.period)),
    covers: spanning(sheets.map((sheet) => sheet.covers)),
    dating: calendars.length > 0 ? "calendar" : "list",
  };
}

/** What one table says of holidays is for its own types. */
const withOwnHolidays = (sheet: Sheet): Sheet => ({
  ...sheet,
  entries: sheet.entries.map((entry) => ({
    ...entry,
    skipHolidays: entry.skipHolidays ?? sheet.skipHolidays,
  })),
});

/** The types that a table gives its districts, and that this one lacks. */
function missingFrom({ entries }: Sheet, { line, sheets: [first] }: Listing): Problem[] {
  const own = new Set(entries.map(({ name }) => nameKey(name)));
  const names =
    first?.entries.map(({ name }) => name).filter((name) => !own.has(nameKey(name))) ?? [];
  return names.length > 0 ? [problemAt({ line, text: names.join("、") }, "district_unsure")] : [];
}

type Mention = { place: string; key: string; sheet: Sheet; listing: Listing; id: string };

/** Each place that a table's rows name. One that it names twice is two places. */
function mentionsIn(listing: Listing, listingAt: number): Mention[] {
  const all = listing.sheets.flatMap((sheet, at) =>
    placesIn(sheet.name).map((place) => ({ place, sheet, listing, id: `${listingAt}/${at}` })),
  );
  const counts = new Map<string, number>();
  return all.map((mention) => {
    const name = nameKey(mention.place);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return { ...mention, key: `${counts.get(name)} ${name}` };
  });
}

/** The tables whose rows cut across those of the first table, so that only single names tie them to it. */
function regrouping(districts: Mention[][]): Set<Listing> {
  const parts = groupBy(districts.flat(), ({ sheet }) => sheet);
  const isParted = ({ sheet }: Mention): boolean => (parts.get(sheet)?.length ?? 0) > 1;
  return new Set(
    districts.flatMap(([first, ...later]) =>
      first && isParted(first) ? later.filter(isParted).map(({ listing }) => listing) : [],
    ),
  );
}

/** Its types are offered as drafts, for the user to confirm. */
const unconfirmed = (sheet: Sheet): Sheet => ({
  ...sheet,
  entries: [],
  problems: [...sheet.problems, ...sheet.entries.map((entry) => leftOut(entry, "district_unsure"))],
});

/** Places that share a row in every table are one district. */
export function mergeListings(listings: Listing[]): Sheet[] {
  if (listings.length <= 1) return listings[0]?.sheets ?? [];
  const forAll = listings.filter(({ sheets }) =>
    sheets.every(({ name }) => EVERYWHERE.test(fold(name))),
  );
  if (forAll.length > 0 && forAll.length < listings.length) {
    const everywhere = forAll.flatMap(({ sheets }) => sheets);
    return mergeListings(listings.filter((listing) => !forAll.includes(listing))).map((sheet) =>
      deferredSheet(sheet.name, () => joinSheets([sheet, ...everywhere].map(withOwnHolidays))),
    );
  }
  const places = groupBy(listings.flatMap(mentionsIn), ({ key }) => key).values();
  const districts = [
    ...groupBy(places, (mentions) => mentions.map(({ id }) => id).join()).values(),
  ];
  const unsure = regrouping(districts.map(([mentions = []]) => mentions));
  return districts.map((own) => {
    const mentions = own[0] ?? [];
    return deferredSheet(own.map(([first]) => first?.place).join("、"), () => {
      const joined = joinSheets(
        mentions.map(({ sheet, listing }) =>
          unsure.has(listing) ? unconfirmed(sheet) : withOwnHolidays(sheet),
        ),
      );
      const listed = new Set(mentions.map(({ listing }) => listing));
      const missing = listings.flatMap((other) =>
        listed.has(other) ? [] : missingFrom(joined, other),
      );
      return { ...joined, problems: [...joined.problems, ...missing] };
    });
  });
}
