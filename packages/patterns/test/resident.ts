// A resident who copies a paper calendar: taps its days in order, and takes an offer when it helps.
import {
  type Holidays,
  type IsoDate,
  type Schedule,
  occurrencesBetween,
  plusDays,
} from "@garbage/recurrence";

import { type CopyContext, type Offer, type Span, startCopy, suggest, tapDay } from "../src";

export type Paper = {
  year: Span;
  datesByName: Record<string, IsoDate[]>;
  /** The resident takes an offer only if it is right for so many days from the next wrong one. */
  looksAhead?: number;
};

/** `taps` names each day that was tapped, and the kind of each offer that was taken. */
export type CopiedType = Schedule & { name: string; taps: string[] };

const NEVER = "9999-12-31";

function firstDifference(some: IsoDate[], others: IsoDate[]): IsoDate {
  const differing = [...some, ...others].filter(
    (date) => some.includes(date) !== others.includes(date),
  );
  return differing.sort()[0] ?? NEVER;
}

function copyType(name: string, paper: Paper, start: Schedule, context: CopyContext): CopiedType {
  const { year, holidays } = context;
  const printed = paper.datesByName[name] ?? [];
  const allPrinted = Object.values(paper.datesByName).flat();
  const taps: string[] = [];
  let copy = startCopy(start);
  for (;;) {
    const wrong = firstDifference(
      printed,
      occurrencesBetween(copy.schedule, year.from, year.to, holidays),
    );
    const rightUntil = (offer: Offer): IsoDate => firstDifference(printed, offer.dates);
    const helps = (offer: Offer): boolean => {
      if (offer.account.kind === "break") {
        const { from, to } = offer.account.period;
        return !allPrinted.some((date) => from <= date && date <= to);
      }
      return wrong !== NEVER && rightUntil(offer) > plusDays(wrong, paper.looksAhead ?? 31);
    };
    const suggestion = suggest(copy, context);
    const [offer] = [suggestion?.offer, suggestion?.rival?.offer]
      .filter((one) => one !== undefined)
      .filter(helps)
      .sort((a, b) => rightUntil(b).localeCompare(rightUntil(a)));
    if (offer) {
      copy = offer.taken;
      taps.push(offer.account.kind);
    } else if (wrong !== NEVER) {
      const result = tapDay(copy, wrong, holidays);
      if (!result.ok) throw new Error(`${wrong} could not be tapped: ${result.reason}`);
      copy = result.fields;
      taps.push(wrong);
    } else return { ...copy.schedule, name, taps };
  }
}

/** Copies each type in turn into one household. Every type ends with all the household's breaks. */
export function copyPaper(paper: Paper, holidays: Holidays, today = paper.year.from): CopiedType[] {
  const others: CopiedType[] = [];
  for (const name of Object.keys(paper.datesByName)) {
    const start = { rules: [], skipHolidays: false, breaks: others.at(-1)?.breaks };
    others.push(
      copyType(name, paper, start, {
        year: paper.year,
        today,
        holidays,
        others,
        offersBreak: true,
      }),
    );
  }
  return others.map((type) => ({ ...type, breaks: others.at(-1)?.breaks }));
}
